import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { createFakeDocumentPicker } from '../fakes/createFakeDocumentPicker';
import { browserFileDialogs } from './browserFileDialogs';

/** Creates the fake phone on storage that IndexedDB keeps across reloads. */
export async function loadPreviewAdapters() {
  const { Database } = await initSqlJs({
    locateFile: fileName => `/sql.js/${fileName}`,
  });
  const storage = {
    database: new Database(await get('database')),
    items: (await get('items')) ?? new Map(),
    files: (await get('files')) ?? new Map(),
    onChange: part =>
      set(
        part,
        part === 'database' ? adapters.sqlite.exportFile() : storage[part],
      ),
  };
  const adapters = createFakeAdapters({ storage });
  // The app asks for this permission only once, and a reload creates a new notifier.
  const isReload = storage.items.size > 0;
  if (isReload) {
    adapters.notifier.setAllowed(true);
  }
  return {
    ...adapters,
    documentPicker: createFakeDocumentPicker(adapters, browserFileDialogs),
    logger: { logError: error => console.error(error) },
  };
}
