import { createWordMap, createWordSet } from './wordLists';

/** Shorthand and common misspellings, by the word that the parsers know. */
export const CANONICAL_SPELLINGS = createWordMap([
  ['tomorrow', 'tmrw tmr tmw tmro tomoz tomorow tommorow tommorrow tomorrows'],
  ['today', 'tdy todays'],
  ['tonight', 'tonite tonights'],
  ['yesterday', 'yday yesturday'],
  ['monday', 'mon munday'],
  ['tuesday', 'tue tues tuseday teusday tusday'],
  ['wednesday', 'weds wensday wednsday wendsday wedensday'],
  ['thursday', 'thu thur thurs thrusday thusday thirsday'],
  ['friday', 'fri firday'],
  ['saturday', 'saterday satuday'],
  ['january', 'janurary janaury'],
  ['february', 'febuary feburary febrary'],
  ['noon', 'midday noontime noonish'],
  ['night', 'nite'],
  ['next', 'nxt'],
  ['until', "til till 'til untill"],
  ['through', 'thru'],
  ["o'clock", 'oclock'],
  ["don't", 'dont'],
  ["didn't", 'didnt'],
  ["haven't", 'havent'],
  ['paid', 'payed pd'],
  ['received', 'recieved rcvd'],
  ['please', 'pls plz'],
  ['at', '@'],
  ['and', '&'],
  ['-', '– — −'],
]);

/** Words whose trailing period does not end a sentence. */
export const ABBREVIATIONS = createWordSet(`
  mr mrs ms dr prof st mt vs approx appt apt tel ph ext ref acct rs
  jan feb mar apr jun jul aug sep sept oct nov dec mon tue tues wed thu thur thurs fri
`);
