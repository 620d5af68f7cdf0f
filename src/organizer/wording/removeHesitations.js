import { SUBJECT_PRONOUNS } from '../../parsing/tokens/vocabulary';
import { STOP_WORDS, normalizeCase, normalizeSpacing } from './words';

// Case matters: "ER" and "UM" are abbreviations.
const SOUND = '(?:[Uu]+[mh]+|[Ee]rm*|[Hh]m+)';
const FILLER_BETWEEN_COMMAS = new RegExp(
  `\\b([\\w'’]+), (?:${SOUND}|like|you know|[Ii] mean|basically), (?=([\\w'’]*))`,
  'g',
);
const HESITATION = new RegExp(`(^|\\s)${SOUND}[,.…]*(?=\\s|$)`, 'g');
const REPEATED_WORD =
  /\b(i|the|a|to|and|my|we|that(?=,))(?:,? +\1\b(?!['’-]))+/gi;
const REPEATED_WORD_PAIR = /\b([a-z]+ (?:the|a|my|i|we|to)),? +\1\b/gi;
// Lowercase only, so that "New York, New York" stays.
const RESTARTED_PHRASE = /\b([a-z]+ [a-z]+), \1\b/g;

/** One comma stays where the filler also ended a clause: "lunch with Al, um, he said noon". */
function replaceFiller(match, previousWord, nextWord) {
  const endsClause =
    SUBJECT_PRONOUNS.has(normalizeCase(nextWord)) &&
    !STOP_WORDS.has(normalizeCase(previousWord));
  return endsClause ? `${previousWord}, ` : `${previousWord} `;
}

/** Removes the sounds, fillers and repeats that dictation leaves in `text`. */
export function removeHesitations(text) {
  return normalizeSpacing(
    text
      .replace(FILLER_BETWEEN_COMMAS, replaceFiller)
      .replace(HESITATION, '$1')
      .replace(REPEATED_WORD, '$1')
      .replace(REPEATED_WORD_PAIR, '$1')
      .replace(RESTARTED_PHRASE, '$1'),
  );
}
