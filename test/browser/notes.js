/** Saves `texts` as the sentences of one note, organizes it, and resolves with its id. */
export async function createNote(app, texts) {
  let noteId;
  for (const text of texts) {
    const capture = { text, source: 'voice', noteId };
    ({ noteId } = await app.callService('capture.captureNote', capture));
    await app.callService('organizing.processQueue');
  }
  return noteId;
}

/** `createNote` with an 80-character title, in a notebook with a 40-character name. */
export async function createLongTitledNote(app, texts) {
  const noteId = await createNote(app, texts);
  const notebook = await app.callService('notebooks.createNotebook', {
    name: 'Grandmother’s ninetieth birthday journey',
    icon: 'mountain',
    hue: 'teal',
  });
  await app.callService('notes.moveNote', noteId, notebook.id);
  await app.callService('notes.updateHeading', noteId, {
    title:
      'Confirm the Mediterranean accommodation and transportation with the coordinators',
    summary: 'اتصل بالفندق لتأكيد الحجز قبل نهاية الأسبوع',
  });
}
