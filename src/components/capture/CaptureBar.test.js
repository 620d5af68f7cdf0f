import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  dictate,
  holdRecordButton,
  tapRecordButton,
} from '../../../test/helpers/dictate';
import { createNote } from '../../../test/helpers/notes';
import { pressControl, renderApp } from '../../../test/helpers/renderApp';
import {
  createVoiceServices,
  sayPhrase,
  staySilent,
} from '../../../test/helpers/speech';
import * as noteCardModule from '../../screens/Home/NoteCard';
import * as noteGridModule from '../../screens/Home/NoteGrid';

const renderVoiceApp = async () => renderApp(await createVoiceServices());
const countNotes = async services =>
  (await services.notes.listNotes()).items.length;

async function holdAndSay(services, text) {
  const finger = await holdRecordButton(services);
  await sayPhrase(services, text);
  return finger;
}

async function lockRecording(finger) {
  await finger.drag({ y: -80 });
  await finger.release();
}

test('a hold shows the live transcript and the timer', async () => {
  const services = await renderVoiceApp();

  await holdAndSay(services, 'Buy cat food');

  expect(await screen.findByText('Buy cat food')).toBeOnTheScreen();
  expect(screen.getByText('0:01')).toBeOnTheScreen();
});

test('waveform and transcript updates render neither the note list nor its cards', async () => {
  const services = await createVoiceServices();
  await createNote(services, ['Call the plumber']);
  const componentSpies = [
    jest.spyOn(noteGridModule, 'NoteGrid'),
    jest.spyOn(noteCardModule, 'NoteCard'),
  ];
  const countRenders = () => componentSpies.map(spy => spy.mock.calls.length);
  await renderApp(services);
  await screen.findByText('Call the plumber');
  await holdRecordButton(services);
  await screen.findByText('Listening');
  const initialCounts = countRenders();

  await sayPhrase(services, 'Buy cat food');
  await screen.findByText('Buy cat food');

  expect(initialCounts).not.toContain(0);
  expect(countRenders()).toEqual(initialCounts);
});

test('the sheet stays while the last words are decoded', async () => {
  const services = await renderVoiceApp();
  jest
    .spyOn(services.speechEngine, 'loadModel')
    .mockReturnValue(new Promise(() => {}));

  await dictate(services, 'Buy cat food');

  expect(await screen.findByText('Finishing')).toBeOnTheScreen();
});

test('a tap explains the hold', async () => {
  await tapRecordButton(await renderVoiceApp());

  expect(
    await screen.findByText('Keep holding the button while you talk.'),
  ).toBeOnTheScreen();
});

test('a silent hold shows "Didn’t catch that"', async () => {
  const services = await renderVoiceApp();
  const finger = await holdRecordButton(services);
  await staySilent(services, 2000);

  await finger.release();

  expect(await screen.findByText('Didn’t catch that.')).toBeOnTheScreen();
});

test.each([
  [95, 1],
  [96, 0],
])(
  'releasing after a slide of %d points to the left saves %d notes',
  async (distance, expectedCount) => {
    const services = await renderVoiceApp();
    const finger = await holdAndSay(services, 'Buy cat food');

    await finger.drag({ x: -distance });
    await finger.release();
    await screen.findByLabelText('Type a note');

    expect(await countNotes(services)).toBe(expectedCount);
  },
);

test.each([
  ['Save', 1],
  ['Cancel', 0],
])('after a slide up, %s leaves %d notes', async (label, expectedCount) => {
  const services = await renderVoiceApp();
  await lockRecording(await holdAndSay(services, 'Buy cat food'));
  await screen.findByText('Locked. Keep talking.');

  await pressControl(label);
  await screen.findByLabelText('Type a note');

  expect(await countNotes(services)).toBe(expectedCount);
});

test('activation by a screen reader starts a locked recording', async () => {
  await renderVoiceApp();

  fireEvent(
    screen.getByLabelText('Record a note'),
    Platform.select({
      ios: 'accessibilityTap',
      android: 'accessibilityAction',
    }),
  );

  expect(await screen.findByText('Tap to save')).toBeOnTheScreen();
});

test('the recording sheet moves the screen reader’s focus to Save', async () => {
  const services = await renderVoiceApp();
  const focus = jest.spyOn(services.screenReader, 'focus');

  await holdRecordButton(services);
  await waitFor(() => expect(focus).toHaveBeenCalled());

  expect(focus.mock.calls[0][0].props.accessibilityLabel).toBe('Save');
});

test('without the voice model, the button opens the keyboard and says why', async () => {
  await tapRecordButton(await renderApp());

  expect(await screen.findByLabelText('Note text')).toBeOnTheScreen();
  expect(
    await screen.findByText('The voice model isn’t ready yet.'),
  ).toBeOnTheScreen();
});

test('with the microphone denied, a hint opens the system settings', async () => {
  const services = await createVoiceServices();
  services.microphonePermission.setState('denied');
  await tapRecordButton(await renderApp(services));
  await pressControl('Close');

  await pressControl('Microphone is off. Turn on');

  await waitFor(() =>
    expect(services.deviceLog.listValues('openSettings')).toEqual(['app']),
  );
});

test('a failed save keeps the text on screen until Try again saves it', async () => {
  const services = await renderVoiceApp();
  services.writeFaults.fillDisk();
  await dictate(services, 'Buy cat food');
  await screen.findByText('Not saved yet');
  expect(screen.getByText('Buy cat food')).toBeOnTheScreen();

  services.writeFaults.clear();
  await pressControl('Try again');

  expect(await screen.findByText('Filed to Shopping')).toBeOnTheScreen();
});

test('leaving the screen saves a locked recording', async () => {
  const services = await renderVoiceApp();
  await lockRecording(await holdAndSay(services, 'Buy cat food'));

  services.linking.receiveUrl('saykeep://driving');

  await waitFor(async () => expect(await countNotes(services)).toBe(1));
});
