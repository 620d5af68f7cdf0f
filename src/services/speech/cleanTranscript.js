import { collapseWhitespace } from '../../utils/text';

/** "[BLANK_AUDIO]", "(wind blowing)", "*coughs*", "♪" and ">>". Parentheses with a digit are an area code. */
const ANNOTATION_PATTERN = /\[[^\]]*(\]|$)|\([^)\d]*\)|\*[^*\d]*\*|[♪♫]|>>/g;
/** A speaker dash or stray punctuation, but not the sign or point of a number. */
const LEADING_PUNCTUATION_PATTERN = /^(\s|[-.,!?…](?!\d))+/;
/** What Whisper writes for noise. */
const STOCK_PHRASE_PATTERN =
  /^(you|bye|thank you|thanks?( you)? for watching)[.!]*$/i;

/** The spoken words in the engine's output. Empty when there are none. */
export function cleanTranscript(output) {
  const text = collapseWhitespace(
    output.replace(ANNOTATION_PATTERN, ' '),
  ).replace(LEADING_PUNCTUATION_PATTERN, '');
  return STOCK_PHRASE_PATTERN.test(text) ? '' : text;
}
