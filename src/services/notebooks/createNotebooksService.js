import { z } from 'zod/v3';
import { MAX_NOTEBOOK_NAME_LENGTH } from '../../constants/limits';
import {
  CUSTOM_NOTEBOOK_HUES,
  CUSTOM_NOTEBOOK_ICONS,
  INBOX_NOTEBOOK_ID,
} from '../../constants/notebooks';
import { notebookRepository } from '../../database/repositories/notebookRepository';
import { createId } from '../../utils/createId';
import { UserFacingError } from '../../utils/errors';
import { sanitizeLine } from '../../utils/text';
import { validateText } from '../../utils/validateText';
import { requireRow } from '../notes/requireRow';
import { findNotebookByName } from './findNotebookByName';

const NAME_RULE = { label: 'A name', maxLength: MAX_NOTEBOOK_NAME_LENGTH };

const appearanceSchema = z.object({
  icon: z.enum(CUSTOM_NOTEBOOK_ICONS),
  hue: z.enum(CUSTOM_NOTEBOOK_HUES),
});

function validateNotebook(values, otherNotebooks) {
  const name = validateText(sanitizeLine(values.name), NAME_RULE);
  const duplicate = findNotebookByName(otherNotebooks, name);
  if (duplicate) {
    throw new UserFacingError(
      `You already have a notebook called “${duplicate.name}”.`,
      { code: 'duplicateName' },
    );
  }
  return { name, ...appearanceSchema.parse(values) };
}

async function requireCustomNotebook(connection, notebookId) {
  const notebook = await requireRow(connection, notebookRepository, notebookId);
  if (notebook.isSystem) {
    throw new UserFacingError(
      `${notebook.name} is built in, so it can’t be renamed or deleted.`,
    );
  }
}

/** Lists notebooks, and creates, changes and deletes the user's own. */
export function createNotebooksService({ database, clock }) {
  /**
   * Resolves with the new notebook, which comes after all others.
   *
   * @param {{name: string, icon: string, hue: string}} values
   */
  function createNotebook(values) {
    return database.runInTransaction(async transaction => {
      const notebooks = await notebookRepository.listAll(transaction);
      const notebook = {
        id: createId(),
        ...validateNotebook(values, notebooks),
        isSystem: false,
        sortOrder: notebooks.at(-1).sortOrder + 1,
        createdAt: clock.now(),
      };
      await notebookRepository.insert(transaction, notebook);
      return notebook;
    });
  }

  function updateNotebook(notebookId, values) {
    return database.runInTransaction(async transaction => {
      await requireCustomNotebook(transaction, notebookId);
      const notebooks = await notebookRepository.listAll(transaction);
      const otherNotebooks = notebooks.filter(({ id }) => id !== notebookId);
      await notebookRepository.update(
        transaction,
        notebookId,
        validateNotebook(values, otherNotebooks),
      );
    });
  }

  /** Its notes move to Inbox. */
  function deleteNotebook(notebookId) {
    return database.runInTransaction(async transaction => {
      await requireCustomNotebook(transaction, notebookId);
      await notebookRepository.moveAllNotes(transaction, {
        sourceNotebookId: notebookId,
        targetNotebookId: INBOX_NOTEBOOK_ID,
        now: clock.now(),
      });
      await notebookRepository.deleteById(transaction, notebookId);
    });
  }

  return {
    /** All notebooks in their default order, each with its `noteCount`. */
    listNotebooks: () => database.read(notebookRepository.listWithNoteCounts),
    /** One notebook with its `noteCount`, or null after its deletion. */
    getNotebook: notebookId =>
      database.read(connection =>
        notebookRepository.findWithNoteCount(connection, notebookId),
      ),
    createNotebook,
    updateNotebook,
    deleteNotebook,
  };
}
