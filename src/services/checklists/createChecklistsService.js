import { MAX_CHECKLIST_ITEM_LENGTH } from '../../constants/limits';
import { checklistItemRepository } from '../../database/repositories/checklistItemRepository';
import { sanitizeLine } from '../../utils/text';
import { validateText } from '../../utils/validateText';
import { editNote, editNoteRow } from '../notes/editNote';
import { createUserRow } from '../notes/parsedRows';
import { getChecklistItemKey } from '../notes/supersededRows';

const ITEM_RULE = { label: 'An item', maxLength: MAX_CHECKLIST_ITEM_LENGTH };

/** Applies the user's changes to a note's checklist. */
export function createChecklistsService(dependencies) {
  const editItem = (id, edit) =>
    editNoteRow(
      dependencies,
      { repository: checklistItemRepository, id },
      edit,
    );

  /** An item that the list already has replaces it, unchecked. */
  function addItem(noteId, input) {
    return editNote(dependencies, noteId, async transaction => {
      const text = validateText(sanitizeLine(input), ITEM_RULE);
      const now = dependencies.clock.now();
      await checklistItemRepository.insert(
        transaction,
        createUserRow({ noteId, now }, { text }),
      );
    });
  }

  function setItemChecked(itemId, isChecked) {
    return editItem(itemId, transaction =>
      checklistItemRepository.update(transaction, itemId, {
        isChecked,
        isUserEdited: true,
      }),
    );
  }

  /** Also deletes the item's superseded duplicates, one of which would otherwise replace it. */
  function removeItem(itemId) {
    return editItem(itemId, async (transaction, removedItem) => {
      const key = getChecklistItemKey(removedItem);
      const items = await checklistItemRepository.listByNote(
        transaction,
        removedItem.noteId,
      );
      const matchingItems = items.filter(
        item => getChecklistItemKey(item) === key,
      );
      for (const { id } of matchingItems) {
        await checklistItemRepository.deleteById(transaction, id);
      }
    });
  }

  return { addItem, setItemChecked, removeItem };
}
