import { photoRepository } from '../../database/repositories/photoRepository';
import { sumBy } from '../../utils/collections';
import { PARSED_TABLES } from '../notes/parsedRows';

/** The tables of a note's rows other than its utterances, by their key in a backup's note. */
export const CHILD_TABLES = [
  ...PARSED_TABLES,
  { key: 'photos', repository: photoRepository },
];

export const listChildRows = note =>
  CHILD_TABLES.flatMap(({ key }) => note[key]);

export const countPhotos = notes => sumBy(notes, note => note.photos.length);
