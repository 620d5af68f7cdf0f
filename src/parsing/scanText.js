import { findAddresses } from './entities/findAddresses';
import { findLinks } from './entities/findLinks';
import { findPhones } from './entities/findPhones';
import { findNarration } from './intent/narration';
import { findTimePhrases } from './times/findTimePhrases';
import { isNarratedTime } from './times/isNarratedTime';
import { maskSpans } from './tokens/tokenQueries';
import { tokenizeText } from './tokens/tokenizeText';
import { MASKS } from './tokens/vocabulary';

/**
 * Runs the parsers that claim spans of `text`, least ambiguous first. Each one's spans are
 * masked for the next, so the digits of a link or a phone number never become a time or an amount.
 *
 * Which words are claimed does not depend on `now`, so a caller that resolves no time can omit it.
 */
export function scanText(text, { now = 0, isDayFirst = false } = {}) {
  const tokens = tokenizeText(text);
  const links = findLinks(text, tokens);
  let maskedTokens = maskSpans(tokens, links, MASKS.link);
  const phones = findPhones(maskedTokens);
  maskedTokens = maskSpans(maskedTokens, phones, MASKS.phone);
  const addresses = findAddresses(maskedTokens);
  maskedTokens = maskSpans(maskedTokens, addresses, MASKS.address);
  const timePhrases = findTimePhrases(maskedTokens, { now, isDayFirst });
  maskedTokens = maskSpans(maskedTokens, timePhrases, MASKS.time);
  const narration = findNarration(text, maskedTokens);
  return {
    tokens,
    maskedTokens,
    narration,
    links,
    phones,
    addresses,
    timePhrases: timePhrases.filter(
      phrase => !isNarratedTime(text, phrase, narration),
    ),
  };
}
