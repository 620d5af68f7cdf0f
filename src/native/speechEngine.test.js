import { initWhisper } from 'whisper.rn/index';
import { speechEngine } from './speechEngine';

jest.mock('whisper.rn/index', () => ({ initWhisper: jest.fn() }));

function loadModel(context) {
  initWhisper.mockResolvedValue(context);
  return speechEngine.loadModel('/models/base.bin', { useGpu: true });
}

test('loadModel does not look for Core ML files', async () => {
  await loadModel({});

  expect(initWhisper).toHaveBeenCalledWith({
    filePath: '/models/base.bin',
    useGpu: true,
    useCoreMLIos: false,
  });
});

test('transcribe passes the 16-bit samples as an ArrayBuffer and resolves with the text', async () => {
  const samples = Int16Array.of(1, -1);
  const transcribeData = jest.fn(() => ({
    promise: Promise.resolve({ result: ' Milk.' }),
  }));
  const model = await loadModel({ transcribeData });

  expect(await model.transcribe(samples)).toBe(' Milk.');
  expect(transcribeData.mock.calls[0][0]).toBe(samples.buffer);
});

test('the synchronous error for a second job becomes a rejection', async () => {
  const model = await loadModel({
    transcribeData() {
      throw new Error('Context is already transcribing');
    },
  });

  await expect(model.transcribe(Int16Array.of(1))).rejects.toThrow(
    'already transcribing',
  );
});
