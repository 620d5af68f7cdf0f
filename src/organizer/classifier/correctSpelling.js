/** One edit turns too many shorter names into words. */
const MIN_WORD_LENGTH = 6;
const MAX_WORD_LENGTH = 16;

/** Lists `word` with two letters swapped, one doubled or one dropped: the commonest typing slips. */
function listEdits(word) {
  return word.split('').flatMap((letter, index) => {
    const before = word.slice(0, index);
    const after = word.slice(index + 1);
    return [
      before + after.slice(0, 1) + letter + after.slice(1),
      before + letter + letter + after,
      before + after,
    ];
  });
}

/** Returns the first edit of an unknown `word` that passes `isValidWord`, or else `word`. */
export function correctSpelling(word, isValidWord) {
  if (word.length < MIN_WORD_LENGTH || word.length > MAX_WORD_LENGTH) {
    return word;
  }
  return listEdits(word).find(isValidWord) ?? word;
}
