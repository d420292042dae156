import { chooseBibs } from './choose-bibs';
import { digitsIn } from './engine/number-reader';

const reads = (...pairs) =>
  pairs.map(([digits, confidence]) => ({ digits, confidence }));

it.each([
  ['412', '412'],
  ['F1203', '1203'],
  ['#58.', '58'],
  ['1:33:04', undefined],
  ['14:', undefined],
  ['10K', undefined],
  ['42.195', undefined],
  ['50%', undefined],
  ['0612345678', undefined],
])('reads the text %s as the number %s', (text, digits) => {
  expect(digitsIn(text)).toBe(digits);
});

it('tags each bib once, and asks more of a short one', () => {
  expect(
    chooseBibs(
      reads(
        ['412', 0.6],
        ['0412', 0.9],
        ['58', 0.9],
        ['33', 0.6],
        ['8', 0.9],
        ['01', 1],
        ['000', 1],
      ),
    ),
  ).toEqual([58, 412]);
});

it('believes a doubtful read only when it is on the start list', () => {
  const found = reads(['412', 0.45], ['2027', 1]);
  expect(chooseBibs(found)).toEqual([2027]);
  expect(chooseBibs(found, [412])).toEqual([412]);
  expect(chooseBibs(found, [])).toEqual([]);
});
