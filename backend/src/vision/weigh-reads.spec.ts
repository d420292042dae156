import { digitsIn } from './engine/number-reader';
import { weighReads } from './weigh-reads';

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

it('keeps the best read of each bib', () => {
  expect(
    weighReads(reads(['0412', 0.9], ['412', 0.6], ['58', 0.7], ['058', 0.6])),
  ).toEqual([
    { bib: 58, verdict: 'sure', confidence: 0.6 },
    { bib: 412, verdict: 'sure', confidence: 0.9 },
  ]);
});

it.each([
  ['412', 0.55, 'sure'],
  ['412', 0.45, 'likely'],
  ['412', 0.3, 'doubtful'],
  ['58', 0.9, 'sure'],
  ['33', 0.6, 'doubtful'],
  ['8', 0.99, 'sure'],
  ['8', 0.9, 'doubtful'],
  ['01', 1, 'doubtful'],
  ['000', 1, 'doubtful'],
])('takes %s at %d for %s', (digits, confidence, verdict) => {
  expect(weighReads([{ digits, confidence }])).toMatchObject([{ verdict }]);
});
