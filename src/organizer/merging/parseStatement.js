import { hasPastEnding } from '../../parsing/tokens/tokenQueries';
import { createWordSet } from '../../parsing/tokens/wordLists';
import { getAction } from '../wording/actions';
import { isFiniteVerb } from '../wording/grammarWords';
import {
  STOP_WORDS,
  TIME_WORDS,
  normalizeCase,
  splitWords,
} from '../wording/words';
import { rewriteIdioms } from './rewriteIdioms';
import { FILLER_TERMS, getTerm } from './terms';

const CLAUSE_BOUNDARY =
  /[,;!?()]|[:–—] |(?:\b(?:because|before|after|when|while|if|so|but) )/;
const SENTENCE_END = /([a-z\d]{4}|\d)\. /g;
const VERBS_AFTER_A_NOUN = createWordSet('look seem smell left broke ran');
const PROHIBITION = /^(?:don't|dont|do not|never|no need to) /;

function isPredicate(word, phrase) {
  return (
    isFiniteVerb(word) ||
    (phrase.length > 0 && (hasPastEnding(word) || VERBS_AFTER_A_NOUN.has(word)))
  );
}

/** Returns the runs of adjacent topic words in `words`, which approximate noun phrases. */
function groupPhrases(words) {
  const phrases = [[]];
  for (const word of words) {
    const phrase = phrases[phrases.length - 1];
    if (
      STOP_WORDS.has(word) ||
      TIME_WORDS.has(word) ||
      isPredicate(word, phrase)
    ) {
      phrases.push([]);
    } else {
      phrase.push({ word, term: getTerm(word) });
    }
  }
  return phrases
    .map(phrase => phrase.filter(({ term }) => !FILLER_TERMS.has(term)))
    .filter(phrase => phrase.length > 0);
}

/** "Water bill is due" opens with a noun, though "water" can be a verb. */
function opensWithSubject([, secondWord, thirdWord]) {
  return (
    isFiniteVerb(secondWord) ||
    (!STOP_WORDS.has(secondWord) && isFiniteVerb(thirdWord))
  );
}

/** An unlisted verb shows itself by the article after it: "descale the kettle". */
function getLeadingAction(words) {
  const [firstWord, secondWord] = words;
  if (secondWord === undefined || opensWithSubject(words)) {
    return undefined;
  }
  const takesObject =
    ['the', 'my', 'our', 'a', 'an', 'some'].includes(secondWord) &&
    !STOP_WORDS.has(firstWord) &&
    !TIME_WORDS.has(firstWord);
  return getAction(firstWord) ?? (takesObject ? firstWord : undefined);
}

function listTerms(phrases) {
  return [...new Set(phrases.flat().map(({ term }) => term))];
}

/**
 * Describes a note or title for comparison: the `action` and `verbTerm` of its
 * leading verb, if it has one; the `phrases` that follow, as lists of
 * `{word, term}`; their `terms`; and the `mainTerms` of the first clause.
 */
export function parseStatement(text) {
  const plainText = rewriteIdioms(normalizeCase(text));
  const clauses = plainText
    .replace(PROHIBITION, '')
    .replace(SENTENCE_END, '$1;')
    .split(CLAUSE_BOUNDARY)
    .map(splitWords);
  const action = getLeadingAction(clauses[0]);
  const mainPhrases = groupPhrases(clauses[0].slice(action ? 1 : 0));
  const phrases = [...mainPhrases, ...clauses.slice(1).flatMap(groupPhrases)];
  return {
    action,
    verbTerm: action && getTerm(clauses[0][0]),
    isProhibition: PROHIBITION.test(plainText),
    words: clauses.flat(),
    phrases,
    terms: listTerms(phrases),
    mainTerms: listTerms(mainPhrases),
  };
}
