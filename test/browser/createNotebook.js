/** A 40-character name, right-to-left text, a long title and the largest amount. */
export const LONG_CONTENT_NOTEBOOK = {
  name: 'Grandmother’s ninetieth birthday weekend',
  icon: 'heart',
  hue: 'violet',
  noteTexts: [
    'اتصل بقاعة Riverside لتأكيد الحجز قبل نهاية الأسبوع',
    'Reconfirm the Riverside accommodation and the wheelchair-accessible transportation on September 30 at 10:30',
    'Paid $10,000,000 for the Riverside hall',
  ],
};

/** Creates a notebook that holds one organized note for each of `noteTexts`. */
export async function createNotebook(app, { noteTexts, ...values }) {
  const notebook = await app.callService('notebooks.createNotebook', values);
  for (const text of noteTexts) {
    const { noteId } = await app.callService('capture.captureNote', {
      text,
      source: 'voice',
    });
    await app.callService('organizing.processQueue');
    await app.callService('notes.moveNote', noteId, notebook.id);
  }
}
