import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { BUILT_IN_NOTEBOOKS } from '../../src/constants/notebooks';
import { removeHesitations } from '../../src/organizer/wording/removeHesitations';
import { removeRequestWording } from '../../src/organizer/wording/removeRequestWording';
import { splitWords } from '../../src/organizer/wording/words';

const ASSET_DIRECTORY = path.join(__dirname, '../../src/assets/classifier');

export const WEIGHTS_PATH = path.join(ASSET_DIRECTORY, 'weights.json');
export const WORD_VECTORS_PATH = path.join(ASSET_DIRECTORY, 'wordVectors.json');

function readLines(filePath) {
  return readFileSync(filePath, 'utf8')
    .split('\n')
    .filter(line => line.trim() !== '' && !line.startsWith('#'));
}

/**
 * Reads `data/<kind>/`, where `kind` is 'examples' or 'keywords', as a list of
 * `{words, label}`. A label is an index of `BUILT_IN_NOTEBOOKS`.
 */
export function readTrainingData(kind) {
  return BUILT_IN_NOTEBOOKS.flatMap(({ id }, label) => {
    const filePath = path.join(__dirname, 'data', kind, `${id}.txt`);
    const lines = existsSync(filePath) ? readLines(filePath) : [];
    return lines.map(line => ({
      words: splitWords(removeRequestWording(removeHesitations(line))),
      label,
    }));
  });
}
