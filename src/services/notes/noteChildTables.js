import { photoRepository } from '../../database/repositories/photoRepository';
import { PARSED_TABLES } from './parsedRows';

/** The tables of the rows that move with an utterance, by their key in a note's detail. */
export const NOTE_CHILD_TABLES = [
  ...PARSED_TABLES,
  { key: 'photos', repository: photoRepository },
];
