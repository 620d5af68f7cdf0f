export const INBOX_NOTEBOOK_ID = 'inbox';
export const EXPENSES_NOTEBOOK_ID = 'expenses';
export const JOURNAL_NOTEBOOK_ID = 'journal';

export const INBOX_NOTEBOOK_NAME = 'Inbox';

/**
 * The built-in notebooks in display order. An id is the lowercase name, `icon`
 * is a Lucide name, and `meaning` tells an organizer what belongs there.
 */
export const BUILT_IN_NOTEBOOKS = [
  ['Inbox', 'inbox', 'slate', 'Anything that fits no other notebook'],
  ['Work', 'briefcase', 'blue', 'Job tasks, clients, projects'],
  ['Meetings', 'presentation', 'violet', 'Meetings, their agendas and minutes'],
  ['Ideas', 'lightbulb', 'amber', 'Ideas and things to try'],
  ['Shopping', 'shopping-cart', 'pink', 'Anything to buy'],
  ['Expenses', 'wallet', 'green', 'Money paid or received'],
  ['Bills', 'receipt-text', 'orange', 'Bills and subscriptions to pay'],
  ['Finance', 'landmark', 'teal', 'Banking, tax, insurance'],
  ['Health', 'heart-pulse', 'red', 'Doctors, medicine, symptoms'],
  ['Fitness', 'dumbbell', 'teal', 'Exercise and sport'],
  ['Food', 'utensils', 'amber', 'Cooking and restaurants'],
  ['Home', 'sofa', 'blue', 'Household chores'],
  ['Repairs', 'wrench', 'slate', 'DIY and tradespeople'],
  ['Garden', 'sprout', 'green', 'Plants, lawn and yard'],
  ['Car', 'car', 'blue', 'Fuel, servicing and parking'],
  ['Pets', 'paw-print', 'orange', 'Pet care and vets'],
  ['Family', 'users', 'violet', 'Partner, parents and relatives'],
  ['Kids', 'baby', 'amber', 'Children, their school and activities'],
  ['Friends', 'handshake', 'teal', 'Plans with friends'],
  [
    'Events',
    'party-popper',
    'pink',
    'Parties, weddings, shows and other occasions',
  ],
  ['Gifts', 'gift', 'red', 'Presents and cards'],
  ['Travel', 'plane', 'teal', 'Trips, bookings and packing'],
  ['Errands', 'list-checks', 'violet', 'Things to pick up or drop off'],
  ['Calls', 'phone', 'green', 'Someone to contact, with no clearer topic'],
  ['Paperwork', 'file-text', 'slate', 'Forms, documents and renewals'],
  ['Study', 'graduation-cap', 'blue', 'Classes, homework and exams'],
  ['Reading', 'book-open', 'orange', 'Books and articles'],
  ['Watchlist', 'clapperboard', 'red', 'Films, series and videos'],
  ['Music', 'headphones', 'pink', 'Songs, albums and instruments'],
  ['Hobbies', 'palette', 'green', 'Crafts, games and pastimes'],
  ['Tech', 'laptop', 'slate', 'Computers, phones and software'],
  ['Journal', 'notebook-pen', 'violet', 'Reflections and what happened today'],
].map(([name, icon, hue, meaning]) => ({
  id: name.toLowerCase(),
  name,
  icon,
  hue,
  meaning,
}));

/** The hues and icons that the user can give a notebook. */
export const CUSTOM_NOTEBOOK_HUES = [
  'blue',
  'violet',
  'pink',
  'red',
  'orange',
  'amber',
  'green',
  'teal',
];
export const CUSTOM_NOTEBOOK_ICONS = [
  'notebook',
  'star',
  'heart',
  'tent',
  'mountain',
  'bike',
  'camera',
  'coffee',
  'gamepad-2',
  'guitar',
  'shirt',
  'scissors',
  'globe',
  'leaf',
  'flag',
  'rocket',
  'trophy',
  'key-round',
];
