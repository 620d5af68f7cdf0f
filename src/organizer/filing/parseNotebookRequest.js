import { NOTEBOOK_NAMES } from '../notebookNames';
import { removeLeadIns } from '../wording/removeRequestWording';

/** Labels that open a note, beside the notebooks' own names. */
const NOTEBOOKS_BY_LABEL = new Map([
  ['idea', NOTEBOOK_NAMES.ideas],
  ['new idea', NOTEBOOK_NAMES.ideas],
  ['quick idea', NOTEBOOK_NAMES.ideas],
  ["here's an idea", NOTEBOOK_NAMES.ideas],
  ['i have an idea', NOTEBOOK_NAMES.ideas],
  ['i had an idea', NOTEBOOK_NAMES.ideas],
  ['journal', NOTEBOOK_NAMES.journal],
  ['journal entry', NOTEBOOK_NAMES.journal],
  ['dear diary', NOTEBOOK_NAMES.journal],
]);

const VERB = '(?:add|save|put|file|note)';
const PRONOUN = '(?:this|that|it|a note)';
const INTO = '(?:to|in|into|under)';
const ARTICLE = '(?:my |the |our )?';
const PAUSE = '(?:[:,.]| [-–—])\\s+';

/** Each pattern captures the text before the name, the name, and the text after it. */
function createPatterns(names) {
  const name = `(${names.map(escapeRegExp).join('|')})`;
  const label = `(${[...NOTEBOOKS_BY_LABEL.keys()].join('|')})`;
  const opening = `^()${VERB} (?:${PRONOUN} )?${INTO}`;
  const closing = `^([^]+?)[,.]? (?:and )?${VERB} (?:${PRONOUN} ${INTO}|under)`;
  // After an article, the name needs a pause or "notebook": "put it in the car" is a task.
  return [
    `${opening} ${ARTICLE}${name}(?: notebook)?${PAUSE}([^]+)`,
    `${opening} ${ARTICLE}${name} notebook ([^]+)`,
    `^()(?:add to|file under) ${name} (?!list)([^]+)`,
    `^()${name}(?::\\s*| (?:notebook|note)${PAUSE})([^]*[a-z][^]*)`,
    `^()${label}${PAUSE}([^]+)`,
    `${closing} ${name}([.!]?)$`,
    `${closing} ${ARTICLE}${name} notebook([.!]?)$`,
    `^${VERB} ([^]+) ${INTO} ${ARTICLE}${name} notebook([.!]?)$`,
  ].map(source => new RegExp(source, 'i'));
}

function escapeRegExp(text) {
  return text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
}

/**
 * Reads a request such as "add to Wedding: book the florist". Returns the named
 * `notebook`, or null, and the `text` without the request.
 */
export function parseNotebookRequest(text, notebookNames) {
  const request = removeLeadIns(text);
  const match = createPatterns(notebookNames)
    .map(pattern => pattern.exec(request))
    .find(Boolean);
  if (!match) {
    return { notebook: null, text };
  }
  const [, textBefore, name, textAfter] = match;
  const lowercaseName = name.toLowerCase();
  const notebook =
    notebookNames.find(other => other.toLowerCase() === lowercaseName) ??
    NOTEBOOKS_BY_LABEL.get(lowercaseName);
  return { notebook, text: textBefore + textAfter };
}
