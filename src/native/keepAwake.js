import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

/** One flag for the whole app: calls are not counted. */
export const keepAwake = {
  setEnabled: isEnabled =>
    isEnabled ? activateKeepAwake() : deactivateKeepAwake(),
};
