import { screen, userEvent } from '@testing-library/react-native';
import { createTestServices } from './createTestServices';
import { createNote } from './notes';
import { renderApp } from './renderApp';

/** Presses the card with this title, and waits for the note's screen. */
export async function openNote(title) {
  await userEvent.press((await screen.findAllByText(title)).at(-1));
  await screen.findByText('What you said');
}

/** Creates a note from `texts` with `photoCount` photos, and renders the app on its screen. */
export async function renderNote(
  texts,
  { services: existingServices, photoCount = 0 } = {},
) {
  const services = existingServices ?? (await createTestServices());
  const note = await createNote(services, texts);
  for (let index = 0; index < photoCount; index += 1) {
    await services.photos.addPhotos(note.id, 'library');
  }
  await renderApp(services);
  await openNote(note.title);
  return { services, note };
}
