import { sumBy } from '../../utils/collections';
import { formatCount } from '../../utils/text';
import { REVIEW_SECTION_LABELS } from './reviewSections';

/** Block characters share one width in proportional fonts, so the chart holds in any messaging app. */
const BAR_CHARACTERS = '▁▂▃▄▅▆▇█';

/** Only a day with no capture gets the lowest bar. */
function formatChart(dailyCounts) {
  const maxCount = Math.max(1, ...dailyCounts);
  return dailyCounts
    .map(
      count =>
        BAR_CHARACTERS[
          Math.ceil((count / maxCount) * (BAR_CHARACTERS.length - 1))
        ],
    )
    .join('');
}

/** Lays out a stored `review` as plain text for the share sheet. */
export function formatReviewCard(review, rangeTitle) {
  const captureCount = sumBy(review.dailyCounts, count => count);
  const sections = Object.entries(REVIEW_SECTION_LABELS).map(
    ([field, label]) => `${label.toUpperCase()}\n${review[field]}`,
  );
  return [
    `My ${review.period} · ${rangeTitle}\n${formatChart(review.dailyCounts)}\n${formatCount(captureCount, 'capture')}`,
    ...sections,
    'Shared from Saykeep',
  ].join('\n\n');
}
