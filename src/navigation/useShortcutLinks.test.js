import { act, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../App';
import { dictate, tapRecordButton } from '../../test/helpers/dictate';
import { renderNote } from '../../test/helpers/openNote';
import {
  fillField,
  pressControl,
  renderApp,
} from '../../test/helpers/renderApp';
import { createVoiceServices } from '../../test/helpers/speech';

const receiveUrl = (services, url) =>
  act(async () => services.linking.receiveUrl(url));

async function renderAndReceiveUrl(url) {
  const services = await createVoiceServices();
  const onUrl = jest.spyOn(services.linking, 'onUrl');
  await renderApp(services);
  // An earlier link would reach the app as its initial URL.
  await waitFor(() => expect(onUrl).toHaveBeenCalled());
  await receiveUrl(services, url);
  return services;
}

test('saykeep://record does not start the microphone', async () => {
  const services = await renderAndReceiveUrl('saykeep://record');

  await screen.findByText('Tap to talk');

  expect(services.recorder.isRecording()).toBe(false);
});

test('after saykeep://record, one tap starts a locked recording', async () => {
  const services = await renderAndReceiveUrl('saykeep://record');

  await tapRecordButton(services);

  expect(await screen.findByText('Locked. Keep talking.')).toBeOnTheScreen();
});

test('the button returns to "Hold to talk" once that note is saved', async () => {
  const services = await renderAndReceiveUrl('saykeep://record');

  await dictate(services, 'Buy cat food');

  expect(await screen.findByText('Hold to talk')).toBeOnTheScreen();
});

test('saykeep://type opens the type sheet from another screen', async () => {
  const services = await renderAndReceiveUrl('saykeep://driving');
  await screen.findByText('Hold to exit');

  await receiveUrl(services, 'saykeep://type');

  expect(await screen.findByLabelText('Note text')).toBeOnTheScreen();
});

test('the same link works a second time', async () => {
  const services = await renderAndReceiveUrl('saykeep://type');
  await pressControl('Close');

  await receiveUrl(services, 'saykeep://type');

  expect(await screen.findByLabelText('Note text')).toBeOnTheScreen();
});

describe('a link while a sheet has unsaved text', () => {
  async function editTitleAndReceiveUrl(title, url) {
    const { services } = await renderNote(['Buy cat food']);
    await pressControl('Buy cat food');
    await fillField('Title', title);
    await receiveUrl(services, url);
  }

  test('Keep editing keeps the text', async () => {
    await editTitleAndReceiveUrl('Food for Miso', 'saykeep://type');

    await pressControl('Keep editing');

    expect(await screen.findByDisplayValue('Food for Miso')).toBeOnTheScreen();
  });

  test('Discard opens the link', async () => {
    await editTitleAndReceiveUrl('Food for Miso', 'saykeep://type');

    await pressControl('Discard');

    expect(await screen.findByLabelText('Note text')).toBeOnTheScreen();
  });
});

test('the link that launched the app is opened', async () => {
  const services = await createVoiceServices({
    settings: { hasCompletedFirstRun: true },
  });
  services.linking.setInitialUrl('saykeep://driving');

  render(<App services={services} />);

  expect(await screen.findByText('Hold to exit')).toBeOnTheScreen();
});

test('a link during first run leaves that screen open', async () => {
  const services = await createVoiceServices();
  services.linking.setInitialUrl('saykeep://record');
  render(<App services={services} />);
  await screen.findByLabelText('Start talking');

  await receiveUrl(services, 'saykeep://driving');

  expect(screen.getByLabelText('Start talking')).toBeOnTheScreen();
});

test.each(['saykeep://settings', 'saykeep://type/more', 'other://type', ''])(
  'the link "%s" is ignored',
  async url => {
    await renderAndReceiveUrl(url);

    expect(screen.getByLabelText('Type a note')).toBeOnTheScreen();
  },
);
