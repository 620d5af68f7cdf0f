import { MAX_SUMMARY_LENGTH, MAX_TITLE_LENGTH } from '../../constants/limits';
import {
  capitalizeFirstLetter,
  collapseWhitespace,
  truncateText,
} from '../../utils/text';
import { splitTitle } from './splitTitle';

function formatTitle(text) {
  const title = text.replace(/[\s,.;:]+$/, '') || text;
  return truncateText(capitalizeFirstLetter(title), MAX_TITLE_LENGTH);
}

function formatSummary(text) {
  const summary = text.replace(/^(?:[-–—,;:] |and )+/, '').trim();
  const sentence = /[a-z\d]$/i.test(summary) ? `${summary}.` : summary;
  return truncateText(capitalizeFirstLetter(sentence), MAX_SUMMARY_LENGTH);
}

/** Returns the `{title, summary}` of a note from `analyzeNote`. */
export function createHeading({ text, content, money }) {
  if (money.length > 0) {
    return { title: formatTitle(money[0].label), summary: '' };
  }
  if (content === '') {
    return { title: formatTitle(collapseWhitespace(text)), summary: '' };
  }
  const { head, tail } = splitTitle(content);
  return { title: formatTitle(head), summary: formatSummary(tail) };
}
