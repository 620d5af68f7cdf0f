import { findTimeSpans } from './findTimeSpans';

test.each([
  ['call Ana tomorrow at 3 about the tap', ['tomorrow at 3']],
  ['call Ana at about six thirty', ['at about six thirty']],
  ['tea in twenty-five minutes', ['in twenty-five minutes']],
  ['bins every Tuesday at 7am', ['every Tuesday at 7am']],
  ['on Friday see Ana at 2', ['on Friday', 'at 2']],
  ['turn the heating on tomorrow', ['tomorrow']],
  ['call Ana at 555-0109', []],
])('spans cover time wording with its prepositions: %j', (text, expected) => {
  expect(
    findTimeSpans(text).map(({ start, end }) => text.slice(start, end)),
  ).toEqual(expected);
});
