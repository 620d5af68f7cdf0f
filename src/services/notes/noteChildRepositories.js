import { photoRepository } from '../../database/repositories/photoRepository';
import { PARSED_TABLES } from './parsedRows';

/** Repositories of the rows that move with an utterance in a merge or split. */
export const NOTE_CHILD_REPOSITORIES = [
  ...PARSED_TABLES.map(table => table.repository),
  photoRepository,
];
