export const MAX_TITLE_LENGTH = 80;
export const MAX_FALLBACK_TITLE_LENGTH = 60;
export const MAX_SUMMARY_LENGTH = 140;
export const MAX_TYPED_TEXT_LENGTH = 4000;
export const MAX_NOTEBOOK_NAME_LENGTH = 40;
export const MAX_MONEY_LABEL_LENGTH = 40;
export const MAX_CHECKLIST_ITEM_LENGTH = 120;

export const MAX_UTTERANCES_PER_NOTE = 50;
export const MAX_PHOTOS_PER_NOTE = 10;

/** Amounts are stored in hundredths of the major unit, for every currency. */
export const MINOR_UNITS_PER_MAJOR_UNIT = 100;
export const MIN_AMOUNT_MINOR = 1;
export const MAX_AMOUNT_MINOR = 10_000_000 * MINOR_UNITS_PER_MAJOR_UNIT;

export const ORGANIZER_TIMEOUT_MS = 10_000;

/** Rows that a list loads at a time. */
export const PAGE_SIZE = 30;

/** The first attempt and three retries. */
export const MAX_ORGANIZER_ATTEMPT_COUNT = 4;
