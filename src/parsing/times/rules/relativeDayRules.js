import { addDays } from 'date-fns/addDays';
import { getWord, isContentWord } from '../../tokens/tokenQueries';
import { DETERMINERS } from '../../tokens/vocabulary';
import { createWordMap, createWordSet } from '../../tokens/wordLists';
import { TASK_VERBS } from '../../intent/taskWording';
import { DAY_PART, WEEKDAY, WEEKDAYS } from '../calendarWords';
import { getDayComponents, markWeakUnless, TAGS } from '../timeFields';

const DAY_OFFSETS = createWordMap([
  [-1, 'yesterday'],
  [0, 'today tonight'],
  [1, 'tomorrow'],
]);
const AMBIGUOUS_WEEKDAYS = createWordSet('sat sun wed');
// After these, "sat" is a verb and "sun" is a noun.
const ORDINARY_WORD_CUES = createWordSet(`
  i we he she they the morning afternoon evening full direct less more some much of gets needs
`);
// "Black Friday", "USA Today", "the Sunday Times", "Saturday Night Live"
const NAME_PREFIXES = createWordSet('black cyber ruby tgi usa happy');
const NAME_SUFFIXES = createWordSet('times show addams live lights fever');

function isPartOfName({ tokens, endIndex, previousWord, nextWord }) {
  const suffix = tokens[nextWord === 'night' ? endIndex + 1 : endIndex];
  return (
    NAME_PREFIXES.has(previousWord) ||
    (NAME_SUFFIXES.has(suffix?.word) && suffix.isCapitalized)
  );
}

function createRelativeDay(now, dayOffset, tags = []) {
  return {
    ...getDayComponents(addDays(now, dayOffset)),
    tags: dayOffset < 0 ? [...tags, TAGS.past] : tags,
  };
}

/** "tomorrow", "tonight", "the day after tomorrow" */
function readNamedDay([extraDay, name], context) {
  if (isPartOfName(context)) {
    return null;
  }
  const shift = { after: 1, before: -1 }[extraDay] ?? 0;
  return createRelativeDay(
    context.now,
    DAY_OFFSETS.get(name) + shift,
    name === 'tonight' ? ['night'] : [],
  );
}

/** "this evening", "last night" */
function readPartOfNamedDay([modifier, dayPart], { now, previousWord }) {
  // "our last night in Rome"
  if (modifier === 'last' && DETERMINERS.has(previousWord)) {
    return null;
  }
  return createRelativeDay(now, modifier === 'last' ? -1 : 0, [dayPart]);
}

/** "in the morning", "Friday night"; not "a night light". */
function readDayPart(
  [preposition, dayPart],
  { previousWord, nextToken, nextWord },
) {
  if (previousWord === 'good') {
    return null;
  }
  const startsCompound =
    isContentWord(nextToken) &&
    !TASK_VERBS.has(nextWord) &&
    nextWord !== 'remind';
  return markWeakUnless(Boolean(preposition) && !startsCompound, {
    tags: [dayPart],
  });
}

/** "First thing" adds nothing to the day beside it, but is part of its wording. */
function readFirstThing() {
  return { tags: [TAGS.weak] };
}

/** "Friday", "next Tuesday", "on Sat"; not "less sun". */
function readWeekday([modifier, name], context) {
  const { tokens, startIndex, previousWord } = context;
  const weekday = WEEKDAYS.get(name);
  // "Ana is coming Friday"; the rule then matches the weekday alone.
  const opensWithVerb =
    getWord(tokens, startIndex) === 'coming' && previousWord !== 'the';
  if (isPartOfName(context) || opensWithVerb) {
    return null;
  }
  if (modifier === 'next') {
    return {
      weekday,
      tags: getWord(tokens, startIndex) === 'this' ? [] : ['nextWeek'],
    };
  }
  if (modifier === 'last' || modifier === 'past') {
    const daysAgo = (context.now.getDay() - weekday + 7) % 7 || 7;
    return createRelativeDay(context.now, -daysAgo);
  }
  if (modifier || !AMBIGUOUS_WEEKDAYS.has(name)) {
    return { weekday };
  }
  if (ORDINARY_WORD_CUES.has(previousWord)) {
    return null;
  }
  return markWeakUnless(['on', 'by', 'until', 'due'].includes(previousWord), {
    weekday,
  });
}

export const RELATIVE_DAY_RULES = [
  {
    pattern:
      "(?:(?:the )?day (after|before) )?(today|tonight|tomorrow|yesterday)(?:'s)?",
    read: readNamedDay,
  },
  { pattern: '1th thing', read: readFirstThing },
  { pattern: `(this|last) ${DAY_PART}(?:'s)?`, read: readPartOfNamedDay },
  {
    pattern: `(in the |during the |at |in |by )?(?:early |late )?${DAY_PART}`,
    read: readDayPart,
  },
  {
    pattern: `(?:this )??(?:(this|next|last|past|coming|upcoming) )?${WEEKDAY}(?:'s)?`,
    read: readWeekday,
  },
];
