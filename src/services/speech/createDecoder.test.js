import { createAudioSynthesizer } from '../../../dev/fakes/createAudioSynthesizer';
import { installVoiceModel } from '../../../test/helpers/installVoiceModel';
import { createVoiceServices } from '../../../test/helpers/speech';
import { createDecoder } from './createDecoder';

const SAMPLES = createAudioSynthesizer().createSpeech(1000);

let services;
let decoder;

beforeEach(async () => {
  services = await createVoiceServices();
  services.speechEngine.setPhrase('Milk');
  decoder = createDecoder(services);
  await decoder.loadModel();
});

test('the model is loaded once', async () => {
  await decoder.loadModel();

  expect(services.speechEngine.loads).toHaveLength(1);
});

test('a model that was downloaded again replaces the loaded one', async () => {
  const oldPath = services.voiceModel.getModelPath();
  await installVoiceModel(services);

  await decoder.loadModel();

  expect(services.speechEngine.loads.map(load => load.filePath)).toEqual([
    oldPath,
    services.voiceModel.getModelPath(),
  ]);
});

test('a job that fails on the GPU is repeated on the CPU', async () => {
  services.speechEngine.setFault('gpu');

  expect(await decoder.decode(SAMPLES)).toBe(' Milk');
});

test('the next recording returns to the GPU', async () => {
  services.speechEngine.setFault('gpu');
  await decoder.decode(SAMPLES);

  await decoder.loadModel();

  expect(services.speechEngine.loads.map(load => load.useGpu)).toEqual([
    true,
    false,
    true,
  ]);
});
