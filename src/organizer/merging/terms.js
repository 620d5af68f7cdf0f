import { stem } from 'porter2';
import { createWordSet } from '../../parsing/tokens/wordLists';
import { stemWords } from '../wording/words';

/** Words for the same thing: short forms, and British and American usage. */
const SYNONYM_GROUPS = [
  'mom mum mother mommy mummy mama',
  'dad father daddy papa',
  'grandma grandmother granny gran nana',
  'grandpa grandfather grandad granddad',
  'kid child children',
  'boss manager',
  'neighbor neighbour',
  'doctor doc dr gp physician',
  'dentist dental',
  'vet veterinarian',
  'optician optometrist',
  'pharmacy chemist drugstore',
  'medicine medication meds pills',
  'vaccine vaccination shot jab',
  'cat kitty kitten',
  'dog puppy pup',
  'car vehicle auto',
  'bike bicycle',
  'tire tyre',
  'gas petrol fuel gasoline',
  'windshield windscreen',
  'taxi cab',
  'trash garbage rubbish bin',
  'tap faucet',
  'lawn grass',
  'garden yard',
  'fridge refrigerator',
  'sofa couch',
  'closet wardrobe',
  'apartment flat',
  'toilet loo',
  'diaper nappy',
  'tv television telly',
  'computer laptop',
  'photo picture pic photograph',
  'movie film',
  'gift present',
  'package parcel',
  'vacation holiday trip',
  'birthday bday',
  'appointment appt',
  'license licence',
  'electricity electric power',
  'internet broadband wifi',
  'resume cv',
  'alarm detector',
  'leak leaky drip',
  'exam test',
  'sneakers trainers',
  'sunscreen sunblock',
  'yogurt yoghurt',
  'vegetables veggies veg',
  '1 one',
  '2 two',
  '3 three',
  '4 four',
  '5 five',
  '6 six',
  '7 seven',
  '8 eight',
  '9 nine',
  '10 ten',
];

const CANONICAL_STEMS = new Map(
  SYNONYM_GROUPS.flatMap(group => {
    const stems = stemWords(group.split(' '));
    return stems.map(synonym => [synonym, stems[0]]);
  }),
);

/** Evens out the spellings that speech recognition gives one name: Sara, Sarah; Jon, John. */
function normalizeSpelling(word) {
  return word
    .replace(/ph|v/, 'f')
    .replace(/^ch?(?=[aorl])/, 'k')
    .replace(/([aeo])h(?![aeiou])/, '$1');
}

/** Returns the form in which a lowercase word is compared with others. */
export function getTerm(word) {
  // The stemmer would make a presentation a present.
  const wordStem = word.startsWith('presentation')
    ? 'presentation'
    : stem(word);
  return normalizeSpelling(CANONICAL_STEMS.get(wordStem) ?? wordStem);
}

function createTermSet(list) {
  return new Set([...createWordSet(list)].map(getTerm));
}

/** Terms that never tell two things apart: "the dentist" is "the dentist appointment". */
export const FILLER_TERMS = createTermSet(`
  appointment reservation number deadline due date time new fresh extra few
  couple dozen quick annual usual urgent ready overdue low nearly almost
  sometime first remind`);

/** Nouns that a restated task may add or omit: "pay the gas" and "pay the gas bill". */
export const OPTIONAL_TERMS = createTermSet(`
  bill payment fee membership subscription form paperwork application checkup
  account profile class lesson session visit trip carton loaf load`);

/** Subjects of many unrelated notes, so that sharing one shows nothing. */
export const BROAD_TERMS = createTermSet(`
  mom dad grandma grandpa kid baby wife husband sister brother boss neighbor cat
  dog car bike house apartment kitchen bathroom bedroom room garage garden
  office school work gym phone computer fridge oven dishwasher breakfast lunch
  dinner meeting email`);

/** Modifiers that pick out a different one of the same kind. */
export const CONTRAST_TERMS = createTermSet(`
  other second third spare old front rear upstairs downstairs guest work`);
