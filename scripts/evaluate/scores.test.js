import {
  formatExactScore,
  formatFilingScore,
  formatMergeScore,
} from './scores';

test('the exact score compares whole values', () => {
  const results = [
    { expected: ['1', '2'], actual: ['1', '2'] },
    { expected: ['1', '2'], actual: ['1'] },
  ];

  expect(formatExactScore(results)).toBe('exact 50.0% (1/2)');
});

test('filing accuracy counts only the notes that left Inbox', () => {
  const results = [
    { expected: ['Work', 'Study'], actual: 'Study' },
    { expected: ['Pets'], actual: 'Car' },
    { expected: ['Pets'], actual: 'Inbox' },
  ];

  expect(formatFilingScore(results)).toBe(
    'left Inbox 66.7% (2/3), correct among those 50.0% (1/2)',
  );
});

test('a merge into the wrong note lowers both precision and recall', () => {
  const results = [
    { expected: 'a', actual: 'a' },
    { expected: 'a', actual: 'b' },
    { expected: null, actual: null },
  ];

  expect(formatMergeScore(results)).toBe(
    'precision 50.0% (1/2), recall 50.0% (1/2)',
  );
});

test('precision is undefined when nothing was merged', () => {
  expect(formatMergeScore([{ expected: 'a', actual: null }])).toBe(
    'precision n/a (0/0), recall 0.0% (0/1)',
  );
});
