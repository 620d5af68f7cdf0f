import { createWordSet } from '../tokens/wordLists';

export const STREET_TYPES = createWordSet(`
  street st avenue ave road rd boulevard blvd lane ln parkway pkwy highway hwy crescent terrace
`);

/** Street types that are also everyday words ("2 hour drive"), so they need a capitalized name. */
export const AMBIGUOUS_STREET_TYPES = createWordSet(`
  drive dr way court ct place pl square sq circle close row trail plaza gardens grove hill
  mews alley loop walk
`);

export const COMPASS_POINTS = createWordSet('n s e w ne nw se sw');

/** Nouns that end the name of a place. */
export const VENUE_TYPES = createWordSet(`
  park station airport hospital clinic library museum gallery hall hotel inn cafe café
  restaurant bar pub grill diner bistro bakery steakhouse mall market center centre stadium
  arena theater theatre cinema school elementary college university church cathedral temple
  beach lake bridge pier harbor harbour zoo square plaza tower gardens club
`);

/** Capitalized words after "at" that a map cannot find. */
export const NON_PLACE_NAMES = createWordSet(`
  home work school church college lunch dinner breakfast night noon midnight least last
  once all christmas easter thanksgiving halloween
  mom's mum's dad's grandma's grandpa's nana's granny's
`);

/** Words whose "at" introduces a person or a thing. */
export const NON_LOCATIVE_WORDS = createWordSet(`
  look looks looked looking glance stare stared laugh laughed yell yelled shout shouted
  smile smiled wave waved snapped mad angry upset annoyed good great bad better best terrible
  aim aimed point pointed
`);

/** What a person has, as in "at Sam's house". */
export const PERSONAL_NOUNS = createWordSet(`
  house place apartment flat desk office party wedding birthday school request
`);
