import { checkReferences } from '../format/checkReferences';
import {
  FORMAT_NAME,
  FORMAT_VERSION,
  listNoteFilePaths,
  MANIFEST_PATH,
} from '../format/layout';
import { manifestSchema } from '../format/manifestSchema';
import { noteFileSchema } from '../format/noteFileSchema';
import { createDamageRefusal, createRefusal } from '../format/refusals';
import { mapWithProgress, scaleProgress } from '../progress';

const BYTE_ORDER_MARK = /^\uFEFF/;

/** Formats ['notes', 0, 'title'] as "notes[0].title". */
const formatFieldPath = keys => keys.join('.').replace(/\.(\d+)/g, '[$1]');

function describeIssue({ code, path, keys }) {
  if (code === 'unrecognized_keys') {
    return `an unknown field, ${formatFieldPath([...path, keys[0]])}`;
  }
  return path.length === 0
    ? 'the wrong contents'
    : `a missing or invalid value at ${formatFieldPath(path)}`;
}

function validateJson(schema, json, path) {
  const { success, data, error } = schema.safeParse(json);
  if (!success) {
    throw createDamageRefusal(`${path} has ${describeIssue(error.issues[0])}`);
  }
  return data;
}

/**
 * Parses and validates an extracted backup. Rejects with the cause, in the user's words.
 *
 * @param {import('./extractBackup').ExtractedBackup} extracted
 * @returns {Promise<object>} The manifest's fields, and all `notes`.
 */
export async function readBackup(fileSystem, extracted, onProgress) {
  /** The limits were checked against the declared sizes, which a zip file can understate. */
  async function requireFile(path) {
    const extractedPath = extracted.resolvePath(path);
    if (!(await fileSystem.exists(extractedPath))) {
      throw createDamageRefusal(`${path} is missing`);
    }
    if (
      (await fileSystem.getSize(extractedPath)) !==
      extracted.getDeclaredSize(path)
    ) {
      throw createDamageRefusal(`${path} has the wrong size`);
    }
  }

  async function readJson(path) {
    await requireFile(path);
    try {
      const text = await fileSystem.readFile(
        extracted.resolvePath(path),
        'utf8',
      );
      return JSON.parse(text.replace(BYTE_ORDER_MARK, ''));
    } catch (error) {
      throw createDamageRefusal(`${path} can’t be read as UTF-8 JSON`, error);
    }
  }

  async function readManifest() {
    const json = await readJson(MANIFEST_PATH);
    if (json?.format !== FORMAT_NAME) {
      throw createRefusal('notBackup');
    }
    if (json.version > FORMAT_VERSION) {
      throw createRefusal('newerVersion');
    }
    return validateJson(manifestSchema, json, MANIFEST_PATH);
  }

  const manifest = await readManifest();
  const noteFiles = await mapWithProgress(
    listNoteFilePaths(manifest.noteFileCount),
    scaleProgress(onProgress, 0, 0.8),
    async path => validateJson(noteFileSchema, await readJson(path), path),
  );
  const backup = { ...manifest, notes: noteFiles.flatMap(file => file.notes) };
  checkReferences(backup);
  await mapWithProgress(
    backup.notes.flatMap(note => note.photos),
    scaleProgress(onProgress, 0.8, 1),
    photo => requireFile(photo.filePath),
  );
  return backup;
}
