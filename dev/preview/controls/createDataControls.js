import { clear } from 'idb-keyval';
import { loadSampleNotes } from '../../sampleData/loadSampleNotes';

async function resetPhone() {
  await clear();
  window.location.reload();
}

/** @returns {import('../renderPanel').Control[]} */
export function createDataControls(services) {
  return [
    { label: 'Load sample notes', apply: () => loadSampleNotes(services) },
    { label: 'Erase and reinstall', apply: resetPhone },
  ];
}
