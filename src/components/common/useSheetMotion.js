import { Gesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { createTiming, durationsMs } from '../../theme/motion';
import { useOverlayState } from './OverlayLayer';

/** A drag closes the sheet when it is this long, or this fast. */
const DISMISS_DRAG_POINTS = 80;
const DISMISS_POINTS_PER_SECOND = 800;

/** The sheet's slide, or its fade with Reduce Motion, and the drag down that calls `onClose`. */
export function useSheetMotion(onClose) {
  const { progress } = useOverlayState();
  const isMotionReduced = useReducedMotion();
  const dragPoints = useSharedValue(0);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(event => dragPoints.set(Math.max(0, event.translationY)))
    .onEnd(({ translationY, velocityY }) => {
      dragPoints.set(withTiming(0, createTiming(durationsMs.sheet)));
      if (
        translationY > DISMISS_DRAG_POINTS ||
        velocityY > DISMISS_POINTS_PER_SECOND
      ) {
        onClose();
      }
    });

  const motionStyle = useAnimatedStyle(() => ({
    opacity: isMotionReduced ? progress.get() : 1,
    transform: [
      { translateY: isMotionReduced ? 0 : `${(1 - progress.get()) * 100}%` },
      { translateY: dragPoints.get() },
    ],
  }));

  return { dragGesture, motionStyle };
}
