import { selectTopicWords, stemWords } from '../wording/words';

/** Returns the distinct feature names of a note's lowercase `words`. */
export function extractFeatures(words) {
  const stems = stemWords(words.map(word => word.replace(/\d+/g, '0')));
  const topicStems = stemWords(selectTopicWords(words));
  const bigrams = stems.map(
    (stem, index) => `${stems[index - 1] ?? '^'}_${stem}`,
  );
  return [...new Set([...topicStems, ...bigrams])];
}
