import { AUXILIARY_VERBS } from '../../parsing/tokens/vocabulary';
import { createWordSet } from '../../parsing/tokens/wordLists';

export const PARTICLES = createWordSet('up down out off back away');

/** Verbs that follow the subject of a remark: "the passport expires in March". */
const PREDICATE_VERBS = createWordSet(`
  say says said need needs want wants think thinks start starts ends expire
  expires cost costs take takes took come comes coming came arrives leaves opens
  closes renews charges looks seems keeps goes going went gets getting got
  runs gone smells feels sounds requires`);

/** Tells whether the lowercase `word` is a verb that follows a subject. */
export function isFiniteVerb(word) {
  return AUXILIARY_VERBS.has(word) || PREDICATE_VERBS.has(word);
}
