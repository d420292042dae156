import { readStartList } from '../src/cli/start-list';

const read = (text, choices?, encoding: BufferEncoding = 'utf8') =>
  readStartList(Buffer.from(text, encoding), choices);
const RUNNERS = [{ bib: 412, email: 'lea@example.com' }, { bib: 1208 }];

test.each([
  ['a clean file', 'bib,email\n412,lea@example.com\n1208,\n'],
  [
    'French headings, semicolons and a BOM',
    '\ufeffNom;N° de dossard;Adresse e-mail\r\n"Martin; Léa";0412;Lea@Example.com \r\nRoux;1 208;\r\n',
  ],
  [
    'title rows and empty rows',
    'sep=;\nDossards;;\n;;\n\nCOURRIEL;DOSSARD;Club\nlea@example.com;412,00;AC\n;;\n;1208;\n',
  ],
  [
    'tabs and formatted numbers',
    'Bib No.\tE-mail Address\r412.0\tlea@example.com\r1,208\t',
  ],
  [
    'a row number beside the bib',
    'No,Bib,Email,Emergency email\n1,412,lea@example.com,a@example.com\n2,1208,,\n',
  ],
  [
    'a total row',
    'Name,Bib,Email\nLéa,412,lea@example.com\nZoé,1208,\nTotal,1620,',
  ],
  [
    'a repeated row and heading',
    'bib,email\n412,lea@example.com\nbib,email\n412,lea@example.com\n1208\n',
  ],
])('%s', (_, text) => {
  expect(read(text)).toEqual(RUNNERS);
});

test("Excel's own encodings", () => {
  expect(
    read(
      'Prénom;Numéro de dossard;Email\nLéa;412;lea@example.com\nZoé;1208;',
      {},
      'latin1',
    ),
  ).toEqual(RUNNERS);
  expect(
    read('\ufeffBib\tEmail\r\n412\tlea@example.com\r\n1208\t', {}, 'utf16le'),
  ).toEqual(RUNNERS);
});

test('unusual headings can be named', () => {
  expect(
    read('Plaque,Contact\n412,lea@example.com\n1208,', {
      bibColumn: 'plaque',
      emailColumn: 'Contact',
    }),
  ).toEqual(RUNNERS);
});

test.each([
  [
    'bib,email\n\n412,a@example.com\nA12,',
    'Row 4: bib "A12" is not a whole number',
  ],
  ['bib;email\n1.000;', 'Row 2: bib "1.000" is ambiguous'],
  [
    'bib,email\n412,lea at example',
    'Row 2: "lea at example" is not an email address',
  ],
  [
    'bib,email\n412,a@example.com\n412,b@example.com',
    'Row 3: bib 412 is also on row 2',
  ],
  ['name,bib\nLéa,', 'Row 2 has no bib'],
  ['name,age,bib\nRoux, Zoé,34,412', 'Row 2 has more cells than the heading'],
  ['bib,email 1,email 2\n412,,', 'Choose one with --email-column'],
  ['bib,contact\n412,a@example.com', 'Name it with --email-column'],
  ['name,club\nLéa,AC', 'No "Bib" or "Dossard" heading'],
  ['bib,email\n', 'no runner'],
])('%j is refused', (text, message) => {
  expect(() => read(text)).toThrow(message);
});
