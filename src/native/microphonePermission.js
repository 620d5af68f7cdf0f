import { Platform } from 'react-native';
import { check, PERMISSIONS, request, RESULTS } from 'react-native-permissions';

const PERMISSION =
  Platform.OS === 'ios'
    ? PERMISSIONS.IOS.MICROPHONE
    : PERMISSIONS.ANDROID.RECORD_AUDIO;

const STATUS_BY_RESULT = {
  [RESULTS.GRANTED]: 'granted',
  [RESULTS.DENIED]: 'requestable',
};

const toStatus = result => STATUS_BY_RESULT[result] ?? 'blocked';

/** Both resolve with 'granted', 'requestable' or 'blocked'. On Android only `request` reports 'blocked'. */
export const microphonePermission = {
  check: async () => toStatus(await check(PERMISSION)),
  request: async () => toStatus(await request(PERMISSION)),
};
