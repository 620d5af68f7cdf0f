import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { sayPhrase } from './speech';

const RECORD_BUTTON_LABEL = /^(Record a note|Search by voice)/;

/**
 * Puts a finger on the record button of the current screen. The library's
 * `fireGestureHandler` cannot, because it always completes the gesture.
 *
 * @returns {Promise<{drag: (translation: {x?: number, y?: number}) => Promise<void>, release: () => Promise<void>}>}
 */
export async function holdRecordButton(services) {
  const button = await screen.findByLabelText(RECORD_BUTTON_LABEL);
  const { handlerTag } = getByGestureTestId(button.props.accessibilityLabel);
  let currentState = State.UNDETERMINED;

  const emitEvent = (name, event) =>
    act(async () => DeviceEventEmitter.emit(name, { handlerTag, ...event }));

  async function changeState(state) {
    await emitEvent('onGestureHandlerStateChange', {
      oldState: currentState,
      state,
    });
    currentState = state;
  }

  services.recorder.disableRealTime();
  await changeState(State.BEGAN);
  return {
    async drag({ x = 0, y = 0 }) {
      await changeState(State.ACTIVE);
      await emitEvent('onGestureHandlerEvent', {
        state: State.ACTIVE,
        translationX: x,
        translationY: y,
      });
    },
    // A pan that never moved ends as failed.
    release: () =>
      changeState(currentState === State.ACTIVE ? State.END : State.FAILED),
  };
}

export async function tapRecordButton(services) {
  const finger = await holdRecordButton(services);
  await finger.release();
}

/** Holds the record button, says `text` and releases. The voice model must be installed. */
export async function dictate(services, text) {
  const finger = await holdRecordButton(services);
  await act(() => sayPhrase(services, text));
  await finger.release();
}
