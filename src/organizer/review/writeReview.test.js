import fc from 'fast-check';
import { sumBy } from '../../utils/collections';
import { createFormatter } from '../../utils/format/createFormatter';
import { writeReview } from './writeReview';

const formatter = createFormatter({
  countryCode: 'US',
  uses24HourClock: false,
});

function createNote(title, dueTime) {
  return {
    id: title,
    title,
    summary: '',
    dueAt: dueTime ? Date.parse(dueTime) : null,
  };
}

/** Reviews the week of Monday 4 January on Wednesday the 13th. */
function writeWeekReview({
  noteCounts = { Work: 1 },
  titles = ['Team offsite'],
  overdueNotes = [],
  ...stats
}) {
  const notebooks = Object.entries(noteCounts).map(([name, noteCount]) => ({
    id: name.toLowerCase(),
    name,
    noteCount,
  }));
  return writeReview(
    {
      range: {
        period: 'week',
        start: Date.parse('2027-01-04T00:00'),
        end: Date.parse('2027-01-11T00:00'),
      },
      now: Date.parse('2027-01-13T10:00'),
      notebooks,
      noteCount: sumBy(notebooks, notebook => notebook.noteCount),
      focusNotes: titles.map(title => createNote(title)),
      overdueCount: overdueNotes.length,
      overdueNotes,
      nextDueNotes: overdueNotes,
      openTodos: [],
      moneyTotals: [],
      largestExpenses: [],
      ...stats,
    },
    { formatter },
  );
}

describe('focus', () => {
  test.each([
    [{ Work: 1 }, 'Your one note of the week went to Work: “Team offsite”.'],
    [
      { Work: 2 },
      'Both notes of the week went to Work, including “Team offsite”.',
    ],
    [
      { Work: 1200 },
      'All 1,200 notes of the week went to Work, including “Team offsite”.',
    ],
    [
      { Work: 3, Pets: 1 },
      'Work led the week with 3 of 4 notes, including “Team offsite”.',
    ],
    [
      { Work: 3, Pets: 3, Car: 1 },
      'Work and Pets led the week with 3 of 7 notes each.',
    ],
    [
      { Work: 1, Pets: 1, Car: 1 },
      'Your 3 notes were split evenly between Work, Pets and Car.',
    ],
    [
      { Work: 1, Pets: 1, Car: 1, Food: 1 },
      'Your 4 notes were spread over 4 notebooks, with none in the lead.',
    ],
  ])('describes the note counts %j', async (noteCounts, expectedText) => {
    expect((await writeWeekReview({ noteCounts })).focus).toBe(expectedText);
  });

  test.each([
    [
      ['Q1 budget review', 'Send the Q1 budget', 'Trim Q1 budget'],
      'mostly about the Q1 budget',
    ],
    [
      ['Lisbon flights', 'Hotel in Lisbon', 'Pack for Lisbon'],
      'mostly about Lisbon',
    ],
    [
      ['Send invoices', 'Late invoice', 'Invoice template'],
      'mostly about “invoices”',
    ],
    [
      ['Fix the roof', 'Roof quote', 'Roof tiles', 'Gate', 'Fence', 'Tap'],
      'several about the roof',
    ],
    [['Work shirt', 'Late at work', 'Work party'], 'including “Work shirt”'],
    [['Call Ana', 'Call Sam', 'Call Priya'], 'including “Call Ana”'],
  ])('finds the subject of %j', async (titles, expectedClause) => {
    const { focus } = await writeWeekReview({
      titles,
      noteCounts: { Work: titles.length },
    });

    expect(focus).toBe(
      `All ${titles.length} notes of the week went to Work, ${expectedClause}.`,
    );
  });
});

describe('overdue', () => {
  test.each([
    [
      'Pay the electricity bill',
      '2027-01-10T18:00',
      'the electricity bill, due on Sunday',
    ],
    ['Feed the cat', '2027-01-04T08:00', '“Feed the cat”, due on Monday'],
    [
      'Send the budget to Priya',
      '2027-01-03T09:00',
      '“Send the budget to Priya”, due on Jan 3',
    ],
    ['Dentist', '2026-12-20T09:00', '“Dentist”, due on Dec 20, 2026'],
  ])('names %j, due at %s', async (title, dueTime, expectedClause) => {
    const { overdue } = await writeWeekReview({
      overdueNotes: [createNote(title, dueTime)],
    });

    expect(overdue).toBe(`One thing slipped: ${expectedClause}.`);
  });

  test.each([
    [0, 'Nothing due that week is still open.'],
    [2, 'Two things slipped: the rent and “Call Mom”.'],
    [12, '12 reminders slipped. The oldest is the rent, due on Tuesday.'],
  ])('describes %i reminders', async (overdueCount, expectedText) => {
    const overdueNotes = [
      createNote('Pay the rent', '2027-01-05T09:00'),
      createNote('Call Mom', '2027-01-06T09:00'),
    ].slice(0, overdueCount);

    expect(
      (await writeWeekReview({ overdueCount, overdueNotes })).overdue,
    ).toBe(expectedText);
  });
});

describe('next step', () => {
  test.each([
    [
      'an overdue reminder',
      { overdueNotes: [createNote('Pay the rent', '2027-01-05T09:00')] },
      'Pay the rent before anything else.',
    ],
    [
      'a reminder that fell due after the week',
      { nextDueNotes: [createNote('Pay the rent', '2027-01-12T09:00')] },
      'Pay the rent first. It was due on Jan 12.',
    ],
    [
      'a task due soon',
      { nextDueNotes: [createNote('Call the plumber', '2027-01-14T15:00')] },
      'Call the plumber on Thursday at 3:00 PM.',
    ],
    [
      'an event due soon',
      { nextDueNotes: [createNote('Vet visit', '2027-01-20T09:00')] },
      'Get ready for “Vet visit” on Jan 20 at 9:00 AM.',
    ],
    [
      'only a to-do due much later',
      { openTodos: [createNote('Renew the passport', '2027-06-01T09:00')] },
      'Open “Team offsite” and add what comes next.',
    ],
    [
      'only unfiled notes',
      { noteCounts: { Inbox: 1 } },
      'Move “Team offsite” from Inbox to a notebook.',
    ],
  ])('with %s', async (_description, stats, expectedText) => {
    expect((await writeWeekReview(stats)).nextStep).toBe(expectedText);
  });

  test.each([
    ['buy cat food', 'Buy cat food'],
    ['Call Mom', 'Call Mom'],
    ['Pick up dry cleaning', 'Pick up dry cleaning'],
    ['Water bill', 'Take care of “Water bill”'],
    ['Renew my passport', 'Renew your passport'],
    ['Ask Sam to call me', 'Take care of “Ask Sam to call me”'],
    ['Pay the rent tomorrow', 'Take care of “Pay the rent tomorrow”'],
    ['Купить молоко', 'Take care of “Купить молоко”'],
  ])('words the to-do %j as %j', async (title, expectedInstruction) => {
    const { nextStep } = await writeWeekReview({
      openTodos: [createNote(title)],
    });

    expect(nextStep).toBe(`${expectedInstruction}, or set a reminder for it.`);
  });
});

test('any titles give four complete sentences', async () => {
  const titleLists = fc.uniqueArray(
    fc.oneof(
      fc.lorem({ maxCount: 4 }),
      fc.string({ unit: 'grapheme', minLength: 1 }),
    ),
    { minLength: 1, maxLength: 30 },
  );

  await fc.assert(
    fc.asyncProperty(titleLists, async titles => {
      const review = await writeWeekReview({
        titles,
        noteCounts: { Work: titles.length },
        overdueNotes: [createNote(titles[0], '2027-01-05T09:00')],
      });

      expect(Object.values(review)).toEqual(
        Array(4).fill(
          expect.stringMatching(/^(?!.*(undefined|NaN))[A-Z].*\.$/),
        ),
      );
    }),
    { seed: 1 },
  );
});
