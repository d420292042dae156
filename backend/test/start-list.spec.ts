import { readStartList } from '../src/cli/start-list';

const readList = (text, choices?, encoding: BufferEncoding = 'utf8') =>
  readStartList(Buffer.from(text, encoding), choices);
const read = (text, choices?, encoding?) =>
  readList(text, choices, encoding).runners;
const bibsIn = (text) => read(text).map((runner) => runner.bib);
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
  [
    'a row counter before an unusual heading',
    'No.,Name,Assigned Bib,Email\n1,Léa,412,lea@example.com\n2,Zoé,1208,',
  ],
  [
    'one heading for the bib and its chip',
    '#,Bib/Chip,Email\n1,412,lea@example.com\n2,1208,',
  ],
  [
    'answers that read as a heading',
    'Order ID,Email,Bib,Captain,Vegetarian\n9001,lea@example.com,412,No,No\n9002,,1208,Yes,No',
  ],
  [
    'a title that names bibs, above a vague heading',
    'Dossards;;\nN°;Âge;Mél\n412;34;lea@example.com\n1208;51;',
  ],
  [
    'a title wider than the header',
    'Race No,3,Date,13 June,Place,Annecy\n#,Bib,Email\n1,412,lea@example.com\n2,1208,',
  ],
  [
    'other columns about bibs',
    'Previous bib,Bib name,Bib chip,Bib 2027,Email opt-in,Runner e-mail\n7,Léa,5001,412,Yes,lea@example.com\n8,Zoé,5002,1208,No,',
  ],
  [
    'an empty column with the best heading',
    'Bib,Race number,Email,Contact\n,412,,lea@example.com\n,1208,,',
  ],
  [
    "other people's emails first",
    'Emergency contact email,Buyer email,Bib #,Your email\na@example.com,b@example.com,412,lea@example.com\nc@example.com,d@example.com,1208,',
  ],
  [
    'the same bibs twice',
    'Bib,Dossard,Email\n412,412,lea@example.com\n1208,1208,',
  ],
  [
    'a counted total',
    'Name,Bib,Email\nLéa,412,lea@example.com\nZoé,1208,\nTotal runners,2,',
  ],
  [
    'a count of the runners',
    'Dossard,Nom,Email\n412,Léa,lea@example.com\n1208,Zoé,\n2,inscrits',
  ],
  [
    'commas in the headings of a file with semicolons',
    'Nom, prénom, club, ville;Dossard;Email\nLéa;412;lea@example.com\nZoé;1208;',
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

describe('columns', () => {
  test('those used are said, and so are emails that were passed over', () => {
    expect(
      readList('No.,Bib,Email,ICE email\n1,412,a@example.com,b@example.com'),
    ).toMatchObject({
      source:
        'Bibs are from "Bib" (column 2), and emails from "Email" (column 3).',
      warnings: [
        expect.stringContaining('"ICE email" (column 4) were not used'),
      ],
    });
  });

  test("an emergency contact's email is never the runner's", () => {
    expect(read('Dossard;Email contact urgence\n412;a@example.com')).toEqual([
      { bib: 412 },
    ]);
  });

  test('a half-filled "Bib" beats a full counter, and a lone "N°" is the bib', () => {
    expect(bibsIn('No,Start No,Bib\n1,1,\n2,2,412\n3,3,\n4,4,')).toEqual([412]);
    expect(bibsIn('N°;Nom;Âge\n1;Léa;34\n2;Zoé;51')).toEqual([1, 2]);
  });

  test.each([
    [{ bibColumn: 'plaque', emailColumn: ['Contact'] }],
    [{ bibColumn: '2', emailColumn: ['4'] }],
  ])('%j names them', (choices) => {
    expect(
      read(
        'Inscrits\nBib,Plaque,Email,Contact\n1,412,a@example.com,lea@example.com\n2,1208,,',
        choices,
      ),
    ).toEqual(RUNNERS);
  });
});

describe('bibs', () => {
  test.each([
    '12.0',
    '12,00',
    '#12',
    '0012',
    '１２',
    'N° 12',
    'No. 12',
    "'0012",
    '"=""0012"""',
    'W12',
    '12-1',
    '12/2',
    '12.3',
    '12 B',
  ])('%s is 12', (cell) => {
    expect(bibsIn(`Nom;Dossard\nLéa;${cell}`)).toEqual([12]);
  });

  test.each([
    '12 13',
    '12/13',
    '-12',
    '12.50',
    '12-Jan',
    '1:12',
    '1.2E+11',
    '1234567890',
    'DNS',
  ])('%s is left out', (cell) => {
    expect(readList(`Nom;Dossard\nLéa;${cell}\nZoé;7`)).toMatchObject({
      runners: [{ bib: 7 }],
      warnings: [
        `1 row has a bib that is not a whole number. Left out: line 2 ("${cell}").`,
      ],
    });
  });

  test('a round thousand is read where the other bibs have no decimals', () => {
    expect(bibsIn('bib;name\n999;\n1.000;\n1.001;')).toEqual([999, 1000, 1001]);
  });

  test("letters are dropped unless the number is another runner's", () => {
    const { runners, warnings } = readList(
      'Bib,Email\nF1,ana@example.com\n1,ben@example.com\nW3,cleo@example.com\nF4,\nM4,\n5,\n5A,dan@example.com',
    );
    expect(runners).toEqual([
      { bib: 1, email: 'ben@example.com' },
      { bib: 3, email: 'cleo@example.com' },
      { bib: 5 },
    ]);
    expect(warnings).toEqual([
      expect.stringMatching(
        /^4 rows.*another runner's.*line 2 \("F1".*"F4".*"M4".*"5A"/,
      ),
      expect.stringContaining('line 4 ("W3", bib 3)'),
    ]);
  });

  test.each([
    ['12', '12'],
    ['12-1', '12-2'],
    ['12A', '12B'],
    ['R12', 'r12'],
  ])('%s and %s are one relay', (first, second) => {
    expect(
      read(
        `Bib,Email\n${first},ana@example.com\n${second},ben@example.com\n${second},`,
      ),
    ).toEqual([
      { bib: 12, email: 'ana@example.com' },
      { bib: 12, email: 'ben@example.com' },
    ]);
  });
});

describe('emails', () => {
  const withEmail = (cell) => readList(`Bib\tEmail\n12\t${cell}`);

  test.each([
    ['Roux, Ana <Ana@example.com>', ['ana']],
    ['mailto:ana@example.com', ['ana']],
    ['ana@example.com; ben@example.com', ['ana', 'ben']],
    ['ana@example.com et ben@example.com.', ['ana', 'ben']],
    ['ana@example.com, Ben <ben@example.com>', ['ana', 'ben']],
  ])('%s is read', (cell, names) => {
    expect(withEmail(cell)).toMatchObject({
      runners: names.map((name) => ({ bib: 12, email: `${name}@example.com` })),
      warnings: [],
    });
  });

  test.each([
    'n/a',
    'ana roux@example.com',
    'ana@example,com',
    'ana@example',
    'noemail@example.com',
  ])('%s is reported, and its runner kept', (cell) => {
    const { runners, warnings } = withEmail(cell);
    expect(runners).toEqual([{ bib: 12 }]);
    expect(warnings).toEqual([expect.stringContaining(`line 2 ("${cell}")`)]);
  });
});

test.each([
  [
    'name,bib\r\n\r\n"Léa\r\nRoux",7\r\nZoé,\r\n',
    '1 row has no bib. Left out: line 5.',
  ],
  [
    'name,bib\nLéa,7\nZoé,0\nAna,0',
    '2 rows have no bib. Left out: line 3, line 4.',
  ],
  [
    'name,age,bib\nLéa,51,7\nRoux, Zoé,34,412',
    /more cells than the heading.*line 3/,
  ],
  [
    'name,age,bib,email\nLéa,51,7,\nRoux, Zoé,34,412,',
    /more cells than the heading.*line 3/,
  ],
  ['bib,name\n10K,\n7,Léa\n7,Zoé', /not a whole number.*line 2 \("10K"\)/],
])('%j gives bib 7 and names the rest by line', (text, warning) => {
  const { runners, warnings } = readList(text);
  expect(runners).toEqual([{ bib: 7 }]);
  expect(warnings).toEqual([expect.stringMatching(warning)]);
});

test.each([
  ['Bib,Dossard\n412,87', '"Bib" (column 1) and "Dossard" (column 2) fit'],
  ['No.,Plaque\n1,412\n2,87', '"No." (column 1) and "Plaque" (column 2) fit'],
  [
    'bib,email 1,email 2\n412,a@example.com,b@example.com',
    '"email 1" (column 2) and "email 2" (column 3) fit',
  ],
  [
    'No.,Plaque\n1,412\n2,87\n4,90',
    '"No." (column 1) and "Plaque" (column 2) fit',
  ],
  ['Bib,Age\n7,34\n\nAGE,BIB\n51,8', 'Line 4 starts another table'],
  ['Bib,Age\n7,34\n\nAge,Bib No.\n51,8', 'Line 4 starts another table'],
  ['No.,Name,Bib\n9001,Léa,\n9004,Zoé,', 'No row has a usable bib in "Bib"'],
  ['bib;email\n1.000;', /ambiguous.*line 2/],
  ['name,bib\nAna,6\n"Léa,7\nZoé,8', 'Line 3 opens a quote'],
  ['name,bib\n"Léa,7\nZoé,8\n"Ana",9\nBen,10', 'Line 2 opens a quote'],
  ['Bib,Age\n7,34\n\nAge,Bib\n51,8', 'Line 4 starts another table'],
  ['name,club\nLéa,AC', 'No "Bib" or "Dossard" heading'],
  ['412,Léa,No\n87,Zoé,No', 'No "Bib" or "Dossard" heading'],
  [
    'Liste des dossards;;\nRang;Nom;Plaque\n1;Léa;412',
    'No "Bib" or "Dossard" heading',
  ],
  [
    'Bib list,Annecy,\nOrder,Name,Bib\n9001,Léa,',
    'No row has a usable bib in "Bib"',
  ],
  ['bib,email\n', 'no runner'],
  ['PK\x03\x04', 'Save its sheet as CSV'],
])('%j is refused', (text, message) => {
  expect(() => read(text)).toThrow(message);
});

test('an option that names no column is refused', () => {
  expect(() => read('Bib,Email\n7,', { emailColumn: ['Contact'] })).toThrow(
    '--email-column: no "Contact" is among "Bib", "Email"',
  );
});

test('a row that lacks a cell is left out, unless the cell is its last', () => {
  const { runners, warnings } = readList(
    'name,club,bib,age,email\nLéa,AC,412,34,lea@example.com\nAna,87,45,ana@example.com\nZoé,AC,1208,51',
  );
  expect(runners).toEqual(RUNNERS);
  expect(warnings[0]).toMatch(/^1 row has a cell missing.*line 3/);
});
