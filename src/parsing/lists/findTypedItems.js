import { formatItem } from './splitItems';

const BULLET =
  /^(?:[-*•–·] ?(?:\[[ x]?\])?|\[[ x]?\]|[☐□]|\d{1,2}[.)](?!\d))\s*/i;
const HEADING =
  /:$|\blist$|^(?:groceries|shopping|packing|to[- ]?(?:do|buy)|buy)$/i;
// "Pack for Rome", "Things to fix"
const HEADING_OPENING =
  /^(?:pack|packing|buy|things|stuff|ingredients|supplies) (?:for|from|at|to) /i;
const SENTENCE_END = /[.!?,]$/;
// Without bullets or a heading, fewer or longer lines are just a note with line breaks.
const MIN_PLAIN_LINE_COUNT = 3;
const MAX_PLAIN_LINE_WORDS = 6;

function isItemLine(line) {
  return (
    line.split(/\s+/).length <= MAX_PLAIN_LINE_WORDS && !SENTENCE_END.test(line)
  );
}

function selectItemLines(lines) {
  const bulletLines = lines.filter(line => BULLET.test(line));
  if (bulletLines.length > 1) {
    return bulletLines.map(line => line.replace(BULLET, ''));
  }
  const hasHeading = HEADING.test(lines[0]) || HEADING_OPENING.test(lines[0]);
  const itemLines = hasHeading ? lines.slice(1) : lines;
  return lines.length >= MIN_PLAIN_LINE_COUNT && itemLines.every(isItemLine)
    ? itemLines
    : [];
}

/** Returns the items of a list typed with one item a line, with or without bullets. */
export function findTypedItems(text) {
  const lines = text
    .split('\n')
    .map(line => line.trim())
    .filter(Boolean);
  return selectItemLines(lines).filter(Boolean).map(formatItem);
}
