import fc from 'fast-check';
import { parseListAddition } from './lists/parseListAddition';
import { findTimeSpans } from './times/findTimeSpans';
import { parseWordList } from './tokens/wordLists';
import { NOW, parseText } from '../../test/helpers/parsing';

const PARSER_WORDS = parseWordList(`
  at on in to from for of and the a every next last this ago before until half quarter past
  am pm p.m. noon midnight night today tomorrow yesterday Friday sat March may week month
  minutes days one twenty hundred million second oh double point 0 1 3 12 24 31 99 530 2027
  9999 31st 3:30 0.00 4.50 1,250 3/4 2/30/2027 0000-01-01 1-1 555-0109 $ € k dollars cents
  paid got was taxi refund buy add list also moved instead remind dot com slash example.com
  http:// Oak Street um , . : - + ( ) ' @ constructor __proto__ 😀 שלום İ
`);

function joinArbitraries(parts) {
  return fc
    .array(parts, { maxLength: 40, size: 'max' })
    .map(values => values.flat().join(''));
}

const parserText = joinArbitraries(
  fc.tuple(
    fc.constantFrom(...PARSER_WORDS),
    fc.constantFrom(' ', ' ', ' ', '', '\n'),
  ),
);

function assertProperty(arbitrary, check) {
  fc.assert(fc.property(arbitrary, check), { seed: 20270113, numRuns: 500 });
}

test.each([
  ['parser vocabulary', parserText],
  ['emoji and any script', fc.string({ unit: 'grapheme' })],
  [
    'right-to-left text',
    joinArbitraries(fc.constantFrom('مرحبا', 'שלום', '\u202e', '٣', '3', ' ')),
  ],
  [
    'lone surrogates',
    joinArbitraries(fc.constantFrom('\ud83d', '\ude00', 'a.com/', '$4', ' ')),
  ],
  ['digits', joinArbitraries(fc.constantFrom(...'0123456789 -.,:/'))],
])('no parser throws on %s', (_name, arbitrary) => {
  assertProperty(arbitrary, text => {
    expect(() => [
      parseText(text),
      findTimeSpans(text),
      parseListAddition(text),
    ]).not.toThrow();
  });
});

test('every reminder is in the future', () => {
  assertProperty(parserText, text => {
    expect(parseText(text).reminders.every(({ dueAt }) => dueAt > NOW)).toBe(
      true,
    );
  });
});

test('every money entry has a whole positive amount and a label', () => {
  assertProperty(parserText, text => {
    const isValid = ({ amountMinor, label }) =>
      Number.isInteger(amountMinor) && amountMinor > 0 && label !== '';

    expect(parseText(text).money.every(isValid)).toBe(true);
  });
});

test('every entity is a non-empty part of the text', () => {
  assertProperty(parserText, text => {
    const { phones, links, places } = parseText(text);

    expect(
      [...phones, ...links, ...places].every(
        ({ raw }) => raw !== '' && text.includes(raw),
      ),
    ).toBe(true);
  });
});

test('time spans are ordered and do not overlap', () => {
  assertProperty(parserText, text => {
    const offsets = findTimeSpans(text).flatMap(({ start, end }) => [
      start,
      end,
    ]);

    expect(offsets).toEqual([...offsets].sort((left, right) => left - right));
  });
});
