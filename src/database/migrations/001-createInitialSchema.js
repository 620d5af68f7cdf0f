import { BUILT_IN_NOTEBOOKS } from '../../constants/notebooks';

/**
 * Columns of a row that an utterance can produce. `utteranceId` is null when the
 * user added the row; `sourceIndex` is its index in the parser's result, and null
 * when the user or an organizer added it.
 */
const DERIVED_ROW_COLUMNS = `
  id TEXT PRIMARY KEY NOT NULL,
  noteId TEXT NOT NULL REFERENCES notes (id) ON DELETE CASCADE,
  utteranceId TEXT REFERENCES utterances (id) ON DELETE CASCADE,
  sourceIndex INTEGER,
  isUserEdited INTEGER NOT NULL,
  createdAt INTEGER NOT NULL`;

const STATEMENTS = [
  `CREATE TABLE notebooks (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL UNIQUE COLLATE NOCASE,
    icon TEXT NOT NULL,
    hue TEXT NOT NULL,
    isSystem INTEGER NOT NULL,
    sortOrder INTEGER NOT NULL,
    createdAt INTEGER NOT NULL
  )`,

  `CREATE TABLE notes (
    id TEXT PRIMARY KEY NOT NULL,
    notebookId TEXT NOT NULL REFERENCES notebooks (id),
    title TEXT NOT NULL,
    summary TEXT NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('note', 'todo', 'money', 'log')),
    isDone INTEGER NOT NULL,
    aiStatus TEXT NOT NULL CHECK (aiStatus IN ('pending', 'done', 'skipped', 'failed')),
    aiAttemptCount INTEGER NOT NULL,
    aiFailureCode TEXT,
    isUserEdited INTEGER NOT NULL,
    isTextEdited INTEGER NOT NULL,
    movedAt INTEGER,
    lastCapturedAt INTEGER NOT NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  )`,
  'CREATE INDEX notesByRecency ON notes (lastCapturedAt, id)',
  'CREATE INDEX notesByNotebook ON notes (notebookId, lastCapturedAt, id)',
  'CREATE INDEX notesByAiStatus ON notes (aiStatus, createdAt, id)',
  'CREATE INDEX notesByMoveTime ON notes (movedAt) WHERE movedAt IS NOT NULL',

  `CREATE TABLE utterances (
    id TEXT PRIMARY KEY NOT NULL,
    noteId TEXT NOT NULL REFERENCES notes (id) ON DELETE CASCADE,
    source TEXT NOT NULL CHECK (source IN ('voice', 'keyboard')),
    capturedAt INTEGER NOT NULL,
    mergedFromNoteId TEXT,
    isLocalOnly INTEGER NOT NULL,
    isTask INTEGER NOT NULL,
    isListAddition INTEGER NOT NULL,
    outOfRangeAmount TEXT,
    suggestedNotebookId TEXT REFERENCES notebooks (id) ON DELETE SET NULL,
    suggestedTitle TEXT,
    suggestedSummary TEXT,
    text TEXT NOT NULL
  )`,
  'CREATE INDEX utterancesByNote ON utterances (noteId, capturedAt, id)',
  'CREATE INDEX utterancesByTime ON utterances (capturedAt)',
  `CREATE INDEX utterancesByMergeSource ON utterances (mergedFromNoteId)
    WHERE mergedFromNoteId IS NOT NULL`,

  `CREATE TABLE entities (${DERIVED_ROW_COLUMNS},
    type TEXT NOT NULL CHECK (type IN ('phone', 'place', 'link', 'datetime')),
    raw TEXT NOT NULL,
    value TEXT NOT NULL,
    isPast INTEGER NOT NULL
  )`,
  'CREATE INDEX entitiesByNote ON entities (noteId)',
  'CREATE INDEX entitiesByUtterance ON entities (utteranceId)',

  `CREATE TABLE reminders (${DERIVED_ROW_COLUMNS},
    dueAt INTEGER NOT NULL,
    originalDueAt INTEGER NOT NULL,
    repeatRule TEXT,
    state TEXT NOT NULL CHECK (state IN ('scheduled', 'fired', 'done', 'snoozed', 'cancelled')),
    isReschedule INTEGER NOT NULL,
    statedFields TEXT,
    isSuperseded INTEGER NOT NULL,
    isDoneWithNote INTEGER NOT NULL
  )`,
  'CREATE INDEX remindersByNote ON reminders (noteId, dueAt)',
  'CREATE INDEX remindersByUtterance ON reminders (utteranceId)',
  'CREATE INDEX repeatingReminders ON reminders (state) WHERE repeatRule IS NOT NULL',
  `CREATE INDEX openRemindersByDueTime ON reminders (dueAt, id)
    WHERE state IN ('scheduled', 'fired', 'snoozed')`,

  `CREATE TABLE moneyEntries (${DERIVED_ROW_COLUMNS},
    amountMinor INTEGER NOT NULL CHECK (amountMinor > 0),
    sign INTEGER NOT NULL CHECK (sign IN (1, -1)),
    currency TEXT NOT NULL,
    label TEXT NOT NULL,
    at INTEGER NOT NULL
  )`,
  'CREATE INDEX moneyEntriesByNote ON moneyEntries (noteId)',
  'CREATE INDEX moneyEntriesByUtterance ON moneyEntries (utteranceId)',
  'CREATE INDEX moneyEntriesByTime ON moneyEntries (at, id)',
  'CREATE INDEX moneyEntriesForTotals ON moneyEntries (currency, sign, amountMinor)',

  `CREATE TABLE checklistItems (${DERIVED_ROW_COLUMNS},
    text TEXT NOT NULL,
    isChecked INTEGER NOT NULL,
    isSuperseded INTEGER NOT NULL
  )`,
  'CREATE INDEX checklistItemsByNote ON checklistItems (noteId)',
  'CREATE INDEX checklistItemsByUtterance ON checklistItems (utteranceId)',

  `CREATE TABLE photos (
    id TEXT PRIMARY KEY NOT NULL,
    noteId TEXT NOT NULL REFERENCES notes (id) ON DELETE CASCADE,
    utteranceId TEXT REFERENCES utterances (id) ON DELETE SET NULL,
    filePath TEXT NOT NULL UNIQUE,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    addedAt INTEGER NOT NULL
  )`,
  'CREATE INDEX photosByNote ON photos (noteId, addedAt, id)',
  'CREATE INDEX photosByUtterance ON photos (utteranceId)',

  `CREATE TABLE reviews (
    id TEXT PRIMARY KEY NOT NULL,
    period TEXT NOT NULL CHECK (period IN ('week', 'month')),
    startDate TEXT NOT NULL,
    endDate TEXT NOT NULL,
    dailyCounts TEXT NOT NULL,
    focus TEXT NOT NULL,
    overdue TEXT NOT NULL,
    spending TEXT NOT NULL,
    nextStep TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    UNIQUE (period, startDate)
  )`,

  `CREATE TABLE noteTerms (
    term TEXT NOT NULL,
    noteId TEXT NOT NULL REFERENCES notes (id) ON DELETE CASCADE,
    weight INTEGER NOT NULL,
    PRIMARY KEY (term, noteId)
  ) WITHOUT ROWID`,
  'CREATE INDEX noteTermsByNote ON noteTerms (noteId)',

  // No foreign key: a draft must survive the automatic merge of its note.
  `CREATE TABLE drafts (
    id TEXT PRIMARY KEY NOT NULL,
    noteId TEXT,
    source TEXT NOT NULL CHECK (source IN ('voice', 'keyboard')),
    text TEXT NOT NULL,
    isLocalOnly INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  )`,
];

export async function createInitialSchema(transaction) {
  for (const statement of STATEMENTS) {
    await transaction.execute(statement);
  }
  for (const [
    sortOrder,
    { id, name, icon, hue },
  ] of BUILT_IN_NOTEBOOKS.entries()) {
    await transaction.execute(
      `INSERT INTO notebooks (id, name, icon, hue, isSystem, sortOrder, createdAt)
       VALUES (?, ?, ?, ?, 1, ?, 0)`,
      [id, name, icon, hue, sortOrder],
    );
  }
}
