import { groupBy } from '../../utils/collections';
import { isTaskVerb } from '../wording/actions';
import { normalizeCase, selectTopicWords, stemWords } from '../wording/words';
import { quoteText } from './phrasing';

/** A word as it is spelled, or one other character, which ends a phrase. */
const TOKEN = /[A-Za-z\d\u00c0-\u1fff]+(?:['’][a-z]+)?|\S/g;
const DEFINITE_DETERMINERS = ['the', 'my', 'our'];
/** A word that two notes share can be a coincidence. */
const MIN_TOPIC_NOTE_COUNT = 3;
/** Among many notes, some everyday word always repeats. */
const MIN_TOPIC_NOTE_FRACTION = 0.2;

const createKey = words => stemWords(words.map(normalizeCase)).join(' ');

function isTopicToken(token, index) {
  const word = normalizeCase(token);
  return (
    word.length > 1 &&
    selectTopicWords([word]).length === 1 &&
    !(index === 0 && isTaskVerb(word))
  );
}

/** Lists the phrases of one and of two topic words in `text`. */
function listMentions(text, noteId) {
  const tokens = text.match(TOKEN) ?? [];
  const topicFlags = tokens.map(isTopicToken);

  function createMention(index, wordCount) {
    const words = tokens.slice(index, index + wordCount);
    return {
      noteId,
      key: createKey(words),
      text: words.join(' '),
      wordCount,
      isSentenceStart: index === 0,
      // "the budget" names a thing; "the new" in "the new hire" does not.
      isDefinite:
        DEFINITE_DETERMINERS.includes(tokens[index - 1]?.toLowerCase()) &&
        !topicFlags[index + wordCount],
    };
  }

  return tokens.flatMap((_token, index) => {
    if (!topicFlags[index]) {
      return [];
    }
    return topicFlags[index + 1]
      ? [createMention(index, 1), createMention(index, 2)]
      : [createMention(index, 1)];
  });
}

/** Uses the article only where the user did. Quotes make any other phrase safe in a sentence. */
function formatTopicName(mentions) {
  const definite = mentions.find(mention => mention.isDefinite);
  if (definite) {
    return `the ${definite.text}`;
  }
  const midSentence = mentions.find(mention => !mention.isSentenceStart);
  const isProperName = midSentence && /^[A-Z][^\s'’]*$/.test(midSentence.text);
  return isProperName
    ? midSentence.text
    : quoteText((midSentence ?? mentions[0]).text);
}

/**
 * Finds the phrase that most of `notes` share in their titles and summaries,
 * other than the name of their notebook.
 *
 * @returns {?{name: string, noteIds: Set<string>}} `name` fits after "about".
 */
export function findTopic(notes, notebookName) {
  const notebookKey = createKey(notebookName.split(' '));
  const minNoteCount = Math.max(
    MIN_TOPIC_NOTE_COUNT,
    notes.length * MIN_TOPIC_NOTE_FRACTION,
  );
  const allMentions = notes.flatMap(({ id, title, summary }) => [
    ...listMentions(title, id),
    ...listMentions(summary, id),
  ]);
  const phrases = [...groupBy(allMentions, mention => mention.key).values()]
    .map(mentions => ({
      mentions,
      noteIds: new Set(mentions.map(mention => mention.noteId)),
    }))
    .filter(
      phrase =>
        phrase.noteIds.size >= minNoteCount &&
        phrase.mentions[0].key !== notebookKey,
    )
    .sort(
      (first, second) =>
        second.noteIds.size - first.noteIds.size ||
        second.mentions[0].wordCount - first.mentions[0].wordCount,
    );
  if (phrases.length === 0) {
    return null;
  }
  const [{ mentions, noteIds }] = phrases;
  return { name: formatTopicName(mentions), noteIds };
}
