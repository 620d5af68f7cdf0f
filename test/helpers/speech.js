import { setImmediate } from 'timers/promises';
import { createTestServices } from './createTestServices';
import { installVoiceModel } from './installVoiceModel';

const PHRASE_MS = 1000;
const PAUSE_MS = 400;

/** Resolves once the fakes, which need no timer, have finished their pending work. */
export const flushPromises = () => setImmediate();

/** `createTestServices` with the voice model installed and the microphone allowed. Audio comes only from the test. */
export async function createVoiceServices(options) {
  const services = await createTestServices(options);
  await installVoiceModel(services);
  await services.speech.microphoneAccess.refreshStatus();
  services.recorder.disableRealTime();
  return services;
}

/** Gives the running recording `durationMs` of room noise. */
export async function staySilent(services, durationMs) {
  await flushPromises();
  services.clock.advanceTime(durationMs);
  services.recorder.emitSilence(durationMs);
  await flushPromises();
}

/** Says `text` into the running recording, followed by a short pause. */
export async function sayPhrase(services, text) {
  await flushPromises();
  services.speechEngine.setPhrase(text);
  services.clock.advanceTime(PHRASE_MS);
  services.recorder.emitSpeech(PHRASE_MS);
  await staySilent(services, PAUSE_MS);
}
