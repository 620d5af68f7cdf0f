import { BUILT_IN_NOTEBOOKS } from '../constants/notebooks';

/** The name of each built-in notebook, by id. */
export const NOTEBOOK_NAMES = Object.fromEntries(
  BUILT_IN_NOTEBOOKS.map(({ id, name }) => [id, name]),
);
