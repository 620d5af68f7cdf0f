import { splitByEntities } from './splitByEntities';

const TEXT = 'Call 555-0142 at 18 Oak Street tomorrow';
const PHONE = { type: 'phone', raw: '555-0142' };
const PLACE = { type: 'place', raw: '18 Oak Street' };

test.each([
  [
    'marks entities in text order',
    [PLACE, PHONE],
    'Call [555-0142] at [18 Oak Street] tomorrow',
  ],
  [
    'skips an overlapping entity',
    [PLACE, { type: 'place', raw: 'Oak Street' }],
    'Call 555-0142 at [18 Oak Street] tomorrow',
  ],
  [
    'skips an entity that is not in the text',
    [{ type: 'place', raw: 'Oak Vet' }],
    TEXT,
  ],
  ['does not mark a time', [{ type: 'datetime', raw: 'tomorrow' }], TEXT],
])('splitByEntities %s', (_, entities, expected) => {
  const segments = splitByEntities(TEXT, entities);

  expect(
    segments
      .map(({ text, entityType }) => (entityType ? `[${text}]` : text))
      .join(''),
  ).toBe(expected);
});
