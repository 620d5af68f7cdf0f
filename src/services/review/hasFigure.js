import { splitWords } from '../../organizer/wording/words';
import { createWordSet } from '../../parsing/tokens/wordLists';

const NUMBER_WORDS = createWordSet(`
  zero one two three four five six seven eight nine ten eleven twelve thirteen
  fourteen fifteen sixteen seventeen eighteen nineteen twenty thirty forty fifty
  sixty seventy eighty ninety hundred hundreds thousand thousands million
  millions billion billions dozen dozens twice double doubled triple tripled half
  halved third thirds quarter quarters fifth tenth percent`);

const NUMERAL = /[\p{N}%]/u;
const QUOTATION = /["“]([^"“”]*)["”]/g;
/** "Q1" or "W2": a name, although it holds a digit. */
const ALPHANUMERIC_NAME = /\b[a-z]+\d[a-z\d]*\b/gi;

const normalizeTitle = title => title.toLowerCase().replace(/[.,]$/, '');

/**
 * Tells whether a server's `remark` states a number of its own. A whole title of
 * `notes` in quotes, and a name such as "Q1" that they use, are the user's words.
 */
export function hasFigure(remark, notes) {
  const titles = notes.map(({ title }) => normalizeTitle(title));
  const noteWords = new Set(
    notes.flatMap(({ title, summary }) => splitWords(`${title} ${summary}`)),
  );
  const ownText = remark
    .replace(QUOTATION, (quotation, content) =>
      titles.includes(normalizeTitle(content)) ? ' ' : quotation,
    )
    .replace(ALPHANUMERIC_NAME, name =>
      noteWords.has(name.toLowerCase()) ? ' ' : name,
    );
  return (
    NUMERAL.test(ownText) ||
    splitWords(ownText).some(word => NUMBER_WORDS.has(word))
  );
}
