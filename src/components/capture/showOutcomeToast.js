import AudioLines from 'lucide-react-native/icons/audio-lines';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import { SPEECH_OUTCOME_MESSAGES } from '../../services/speech/speechOutcomes';
import { showToast } from '../common/Toast';

/** These outcomes are hints. The others are errors, which stay longer. */
const HINT_ICONS = {
  tooShort: Mic,
  nothingHeard: Mic,
  microphoneAllowed: Mic,
  microphoneDenied: MicOff,
  modelNotReady: AudioLines,
};

/** @param {import('../../services/speech/speechOutcomes').SpeechOutcome} outcome */
export function showOutcomeToast(outcome) {
  const message = SPEECH_OUTCOME_MESSAGES[outcome];
  if (message) {
    const icon = HINT_ICONS[outcome];
    showToast(message, { icon, isError: icon === undefined });
  }
}
