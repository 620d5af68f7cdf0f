import { sumBy } from '../../utils/collections';
import { NOTE_CHILD_TABLES } from '../notes/noteChildTables';

/** All rows of a backup's note other than its utterances. */
export const listChildRows = note =>
  NOTE_CHILD_TABLES.flatMap(({ key }) => note[key]);

export const countPhotos = notes => sumBy(notes, note => note.photos.length);
