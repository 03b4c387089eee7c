import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '../../theme/layout';

const ACTIVATION_DISTANCE = 10;
const MIN_SWIPE_DISTANCE = 80;
const MIN_SWIPE_VELOCITY = 800;

/** Returns a pan gesture that calls `onSwipeDown`, and a style that moves a view with the pointer. */
export function useSwipeDown(onSwipeDown: () => void, testId: string) {
  const offset = useSharedValue(0);
  const swipeStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const swipeGesture = Gesture.Pan()
    .withTestId(testId)
    .runOnJS(true)
    .activeOffsetY(ACTIVATION_DISTANCE)
    .onUpdate(event => offset.set(Math.max(event.translationY, 0)))
    .onEnd((event, isCompleted) => {
      offset.set(withTiming(0, { duration: MOTION_DURATION_MS }));
      const isSwipe = event.translationY > MIN_SWIPE_DISTANCE || event.velocityY > MIN_SWIPE_VELOCITY;
      if (isCompleted && isSwipe) onSwipeDown();
    });
  return { swipeGesture, swipeStyle };
}
