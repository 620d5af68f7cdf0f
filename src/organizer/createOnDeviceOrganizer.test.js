import fc from 'fast-check';
import { MAX_SUMMARY_LENGTH, MAX_TITLE_LENGTH } from '../constants/limits';
import { sanitizeText } from '../utils/text';
import { createOnDeviceOrganizer } from './createOnDeviceOrganizer';
import {
  BUILT_IN_NAMES,
  CAPTURED_AT,
  organizeText,
} from '../../test/helpers/organizer';

const PROPERTY_OPTIONS = { seed: 20270113, numRuns: 500 };

const FRAGMENTS =
  `um|remind me to|buy|call|add|to the list|the|and|but|not|about|if|tea|
  is|Idea:|Work:|tomorrow|at 3|45|$|555-0123|example.com|constructor|__proto__|,|.|:|-|"|(|\n|😀|\uD83D|שלום|。`.split(
    '|',
  );

const arbitraryText = fc.oneof(
  fc.string({ unit: 'binary', size: 'medium' }),
  fc.string({ unit: fc.nat(0xffff).map(code => String.fromCharCode(code)) }),
  fc.stringMatching(/^\d{1,200}$/),
  ...['small', 'medium'].map(size =>
    fc
      .array(fc.constantFrom(...FRAGMENTS), { size })
      .map(fragments => fragments.join(' ')),
  ),
);

test('organize returns a complete result for a dictated request', async () => {
  const result = await organizeText(
    'um, remind me to call the plumber tomorrow at 3 about the leaking tap',
  );

  expect(result).toEqual({
    notebook: 'Repairs',
    title: 'Call the plumber',
    summary: 'About the leaking tap.',
    mergeIntoNoteId: null,
    reminderAt: null,
    money: [],
    places: [],
  });
});

test('organize falls back to Inbox when the predicted notebook is not offered', async () => {
  const result = await createOnDeviceOrganizer().organize(
    'buy oat biscuits',
    ['Inbox', 'Work'],
    [],
    { capturedAt: CAPTURED_AT },
  );

  expect(result.notebook).toBe('Inbox');
});

test('any non-blank text gets a title and a summary within their limits', async () => {
  await fc.assert(
    fc.asyncProperty(arbitraryText, async text => {
      const { title, summary } = await organizeText(text);

      expect(title === '').toBe(sanitizeText(text) === '');
      expect(title.length).toBeLessThanOrEqual(MAX_TITLE_LENGTH);
      expect(summary.length).toBeLessThanOrEqual(MAX_SUMMARY_LENGTH);
    }),
    PROPERTY_OPTIONS,
  );
});

test('any text, title, notebook name and example give an offered notebook', async () => {
  await fc.assert(
    fc.asyncProperty(
      arbitraryText,
      arbitraryText,
      arbitraryText,
      async (text, title, name) => {
        const { notebook } = await organizeText(text, {
          userNotebooks: [name],
          recentNotes: [
            { id: 'other', title, summary: name },
            { id: 'same', title: text },
          ],
          filingExamples: [{ text: title, notebook: name }],
        });

        expect([...BUILT_IN_NAMES, name]).toContain(notebook);
      },
    ),
    PROPERTY_OPTIONS,
  );
});
