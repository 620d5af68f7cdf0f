import { createWordSet } from '../../parsing/tokens/wordLists';

/** Words that the term table omits. Removing one needs a migration that indexes every note again. */
export const STOP_WORDS = createWordSet(`
  a about an and are as at be been but by did do does for from had has have he her him his
  i if im in into is it its ive me my of on or our s she so that the their them then there
  these they this those to was we were what when where which who with you your
`);

/** Words that frame a spoken query. They are indexed, and count when the query has no others. */
export const QUERY_FILLER_WORDS = createWordSet(`
  again all any anything can could everything find how look looking mention mentioned
  mentioning mentions note noted notes please regarding remember said say search should show
  some something stuff tell thing things uh um up down why would write wrote
`);
