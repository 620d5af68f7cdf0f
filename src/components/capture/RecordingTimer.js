import { millisecondsInSecond, secondsInMinute } from 'date-fns/constants';
import { useSpeechState } from '../../hooks/useSpeechState';
import { AppText } from '../common/AppText';

const selectSeconds = state =>
  Math.floor(state.durationMs / millisecondsInSecond);

/** The length of the recording, as "0:05". Takes the props of `AppText`. */
export function RecordingTimer(textProps) {
  const totalSeconds = useSpeechState(selectSeconds);
  const minutes = Math.floor(totalSeconds / secondsInMinute);
  const seconds = String(totalSeconds % secondsInMinute).padStart(2, '0');
  return <AppText isTabular {...textProps}>{`${minutes}:${seconds}`}</AppText>;
}
