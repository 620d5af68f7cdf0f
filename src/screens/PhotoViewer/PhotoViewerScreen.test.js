import { fireEvent, screen } from '@testing-library/react-native';
import { renderNote } from '../../../test/helpers/openNote';
import { pressControl } from '../../../test/helpers/renderApp';

async function openPhoto(ordinal) {
  await pressControl(`Open photo ${ordinal}`);
  fireEvent(await screen.findByTestId('photo-gallery'), 'layout', {
    nativeEvent: { layout: { width: 400, height: 700 } },
  });
  return screen.findByLabelText(`Photo ${ordinal}`);
}

test('the viewer opens on the pressed photo', async () => {
  await renderNote(['Paint the hallway'], { photoCount: 3 });

  await openPhoto(2);

  expect(screen.getByText('2 of 3')).toBeOnTheScreen();
});

test('Next photo shows the following photo', async () => {
  await renderNote(['Paint the hallway'], { photoCount: 3 });
  await openPhoto(2);

  await pressControl('Next photo');

  expect(await screen.findByText('3 of 3')).toBeOnTheScreen();
});

test('deleting the last of several photos shows the one before it', async () => {
  await renderNote(['Paint the hallway'], { photoCount: 3 });
  await openPhoto(3);

  await pressControl('Delete');
  await pressControl('Delete photo');

  expect(await screen.findByText('2 of 2')).toBeOnTheScreen();
});

test('deleting the only photo returns to the note', async () => {
  await renderNote(['Paint the hallway'], { photoCount: 1 });
  await openPhoto(1);

  await pressControl('Delete');
  await pressControl('Delete photo');

  expect(await screen.findByText('What you said')).toBeOnTheScreen();
});

test('a photo whose file cannot be read says that it is missing', async () => {
  await renderNote(['Paint the hallway'], { photoCount: 1 });

  fireEvent(await openPhoto(1), 'error');

  expect(await screen.findByText('This photo is missing')).toBeOnTheScreen();
});
