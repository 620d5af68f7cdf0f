import { parseNotebookRequest } from './parseNotebookRequest';

const NOTEBOOK_NAMES = [
  'Work',
  'Ideas',
  'Shopping',
  'Car',
  'Wedding',
  'C++ (old)',
];

test.each([
  ['add to Wedding: book the florist', 'Wedding', 'book the florist'],
  ['Okay, add to wedding, book the florist.', 'Wedding', 'book the florist.'],
  ['Put this under Work. Priya wants charts', 'Work', 'Priya wants charts'],
  ['Wedding: try the dress', 'Wedding', 'try the dress'],
  ['Try the dress, put it in Wedding', 'Wedding', 'Try the dress'],
  ['Add confetti to my wedding notebook', 'Wedding', 'confetti'],
  [
    'Idea: a tool library for our street',
    'Ideas',
    'a tool library for our street',
  ],
  ['c++ (old): read up on modules', 'C++ (old)', 'read up on modules'],
])('%j names the notebook %s', (request, notebook, text) => {
  expect(parseNotebookRequest(request, NOTEBOOK_NAMES)).toEqual({
    notebook,
    text,
  });
});

test.each([
  'Work was exhausting',
  'Add to shopping list tea',
  'Car: 40',
  'Fill the flask and put it in the car',
  'Put in the car seat',
  'Save for the wedding dress',
  'Add to Holiday: pack hats',
])('%j names no notebook', text => {
  expect(parseNotebookRequest(text, NOTEBOOK_NAMES)).toEqual({
    notebook: null,
    text,
  });
});
