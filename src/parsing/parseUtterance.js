import { parse } from 'chrono-node/en';
import { find } from 'linkifyjs';
import { capitalizeFirstLetter } from '../utils/text';
import { parseListAddition } from './lists/parseListAddition';

/** Extracts reminders, money, entities and list items from one utterance. */
export function parseUtterance(text, { now, currency }) {
  const times = parse(text, new Date(now), { forwardDate: true }).map(
    result => ({ raw: result.text, at: result.date().getTime() }),
  );
  const entry = /^([a-z]+),? \$?(\d{1,6}(?:\.\d\d)?)\.?$/i.exec(text);
  const items = parseListAddition(text);
  return {
    reminders: times
      .filter(({ at }) => at > now)
      .map(({ raw, at }) => ({ raw, dueAt: at, repeat: null })),
    pastTimes: times.filter(({ at }) => at <= now),
    isReschedule: /\b(moved to|instead)\b/i.test(text),
    isTask: /^(buy|call|need|remind)\b/i.test(text),
    money: entry
      ? [
          {
            raw: entry[2],
            amountMinor: Math.round(entry[2] * 100),
            sign: /salary/i.test(text) ? 1 : -1,
            currency,
            label: capitalizeFirstLetter(entry[1]),
            at: now,
          },
        ]
      : [],
    outOfRangeAmounts: [],
    phones: (text.match(/\+?\d(?:[ -]?\d){6,14}/g) ?? []).map(raw => ({
      raw,
      value: raw.replace(/[ -]/g, ''),
    })),
    links: find(text, 'url', { defaultProtocol: 'https' }).map(link => ({
      raw: link.value,
      value: link.href,
    })),
    places: [],
    listItems: items.length > 1 ? items : [],
  };
}
