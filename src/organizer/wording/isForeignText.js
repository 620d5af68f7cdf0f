import { createWordSet } from '../../parsing/tokens/wordLists';
import { isTaskVerb } from './actions';
import { splitWords } from './words';

/** Frequent words of other Latin-script languages; the English vocabulary has many of them. */
const FOREIGN_WORDS = createWordSet(`
  el la los las del al de en un una unos por para con que y es mi su se lo hoy
  le les des du et une pour avec est au aux je ne pas il mon chez dans
  der das den dem und ein eine einen ist ich nicht mit zum zur beim bei auf von
  morgen heute di da della che non e gli alle domani
  os uma com em na ao het een van naar voor niet och att ett og
  nie jest ve bir dan ke yang untuk ko ka ki hai kal ng sa`);

/** Shorter words are shared by too many languages to count as English. */
const MIN_ENGLISH_WORD_LENGTH = 3;

function isForeignWord(word) {
  return FOREIGN_WORDS.has(word) || /[^a-z']/.test(word);
}

/**
 * Tells whether `text` is in a language other than English. Unknown words count
 * half, since most are names, brands and misspellings.
 */
export function isForeignText(text, isKnownWord) {
  const words = splitWords(text).filter(word => !/\d/.test(word));
  const foreignCount = words.filter(isForeignWord).length;
  const otherWords = words
    .filter(word => !isForeignWord(word))
    .map(word => word.replace(/(?:n't|'.*)$/, ''))
    .filter(word => word.length >= MIN_ENGLISH_WORD_LENGTH);
  const englishCount = otherWords.filter(isKnownWord).length;
  const unknownCount = otherWords.length - englishCount;
  return (
    !isTaskVerb(words[0]) &&
    foreignCount + Math.floor(unknownCount / 2) > englishCount
  );
}
