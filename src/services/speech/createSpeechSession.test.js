import { createAudioSynthesizer } from '../../../dev/fakes/createAudioSynthesizer';
import {
  createVoiceServices,
  flushPromises,
  sayPhrase,
  staySilent,
} from '../../../test/helpers/speech';

let services;
let speech;

beforeEach(async () => {
  services = await createVoiceServices();
  speech = services.speech;
});

afterEach(() => {
  speech.cancel();
  jest.useRealTimers();
});

describe('the hold', () => {
  test('release gives what was said', async () => {
    const listening = speech.listen();
    await sayPhrase(services, 'Buy cat food');

    speech.release();

    expect(await listening).toMatchObject({
      outcome: 'completed',
      text: 'Buy cat food',
    });
  });

  test('the recorder starts while the model is still loading', async () => {
    jest
      .spyOn(services.speechEngine, 'loadModel')
      .mockReturnValue(new Promise(() => {}));

    speech.listen();
    await flushPromises();

    expect(services.recorder.isRecording()).toBe(true);
  });

  test('speech that is still in the recorder on release is transcribed', async () => {
    const { recorder } = services;
    const stopRecorder = recorder.stop;
    jest.spyOn(recorder, 'stop').mockImplementation(() => {
      recorder.emitSpeech(400);
      return stopRecorder();
    });
    services.speechEngine.setPhrase('Milk');
    const listening = speech.listen();
    await staySilent(services, 600);

    speech.release();

    expect((await listening).text).toBe('Milk');
  });

  test.each([
    [499, 'tooShort'],
    [500, 'nothingHeard'],
  ])('a silent hold of %d ms ends as %s', async (holdMs, expectedOutcome) => {
    const listening = speech.listen();
    await staySilent(services, holdMs);

    speech.release();

    expect((await listening).outcome).toBe(expectedOutcome);
  });

  test('a long pause does not end it, even in hands-free use', async () => {
    speech.listen({ isHandsFree: true });
    await sayPhrase(services, 'Buy cat food');

    await staySilent(services, 15_000);

    expect(speech.isHeld()).toBe(true);
  });

  test('a locked recording continues after release and through silence', async () => {
    speech.listen();
    await sayPhrase(services, 'Buy cat food');

    speech.lock();
    speech.release();
    await staySilent(services, 10_000);

    expect(services.recorder.isRecording()).toBe(true);
  });

  test('the vibration on locking does not count as speech', async () => {
    const listening = speech.listen();
    await staySilent(services, 1000);

    speech.lock();
    services.recorder.emitSamples(
      createAudioSynthesizer({ noiseAmplitude: 8000 }).createSilence(150),
    );
    await staySilent(services, 1000);
    speech.stop();

    expect((await listening).outcome).toBe('nothingHeard');
  });

  test('the decode of a cancelled recording does not disturb the next one', async () => {
    services.speechEngine.setDelay(30);
    const cancelled = speech.listen();
    await sayPhrase(services, 'Never mind');
    speech.cancel();
    await cancelled;

    const listening = speech.listen();
    await sayPhrase(services, 'Buy cat food');
    speech.release();

    expect((await listening).text).toBe('Buy cat food');
    expect(services.deviceLog.listValues('error')).toEqual([]);
  });

  test('the screen is kept on only during a recording', async () => {
    const listening = speech.listen();
    expect(services.keepAwake.isEnabled()).toBe(true);

    speech.cancel();
    await listening;

    expect(services.keepAwake.isEnabled()).toBe(false);
  });
});

describe('an automatic stop', () => {
  test.each(['inactive', 'background'])(
    'keeps what was said when the app becomes %s',
    async state => {
      const listening = speech.listen();
      await sayPhrase(services, 'Buy cat food');

      services.appState.setState(state);

      expect(await listening).toMatchObject({
        outcome: 'interrupted',
        text: 'Buy cat food',
      });
      expect(services.recorder.isRecording()).toBe(false);
    },
  );

  test('keeps what was said when the recorder stops delivering audio', async () => {
    jest.useFakeTimers();
    const listening = speech.listen();
    await sayPhrase(services, 'Buy cat food');

    jest.advanceTimersByTime(3000);

    expect(await listening).toMatchObject({
      outcome: 'interrupted',
      text: 'Buy cat food',
    });
  });

  test('keeps what was said at 10 minutes', async () => {
    const listening = speech.listen();
    await sayPhrase(services, 'Buy cat food');

    services.recorder.emitSamples(new Int16Array(10 * 60 * 16_000));

    expect(await listening).toMatchObject({
      outcome: 'timeLimit',
      text: 'Buy cat food',
    });
  });
});

describe('a busy microphone', () => {
  test('is reported when the recorder does not start', async () => {
    services.recorder.setInput('busy');

    expect((await speech.listen()).outcome).toBe('microphoneBusy');
  });

  test('is reported when the recorder gives only zeros', async () => {
    jest.spyOn(services.recorder, 'stop').mockResolvedValue();
    const listening = speech.listen();
    await flushPromises();

    services.recorder.emitSamples(new Int16Array(16_000));
    speech.stop();

    expect((await listening).outcome).toBe('microphoneBusy');
  });
});
