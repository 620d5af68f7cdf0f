import { isDeepStrictEqual } from 'node:util';
import { INBOX_NOTEBOOK_NAME } from '../../src/constants/notebooks';

function formatRatio(count, total) {
  const percentage =
    total === 0 ? 'n/a' : `${((100 * count) / total).toFixed(1)}%`;
  return `${percentage} (${count}/${total})`;
}

/** Each function formats the score of a list of `{expected, actual}` results. */
export function formatExactScore(results) {
  const correct = results.filter(({ actual, expected }) =>
    isDeepStrictEqual(actual, expected),
  );
  return `exact ${formatRatio(correct.length, results.length)}`;
}

export function formatFilingScore(results) {
  const filed = results.filter(({ actual }) => actual !== INBOX_NOTEBOOK_NAME);
  const correct = filed.filter(({ actual, expected }) =>
    expected.includes(actual),
  );
  return [
    `left Inbox ${formatRatio(filed.length, results.length)}`,
    `correct among those ${formatRatio(correct.length, filed.length)}`,
  ].join(', ');
}

export function formatMergeScore(results) {
  const proposed = results.filter(({ actual }) => actual !== null);
  const required = results.filter(({ expected }) => expected !== null);
  const correct = proposed.filter(
    ({ actual, expected }) => actual === expected,
  );
  return [
    `precision ${formatRatio(correct.length, proposed.length)}`,
    `recall ${formatRatio(correct.length, required.length)}`,
  ].join(', ');
}
