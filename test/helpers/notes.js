/** Types `text`, waits for the organizer, and resolves with the detail of the note that holds it. */
export async function captureAndOrganize(services, text) {
  const { noteId } = await services.capture.captureNote({
    text,
    source: 'keyboard',
  });
  await services.organizing.processQueue();
  return services.notes.getNote(noteId);
}

/** Creates one note from the first of `texts`, adds the others to it, and resolves with its detail. */
export async function createNote(services, [firstText, ...otherTexts]) {
  const { id: noteId } = await captureAndOrganize(services, firstText);
  for (const text of otherTexts) {
    await services.capture.captureNote({ text, source: 'keyboard', noteId });
  }
  return services.notes.getNote(noteId);
}

/** Types `text` with AI off, into the note `noteId` if given, and switches AI on again. */
export async function captureWithAiOff({ settings, capture }, text, noteId) {
  await settings.update({ aiEnabled: false });
  const saved = await capture.captureNote({ text, source: 'keyboard', noteId });
  await settings.update({ aiEnabled: true });
  return saved;
}

/** Corrects the note's first utterance, waits for the organizer, and resolves with the note's detail. */
export async function correctFirstUtterance(services, note, text) {
  await services.notes.correctUtterance(note.utterances[0].id, text);
  await services.organizing.processQueue();
  return services.notes.getNote(note.id);
}
