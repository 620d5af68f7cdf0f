import { REPEAT_FREQUENCIES } from '../../utils/repeatRule';
import { DAY_PARTS } from './calendarWords';

/**
 * Chrono tags for what its components cannot hold. A part of the day, a repeat
 * frequency and a key of `WEEK_OFFSETS` are tags too.
 */
export const TAGS = {
  /** Wording that is a time only beside another one: "sat", "night". */
  weak: 'weak',
  /** Means its latest occurrence, not its next: "last week", "met Ana on Monday". */
  past: 'past',
  /** Dates something that a past-tense verb reports. */
  pastTense: 'pastTense',
  /** Counted from the moment of capture: "in ten minutes". */
  offset: 'offset',
  /** Time wording that sets no reminder: the end of a range, a time that was replaced. */
  ignored: 'ignored',
};

export const WEEK_OFFSETS = { lastWeek: -1, thisWeek: 0, nextWeek: 1 };
const WEEK_TAGS = Object.keys(WEEK_OFFSETS);

/** The groups of chrono components and tags that one phrase can take from another. */
export const DATE_FIELDS = {
  components: ['year', 'month', 'day', 'weekday'],
  tags: WEEK_TAGS,
};
export const CLOCK_FIELDS = {
  components: ['hour', 'minute', 'meridiem'],
  tags: [],
};
export const DAY_PART_FIELDS = { components: [], tags: DAY_PARTS };
export const REPEAT_FIELDS = { components: [], tags: REPEAT_FREQUENCIES };
export const ALL_FIELDS = [
  DATE_FIELDS,
  CLOCK_FIELDS,
  DAY_PART_FIELDS,
  REPEAT_FIELDS,
];

const INTERVAL_TAG_PREFIX = 'interval:';

/** Returns the tag that holds the date-fns `duration` of "every three days". */
export function createIntervalTag(duration) {
  return INTERVAL_TAG_PREFIX + JSON.stringify(duration);
}

/** Returns the duration in the interval tag of the chrono `result`, if it has one. */
export function getInterval(result) {
  const tag = [...result.start.tags()].find(other =>
    other.startsWith(INTERVAL_TAG_PREFIX),
  );
  return tag && JSON.parse(tag.slice(INTERVAL_TAG_PREFIX.length));
}

/** Returns the chrono components of the local day of `date`. */
export function getDayComponents(date) {
  return {
    year: date.getFullYear(),
    month: date.getMonth() + 1,
    day: date.getDate(),
  };
}

/** Returns a rule's `reading`, tagged as weak unless `isCertain`; null stays null. */
export function markWeakUnless(isCertain, reading) {
  return reading && !isCertain
    ? { ...reading, tags: [...(reading.tags ?? []), TAGS.weak] }
    : reading;
}

/** Returns a component of the chrono `result` only if the text states it. */
export function getStated(result, component) {
  return result.start.isCertain(component)
    ? result.start.get(component)
    : undefined;
}

/** Returns the one of `candidates` that `result` is tagged with. */
export function findTag(result, candidates) {
  const tags = result.start.tags();
  return candidates.find(tag => tags.has(tag));
}

export function hasTag(result, tag) {
  return result.start.tags().has(tag);
}

export function hasFields(result, { components, tags }) {
  return (
    components.some(component => result.start.isCertain(component)) ||
    findTag(result, tags) !== undefined
  );
}

/** Gives `target` each component and tag of `fields` that only `source` states. */
export function copyFields(target, source, { components, tags }) {
  components
    .filter(
      component =>
        source.start.isCertain(component) && !target.start.isCertain(component),
    )
    .forEach(component =>
      target.start.assign(component, source.start.get(component)),
    );
  const tag = findTag(target, tags) ?? findTag(source, tags);
  if (tag) {
    target.addTag(tag);
  }
}

/** Gives `target` those of `fieldGroups` of which it states nothing. */
export function inheritFields(target, source, fieldGroups) {
  fieldGroups
    .filter(fields => !hasFields(target, fields))
    .forEach(fields => copyFields(target, source, fields));
}

/** Until this hour, "night" continues past midnight. */
export const NIGHT_END_HOUR = 5;

function contradictsDayPart(result, other) {
  const dayPart = findTag(other, DAY_PARTS);
  if (!dayPart || !result.start.isCertain('meridiem')) {
    return false;
  }
  const hour = result.start.get('hour');
  return dayPart === 'morning'
    ? hour > 12
    : hour >= NIGHT_END_HOUR && hour < 12;
}

function areDifferent(left, right) {
  return left !== undefined && right !== undefined && left !== right;
}

/** Whether two chrono results can describe the same moment. */
export function areCompatible(left, right) {
  const hasConflict = ALL_FIELDS.some(
    ({ components, tags }) =>
      components.some(component =>
        areDifferent(getStated(left, component), getStated(right, component)),
      ) || areDifferent(findTag(left, tags), findTag(right, tags)),
  );
  return (
    !hasConflict &&
    !contradictsDayPart(left, right) &&
    !contradictsDayPart(right, left)
  );
}
