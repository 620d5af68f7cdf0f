import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';
import { SAMPLE_NOTES } from './sampleNotes';

function getCaptureTime(now, daysAgo, time) {
  const [hours, minutes] = time.split(':').map(Number);
  return Math.min(
    now,
    set(subDays(now, daysAgo), { hours, minutes }).getTime(),
  );
}

async function captureSentences({ capture, organizing, notes, clock }, sample) {
  let noteId;
  for (const [daysAgo, time, text] of sample.sentences) {
    const capturedAt = getCaptureTime(clock.now(), daysAgo, time);
    ({ noteId } = await capture.captureNote({
      text,
      source: 'voice',
      noteId,
      capturedAt,
    }));
    await organizing.processQueue();
  }
  return notes.getNote(noteId);
}

async function applyUserChanges({ notes, checklists, photos }, note, sample) {
  const { checkedItems = [], photoCount = 0 } = sample;
  if (sample.title) {
    await notes.updateHeading(note.id, {
      title: sample.title,
      summary: sample.summary ?? '',
    });
  }
  if (sample.notebookId && sample.notebookId !== note.notebookId) {
    await notes.moveNote(note.id, sample.notebookId);
  }
  for (const item of note.checklistItems) {
    if (checkedItems.includes(item.text)) {
      await checklists.setItemChecked(item.id, true);
    }
  }
  for (let index = 0; index < photoCount; index += 1) {
    await photos.addPhotos(note.id, 'camera');
  }
}

/** Captures the sample notes through the real services, dated back from now. */
export async function loadSampleNotes(services) {
  for (const sample of SAMPLE_NOTES) {
    const note = await captureSentences(services, sample);
    await applyUserChanges(services, note, sample);
  }
}
