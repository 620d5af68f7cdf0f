import { stem } from 'porter2';
import { createWordSet, stemWords } from '../wording/words';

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
  'presentation slides',
  'exam test',
  'sneakers trainers',
  'sunscreen sunblock',
  'yogurt yoghurt',
  'vegetables veggies veg',
  'one 1',
  'two 2',
  'three 3',
  'four 4',
  'five 5',
  'six 6',
  'seven 7',
  'eight 8',
  'nine 9',
  'ten 10',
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
    .replace('ph', 'f')
    .replace(/^ch?(?=[aorl])/, 'k')
    .replace(/([aeo])h(?![aeiou])/, '$1');
}

/** Returns the form in which a lowercase word is compared with others. */
export function getTerm(word) {
  const wordStem = stem(word);
  return normalizeSpelling(CANONICAL_STEMS.get(wordStem) ?? wordStem);
}

function createTermSet(list) {
  return new Set([...createWordSet(list)].map(getTerm));
}

/** Terms that do not tell two things apart: "the dentist" is "the dentist appointment". */
export const GENERIC_TERMS = createTermSet(`
  appointment bill payment membership subscription booking reservation renewal
  number deadline due date time new fresh extra few couple pack bag box bottle
  carton loaf dozen quick annual usual urgent ready done store shop supermarket
  list low nearly almost want like think try go keep forget remember one`);
