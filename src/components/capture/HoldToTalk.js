import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useServices } from '../../context/ServicesContext';
import { createActivationProps } from './createActivationProps';

export const CANCEL_DRAG_POINTS = 96;
export const LOCK_DRAG_POINTS = 80;
export const NO_DRAG = { left: 0, up: 0 };

/**
 * The hold gesture of every screen that listens. While a recording is locked, the
 * next touch ends it. An assistive technology starts and ends it by activation.
 *
 * @param {object} props Also takes the props of a `View`.
 * @param {() => Promise<void>} props.onStart Starts a recording of the speech service.
 * @param {object} [props.drag] A shared value that receives `{left, up}` in points.
 *   With it, sliding left cancels and sliding up locks.
 */
export function HoldToTalk({ onStart, drag, ...viewProps }) {
  const { speech, errors } = useServices();
  const isFocused = useIsFocused();

  // Leaving the screen, as by a tap on a notification, saves what was said.
  useEffect(() => (isFocused ? speech.stop : undefined), [isFocused, speech]);

  function toggleRecording() {
    if (speech.isIdle()) {
      drag?.set(NO_DRAG);
      errors.runInBackground(onStart, 'Voice didn’t work. Try again.');
    } else {
      speech.stop();
    }
  }

  function followDrag({ translationX, translationY }) {
    if (!drag || !speech.isHeld()) {
      return;
    }
    const left = Math.max(0, -translationX);
    const up = Math.max(0, -translationY);
    if (up >= LOCK_DRAG_POINTS) {
      drag.set(NO_DRAG);
      speech.lock();
    } else if (left >= CANCEL_DRAG_POINTS) {
      speech.cancel();
    } else {
      drag.set({ left, up });
    }
  }

  function activate() {
    toggleRecording();
    speech.lock();
  }

  // A pan begins on touch-down and is finalized on release, even if it never moves.
  const gesture = Gesture.Pan()
    .withTestId(viewProps.accessibilityLabel)
    .runOnJS(true)
    .onBegin(toggleRecording)
    .onUpdate(followDrag)
    .onFinalize(speech.release);

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        {...createActivationProps(activate)}
        {...viewProps}
      />
    </GestureDetector>
  );
}
