import { createWordSet } from './wordLists';

/** The words of tokens that stand for a span which an earlier parser consumed. */
export const MASKS = {
  link: '<link>',
  phone: '<phone>',
  address: '<address>',
  time: '<time>',
  narration: '<narration>',
};

export const MASK_WORDS = new Set(Object.values(MASKS));

export const DETERMINERS = createWordSet(`
  a an the my our your his her their its this that these those some any each every another
`);

export const SUBJECT_PRONOUNS = createWordSet(`
  i we you he she they it i'm we're you're he's she's they're it's that's there's
  i've we've i'll we'll he'll she'll they'll it'll i'd we'd
`);

export const PREPOSITIONS = createWordSet(`
  about after around at before between by during for from in into near of on over re
  regarding since through till to toward towards under until via with without
`);

export const CONJUNCTIONS = createWordSet(`
  and or but so then because if unless when while although though as which who where
`);

export const AUXILIARY_VERBS = createWordSet(`
  is are was were be been has have had do does did will would can could shall should may
  might must isn't aren't wasn't weren't don't doesn't didn't won't can't couldn't
`);

export const NEGATIONS = createWordSet(`
  no not never don't dont doesn't didn't can't cant cannot couldn't won't
  wouldn't shouldn't mustn't isn't aren't wasn't weren't hasn't haven't
`);

/** Words that make the following number approximate. */
export const HEDGES = createWordSet('about around like roughly approximately');

/** Words that ask for a notification. */
export const REMINDER_WORDS = createWordSet(
  'remind reminder reminders alert notify notification alarm alarms',
);

export const FILLER_WORDS = createWordSet(`
  hmm oh ok okay so well hey yeah yes right also and then please just
  actually anyway maybe
`);

/** Words that cannot be the noun which a preceding number counts. */
export const FUNCTION_WORDS = new Set([
  ...DETERMINERS,
  ...SUBJECT_PRONOUNS,
  ...PREPOSITIONS,
  ...CONJUNCTIONS,
  ...AUXILIARY_VERBS,
  ...FILLER_WORDS,
  ...MASK_WORDS,
  ...createWordSet(`
    me us him them not no too again instead already only there here now back sharp ish
    latest exactly today tonight tomorrow yesterday next last thanks
  `),
]);

/** Words that make the preceding number a quantity. */
export const UNIT_WORDS = createWordSet(`
  % ° percent degree degrees x times point points
  second seconds sec secs minute minutes min mins hour hours hr hrs day days night nights
  week weeks month months year years
  mile miles km kilometers kilometres meter meters metres cm mm inch inches foot feet ft
  yards mph kph psi rpm bpm
  g gram grams kg kilo kilos kilograms mg lb lbs oz ounce ounces
  ml l liter liters litre litres gallon gallons cup cups tsp tbsp
  kb mb gb tb kwh watts volts calories kcal steps reps people guests stars dozen pack
`);

/** Words that make the following number a name, a code or a measurement. */
export const IDENTIFIER_WORDS = createWordSet(`
  # number no id code pin password passcode combination serial reference ref confirmation
  tracking account acct policy ending version model size extension ext zip
  room suite apartment apt unit building floor level gate terminal platform track seat
  row aisle spot space locker table exit route highway channel
  page pages chapter verse section lesson question exercise step episode season volume
  grade age score weight temperature temp pressure pulse glucose mileage odometer
`);

export const CLOCK_SUFFIXES = createWordSet("am pm o'clock");
