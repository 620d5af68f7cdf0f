import { reminderRepository } from '../../database/repositories/reminderRepository';
import {
  isOpenReminder,
  isUnfinishedReminder,
} from '../../utils/reminderState';
import { getReminderKey } from '../notes/supersededRows';

const areDuplicates = (first, second) =>
  getReminderKey(first) === getReminderKey(second);

async function listDuplicates(transaction, reminder) {
  const reminders = await reminderRepository.listByNote(
    transaction,
    reminder.noteId,
  );
  return reminders.filter(
    other => other.id !== reminder.id && areDuplicates(other, reminder),
  );
}

/**
 * Takes the key of `reminder` from rows that have since been moved, completed or
 * removed. They would otherwise hide it, or be hidden by it.
 */
async function claimKey(transaction, reminder) {
  const duplicates = await listDuplicates(transaction, reminder);
  const openDuplicate = duplicates.find(isOpenReminder);
  for (const duplicate of duplicates) {
    if (openDuplicate) {
      await reminderRepository.update(transaction, duplicate.id, {
        originalDueAt: openDuplicate.dueAt,
      });
    } else if (!isUnfinishedReminder(duplicate)) {
      await reminderRepository.deleteById(transaction, duplicate.id);
    }
  }
}

/** Inserts a hand-added reminder without superseding one at another time. */
export async function insertReminder(transaction, reminder) {
  await claimKey(transaction, reminder);
  await reminderRepository.insert(transaction, reminder);
}

/** A hand-added reminder is known by its current time, unless it was snoozed onto another open one. */
async function getOriginalDueAt(transaction, reminder, dueAt) {
  if (reminder.utteranceId !== null) {
    return reminder.originalDueAt;
  }
  const duplicates = await listDuplicates(transaction, {
    ...reminder,
    originalDueAt: dueAt,
  });
  const isTaken = duplicates.some(
    other => isOpenReminder(other) && other.dueAt === dueAt,
  );
  return isTaken ? reminder.originalDueAt : dueAt;
}

/**
 * Stores a new `dueAt`, `state` and optionally `repeatRule`. When that changes the
 * reminder's key, its hidden duplicates change with it, or they would reappear.
 */
export async function moveReminder(transaction, reminder, schedule) {
  const changes = {
    ...schedule,
    originalDueAt: await getOriginalDueAt(
      transaction,
      reminder,
      schedule.dueAt,
    ),
    isDoneWithNote: false,
  };
  const movedReminder = { ...reminder, ...changes };
  const rows = [reminder];
  if (!areDuplicates(reminder, movedReminder)) {
    const duplicates = await listDuplicates(transaction, reminder);
    rows.push(...duplicates.filter(isUnfinishedReminder));
    await claimKey(transaction, movedReminder);
  }
  for (const { id } of rows) {
    await reminderRepository.update(transaction, id, changes);
  }
}
