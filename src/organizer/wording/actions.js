import { stem } from 'porter2';
import { TASK_VERBS } from '../../parsing/intent/taskWording';
import { createWordSet } from '../../parsing/tokens/wordLists';

/** Verbs that ask for the same thing, keyed by the action that they name. */
const VERBS_BY_ACTION = {
  acquire: 'buy bought get got grab order purchase need restock reorder',
  arrange: 'book schedule reserve arrange reschedule rebook confirm',
  ask: 'ask tell told talk speak spoke',
  call: 'call phone ring rang contact chase',
  cancel: 'cancel quit unsubscribe terminate stop',
  check: 'check review verify inspect proofread',
  clean: 'clean wash tidy scrub wipe declutter clear',
  collect: 'collect fetch',
  complete: 'finish complete start begin continue do make made sort',
  defrost: 'defrost thaw',
  empty: 'empty unload',
  install: 'install fit mount assemble',
  learn: 'learn practice practise study revise rehearse',
  message: 'text email message reply respond answer ping',
  mow: 'mow cut trim prune',
  move: 'move transfer',
  pay: 'pay paid settle',
  prepare: 'prepare prep plan organize organise create',
  renew: 'renew refill extend',
  repair: 'fix repair mend patch',
  replace: 'replace change swap',
  restart: 'restart reboot reset',
  run: 'run ran jog',
  search: 'find research compare',
  sell: 'sell sold list advertise',
  send: 'send sent mail post submit ship file forward',
  vacuum: 'vacuum hoover',
  view: 'watch see saw visit',
  write: 'write wrote written draft',
};

/** Every other verb that starts a task names an action of its own. */
const OTHER_TASK_VERBS = [
  ...TASK_VERBS,
  ...createWordSet('borrow drink dust eat help join keep lend let use'),
];

const VERB_ACTION_PAIRS = [
  ...OTHER_TASK_VERBS.map(verb => [verb, verb]),
  ...Object.entries(VERBS_BY_ACTION).flatMap(([action, verbs]) =>
    [...createWordSet(verbs)].map(verb => [verb, action]),
  ),
];
const ACTIONS_BY_VERB = new Map(VERB_ACTION_PAIRS);
const ACTIONS_BY_STEM = new Map(
  VERB_ACTION_PAIRS.map(([verb, action]) => [stem(verb), action]),
);

/** Tells whether the lowercase `word` can start a task. */
export function isTaskVerb(word) {
  return ACTIONS_BY_VERB.has(word);
}

/** Tells whether the lowercase `word` is a verb for getting in touch with someone. */
export function isContactVerb(word) {
  return ['ask', 'call', 'message'].includes(ACTIONS_BY_VERB.get(word));
}

/** Returns the action that `word` or its -ed or -ing form names, or undefined. */
export function getAction(word) {
  const isInflected = word.endsWith('ed') || word.endsWith('ing');
  return (
    ACTIONS_BY_VERB.get(word) ??
    (isInflected ? ACTIONS_BY_STEM.get(stem(word)) : undefined)
  );
}
