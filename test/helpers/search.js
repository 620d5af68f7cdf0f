import { createTestServices } from './createTestServices';
import { createNote } from './notes';

/** With AI off, each text becomes one note, titled with its first 60 characters. */
export async function createServicesWithNotes(texts) {
  const services = await createTestServices({ settings: { aiEnabled: false } });
  for (const text of texts) {
    await createNote(services, [text]);
  }
  return services;
}

export async function createTitledNote(
  services,
  { title, summary = '', texts },
) {
  const note = await createNote(services, texts);
  await services.notes.updateHeading(note.id, { title, summary });
  return note;
}
