/**
 * Notes for the preview and screenshots. A sentence is `[daysAgo, 'HH:mm', text]`.
 * Reminders, amounts and lists come from the real parser; `title`, `summary` and
 * `notebookId` replace the organizer's where they are given. `checkedItems` and
 * `photoCount` are applied as the user's later changes.
 */
export const SAMPLE_NOTES = [
  { sentences: [[9, '09:05', 'Salary 2400']] },
  {
    notebookId: 'bills',
    title: 'Phone bill',
    sentences: [[8, '18:20', 'Paid the phone bill, $39']],
  },
  {
    notebookId: 'reading',
    sentences: [[8, '21:40', 'Read The Overstory, Ana says it is worth it']],
  },
  {
    notebookId: 'work',
    title: 'Q1 targets',
    summary: 'Fewer goals, with one owner for each.',
    sentences: [
      [7, '10:15', 'For the Q1 targets, fewer goals with one owner for each'],
    ],
  },
  {
    notebookId: 'travel',
    title: 'Train tickets',
    sentences: [[6, '08:10', 'Train tickets, $52.10']],
  },
  {
    notebookId: 'work',
    title: 'Team offsite estimate',
    summary: 'One day in town, about 14 people.',
    sentences: [
      [
        6,
        '11:00',
        'The team offsite estimate should cover a venue in town for about 14 people',
      ],
    ],
  },
  {
    notebookId: 'pets',
    title: 'Find a cat sitter',
    summary: 'Ask Sam to feed Miso during the Lisbon trip.',
    sentences: [
      [
        6,
        '19:30',
        'Find a cat sitter. Ask Sam to feed Miso during the Lisbon trip.',
      ],
    ],
  },
  {
    notebookId: 'work',
    title: 'Trim software costs',
    summary: 'Three unused licenses can go.',
    sentences: [
      [6, '14:00', 'Trim software costs'],
      [5, '09:45', 'Three unused licenses can go'],
    ],
  },
  {
    notebookId: 'bills',
    title: 'Pay the electricity bill',
    sentences: [[4, '09:30', 'Pay the electricity bill tomorrow at 6pm']],
  },
  {
    notebookId: 'shopping',
    title: 'Groceries',
    sentences: [[4, '11:50', 'Groceries, $126.40']],
  },
  {
    notebookId: 'food',
    title: 'Miso salmon for two',
    summary: 'Glaze with white miso, honey and ginger.',
    sentences: [
      [
        4,
        '17:10',
        'Miso salmon for two. The glaze is white miso with honey and ginger.',
      ],
    ],
  },
  {
    notebookId: 'journal',
    title: 'A slow walk by the river',
    summary: 'The first quiet hour in weeks.',
    sentences: [
      [
        3,
        '20:15',
        'Had a slow walk by the river, and it felt like the first quiet hour in weeks',
      ],
    ],
  },
  {
    notebookId: 'work',
    title: 'Interview questions',
    summary: 'Ask about a project that went wrong.',
    sentences: [
      [
        2,
        '10:20',
        'For the interview questions, ask about a project that went wrong',
      ],
    ],
  },
  {
    notebookId: 'expenses',
    title: 'Lunch with Priya',
    sentences: [[2, '13:30', 'Lunch with Priya, $18.50']],
  },
  {
    notebookId: 'family',
    title: 'Mom’s birthday dinner',
    sentences: [[2, '19:00', 'Mom’s birthday dinner in 5 days at 7pm']],
  },
  {
    notebookId: 'friends',
    title: 'Sam paid me back',
    sentences: [[1, '08:40', 'Sam paid me back $60']],
  },
  {
    notebookId: 'work',
    title: 'Send Q1 budget to Priya',
    summary: 'Include the revised travel line.',
    sentences: [
      [1, '09:10', 'Send the Q1 budget to Priya tomorrow at 11:30am'],
      [1, '09:40', 'Include the revised travel line'],
    ],
  },
  {
    sentences: [
      [
        1,
        '10:05',
        'Remind me to call the plumber tomorrow at 3 about the leaking tap',
      ],
    ],
  },
  {
    notebookId: 'errands',
    title: 'Pick up dry cleaning',
    sentences: [[1, '12:00', 'Pick up dry cleaning tomorrow at 5:30pm']],
  },
  {
    notebookId: 'travel',
    title: 'Book Lisbon flights',
    summary: 'A morning departure is best.',
    sentences: [[1, '21:00', 'Book the Lisbon flights in three days']],
  },
  {
    notebookId: 'ideas',
    title: 'Street tool library',
    summary: 'Share drills and ladders with the neighbors.',
    sentences: [
      [
        0,
        '07:50',
        'Idea: a tool library for our street, to share drills and ladders with the neighbors',
      ],
    ],
  },
  {
    notebookId: 'expenses',
    title: 'Taxi to the client',
    sentences: [[0, '08:45', 'Taxi to the client, 45 dollars']],
  },
  {
    notebookId: 'shopping',
    title: 'Weekend groceries',
    summary: 'Six things for Sunday brunch.',
    checkedItems: ['Eggs', 'Coffee beans'],
    sentences: [
      [
        1,
        '19:20',
        'For brunch we need oat milk, sourdough, eggs and coffee beans.',
      ],
      [0, '09:15', 'Also lemons and feta.'],
    ],
  },
  {
    notebookId: 'pets',
    title: 'Vet visit for Miso',
    summary: 'Dr. Okafor will check her watery left eye.',
    photoCount: 2,
    sentences: [
      [
        2,
        '08:12',
        'Miso’s left eye is watery. Call the vet on +1 555 0100 123.',
      ],
      [
        1,
        '13:05',
        'Paid the $40 vet deposit. Form is at oakvet.example.com/new',
      ],
      [
        0,
        '09:30',
        'Dr. Okafor can see her tomorrow at 4:30pm, at 18 Oak Street.',
      ],
    ],
  },
];
