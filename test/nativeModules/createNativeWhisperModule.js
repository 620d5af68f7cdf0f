/** whisper.rn refuses to start unless these globals exist too. */
const UNUSED_BINDING_NAMES = [
  'whisperGetConstants',
  'whisperReleaseContext',
  'whisperReleaseAllContexts',
  'whisperTranscribeFile',
  'whisperAbortTranscribe',
  'whisperBench',
  'whisperInitVadContext',
  'whisperReleaseVadContext',
  'whisperReleaseAllVadContexts',
  'whisperVadDetectSpeech',
  'whisperVadDetectSpeechFile',
  'whisperToggleNativeLog',
  'parakeetInitContext',
  'parakeetReleaseContext',
  'parakeetReleaseAllContexts',
  'parakeetTranscribeFile',
  'parakeetTranscribeData',
  'parakeetAbortTranscribe',
];

/** The native half of whisper.rn. Like the real one, `install` defines its JSI functions as globals. */
export function createNativeWhisperModule() {
  const bindings = {
    whisperInitContext: jest.fn(async contextId => ({ contextId })),
    whisperTranscribeData: jest.fn(),
  };

  return {
    ...bindings,

    async install() {
      Object.assign(global, bindings);
      for (const name of UNUSED_BINDING_NAMES) {
        global[name] = jest.fn();
      }
      return true;
    },
  };
}
