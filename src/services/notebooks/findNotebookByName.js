import { sanitizeLine } from '../../utils/text';

/** Finds the notebook called `name`, ignoring case and extra whitespace. */
export function findNotebookByName(notebooks, name) {
  const key = sanitizeLine(name).toLowerCase();
  return (
    notebooks.find(notebook => notebook.name.toLowerCase() === key) ?? null
  );
}
