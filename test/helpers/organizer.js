import { BUILT_IN_NOTEBOOKS } from '../../src/constants/notebooks';
import { createOnDeviceOrganizer } from '../../src/organizer/createOnDeviceOrganizer';

export const CAPTURED_AT = Date.parse('2027-01-13T10:00');
export const BUILT_IN_NAMES = BUILT_IN_NOTEBOOKS.map(({ name }) => name);

const organizer = createOnDeviceOrganizer();

/** Organizes `text` at `CAPTURED_AT`, with the built-in notebooks and `userNotebooks`. */
export function organizeText(
  text,
  { userNotebooks = [], recentNotes = [], filingExamples = [] } = {},
) {
  return organizer.organize(
    text,
    [...BUILT_IN_NAMES, ...userNotebooks],
    recentNotes,
    { capturedAt: CAPTURED_AT, filingExamples },
  );
}
