import { TASK_VERBS } from '../../parsing/intent/taskWording';
import { isTaskVerb } from './actions';

const CREATE = '(?:set ?up|set|create|make|add|schedule|put in|give me|i need)';
const REMINDER = '(?:an? )?(?:\\w+ )?(?:reminder|alarm|alert)';
const LINK = '(?:to|that|saying|(?:about|of|for)(?: the| my)?)';
const TASK_VERB = `(?:${[...TASK_VERBS].join('|')})`;
const EMPHASIS = '(?:(?:really|still|also|just|probably|definitely) )*';
const OBLIGATION = '(?:(?:need|have|got|ought) to|gotta|must|should)';
const TASK_LIST =
  '(?:to[- ]?do list|to[- ]?dos|list(?: of (?:\\w+ to do|chores|tasks)|(?! of))|reminders|calendar|schedule)';

/** Wording that comes before the content of a note. */
const LEAD_INS = [
  '(?:um+|uh+|er|erm|hm+)(?=,)',
  '(?:ok|okay|oh(?: my god| man| shoot)?|hey|yeah|alright|anyway|actually|basically|and|also|please|pls|plz)',
  '(?:well|right|like|listen|look|hi|yes|now|honestly|the thing is|(?:no,? )?wait|(?:it )?turns out|you know|i mean)(?=,)',
  '(?:like|right|wait|well)(?= (?:i|we|it|my|just|did|what|so)\\b)',
  'so(?! (?:far|much|many|glad|happy|proud|tired|sad|excited|grateful)\\b)',
  "(?:let me (?:think|see)|let's see|one more thing|quick one)(?=[,.:])",
  '(?:by the way|before i forget|what happened was|while i remember)',
  "i(?: had| have|'ve got) an(?= idea\\b)",
  '(?:can|could|will|would) you',
  "i(?: want| need| would like|'d like)(?: for)? you to",
  `(?:remind|alert|notify) me(?: ${LINK})?`,
  `${CREATE} ${REMINDER}(?: for me)?(?: ${LINK}|(?=[:,]))`,
  '(?:set|create|add) (?:a )?reminder',
  `reminder(?: ${LINK}|(?=[:,]))`,
  `(?:don't|dont|do not|(?:i )?(?:mustn't|can't))(?: let me)? forget ${LINK}`,
  "(?:don't|dont|do not)(?: let me)? forget(?=[:,]| i | we )",
  '(?:remember|remind|make sure|be sure) to',
  'remember(?: that|(?=[:,]))',
  '(?:a |just a )?(?:quick )?note(?: to (?:my)?self| that|(?=[:,]))',
  `(?:make|take) a note(?: ${LINK})?`,
  '(?:todo|(?:to[- ]do|task)(?=:))',
  `(?:i|we)(?:'ve)? ${EMPHASIS}${OBLIGATION}(?! (?:have|be|not|never|say|admit|know)\\b)`,
  `${EMPHASIS}(?:(?:need|have|got) to|gotta)(?! (?:be|know)\\b)`,
  `(?:right|just|really|probably|definitely)(?= (?!turn)${TASK_VERB}\\b)`,
  'i (?:was (?:just )?thinking|just (?:remembered|realized))(?! about| of)(?: that)?',
];
const LEAD_IN = new RegExp(
  `^(?:${LEAD_INS.join('|').replaceAll("'", "['’]")})[\\s,.:!…]+(?:[-–—] )?`,
  'i',
);

const TASK_LIST_REQUEST = new RegExp(
  `^(?:add|put) (.+) (?:to|on|in) (?:my|the|our) ${TASK_LIST}\\b`,
  'i',
);
const INNER_REQUEST = /, (?:can you |please )*remind me to /i;
/** "remind me when I get home to water the plants" */
const CONDITION_BEFORE_TASK = new RegExp(
  `(remind me) ((?:when|once|before|after) [^,.]+?),? (to ${TASK_VERB} [^,.]+)`,
  'i',
);
const NEGATED_TASK = /^not (?:to )?(\w+)/;
const POLITE_QUESTION = /^(?:\w+,? )?(?:can|could|will|would) you /i;
const SIGN_OFF = /(?:,? please|[,.] (?:thanks|thank you|okay|yeah))[.!?]*$/i;
const LEADING_PUNCTUATION = /^[\s,.;:…]+/;

/** Removes the wording that precedes the content of `text`. */
export function removeLeadIns(text) {
  let remainder = text.replace(LEADING_PUNCTUATION, '');
  while (LEAD_IN.test(remainder)) {
    remainder = remainder.replace(LEAD_IN, '');
  }
  return remainder;
}

/** Removes wording addressed to the app: "okay, remind me to call Al" gives "call Al". */
export function removeRequestWording(text) {
  const content = removeLeadIns(text.replace(CONDITION_BEFORE_TASK, '$1 $3 $2'))
    .replace(TASK_LIST_REQUEST, '$1')
    .replace(INNER_REQUEST, ', ')
    .replace(SIGN_OFF, '')
    .replace(NEGATED_TASK, (match, verb) =>
      isTaskVerb(verb) ? `don't ${verb}` : match,
    );
  return POLITE_QUESTION.test(text) ? content.replace(/\?$/, '') : content;
}
