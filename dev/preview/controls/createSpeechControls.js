/** About what a mid-range phone takes for one decode. */
const SLOW_DECODE_MS = 1300;

/** @returns {import('../renderPanel').Control[]} */
export function createSpeechControls({
  appState,
  microphonePermission,
  recorder,
  speechEngine,
  textToSpeech,
}) {
  function changePermission(state) {
    microphonePermission.setState(state);
    appState.setState('active');
  }

  return [
    { label: 'Phrase to hear', value: '', apply: speechEngine.setPhrase },
    {
      label: 'Microphone input',
      options: ['sentence', 'continuous', 'silence', 'busy'],
      apply: recorder.setInput,
    },
    {
      label: 'Microphone permission',
      options: ['granted', 'undetermined', 'denied'],
      apply: changePermission,
    },
    {
      label: 'Slow transcription',
      value: false,
      apply: isSlow => speechEngine.setDelay(isSlow ? SLOW_DECODE_MS : 0),
    },
    {
      label: 'Transcription fails',
      value: false,
      apply: isFailing => speechEngine.setFault(isFailing ? 'decode' : null),
    },
    {
      label: 'Offline speaking voice',
      value: true,
      apply: textToSpeech.setHasOfflineVoice,
    },
  ];
}
