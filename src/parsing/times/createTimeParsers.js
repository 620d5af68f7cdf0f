import { getWord, joinWords } from '../tokens/tokenQueries';
import { BARE_HOUR_RULES } from './rules/bareHourRules';
import { CLOCK_RULES } from './rules/clockRules';
import { DATE_RULES } from './rules/dateRules';
import { INTERVAL_RULES } from './rules/intervalRules';
import { OFFSET_RULES } from './rules/offsetRules';
import { PERIOD_RULES } from './rules/periodRules';
import { RELATIVE_DAY_RULES } from './rules/relativeDayRules';
import { REPEAT_RULES } from './rules/repeatRules';

/**
 * @typedef {object} TimeRule
 * @property {string} pattern Matches whole words of the normalized text.
 * @property {(groups: string[], context: RuleContext) => object|null} read Returns null to
 *   reject the match, or chrono components with optional `tags` and an optional
 *   `endIndex` that extends the match.
 * @property {number} [maxMatchCount] Bounds the calls of a costly `read` on one text.
 *
 * @typedef {object} RuleContext
 * @property {object[]} tokens
 * @property {number} startIndex The first token of the match.
 * @property {number} endIndex The token after the match.
 * @property {string} previousWord
 * @property {string} nextWord
 * @property {object} [nextToken]
 * @property {Date} now
 * @property {boolean} isDayFirst
 */

// Of two matches with the same span, the earlier rule wins.
const RULES = [
  ...REPEAT_RULES,
  ...INTERVAL_RULES,
  ...PERIOD_RULES,
  ...RELATIVE_DAY_RULES,
  ...DATE_RULES,
  ...OFFSET_RULES,
  ...CLOCK_RULES,
  ...BARE_HOUR_RULES,
].map(rule => ({
  ...rule,
  regExp: new RegExp(`(?<![^ ])(?:${rule.pattern})(?![^ ])`),
}));

function createRuleContext(tokenText, match, options) {
  const { tokens } = tokenText;
  const result = { index: match.index, text: match[0] };
  const startIndex = tokenText.getStartIndex(result);
  // After a rejected match chrono resumes one character on, inside a token.
  if (startIndex === undefined) {
    return null;
  }
  const endIndex = tokenText.getEndIndex(result);
  return {
    tokens,
    startIndex,
    endIndex,
    previousWord: getWord(tokens, startIndex - 1),
    nextWord: getWord(tokens, endIndex),
    nextToken: tokens[endIndex],
    now: options.now,
    isDayFirst: options.isDayFirst,
  };
}

function createParser(
  { regExp, read, maxMatchCount = Infinity },
  tokenText,
  options,
) {
  let matchCount = 0;
  return {
    pattern: () => regExp,
    extract(parsingContext, match) {
      matchCount += 1;
      const context =
        matchCount <= maxMatchCount &&
        createRuleContext(tokenText, match, options);
      const reading = context && read(match.slice(1), context);
      if (!reading) {
        return null;
      }
      const { tags = [], endIndex = context.endIndex, ...components } = reading;
      const text = joinWords(
        context.tokens.slice(context.startIndex, endIndex),
      );
      return parsingContext
        .createParsingResult(match.index, text, components)
        .addTags(tags);
    },
  };
}

/** Returns one chrono parser a time rule. `options` is `{now: Date, isDayFirst}`. */
export function createTimeParsers(tokenText, options) {
  return RULES.map(rule => createParser(rule, tokenText, options));
}
