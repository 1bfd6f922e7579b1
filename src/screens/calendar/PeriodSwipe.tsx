import type { PropsWithChildren, ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

interface PeriodSwipeProps extends PropsWithChildren {
  /** `periodCount` is 1 after a swipe to the left and -1 after one to the right. */
  onSwipe: (periodCount: number) => void;
  style?: StyleProp<ViewStyle>;
}

const ACTIVATION_DISTANCE = 16;
const SWIPE_DISTANCE = 56;
/** The time for which a flick's velocity counts towards `SWIPE_DISTANCE`. */
const PROJECTION_SECONDS = 0.1;
const DRAG_RATIO = 0.4;
const MAX_OFFSET = 72;

export function PeriodSwipe({ onSwipe, style, children }: PeriodSwipeProps): ReactElement {
  const offset = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - Math.min(0.8, Math.abs(offset.get()) / MAX_OFFSET),
    transform: [{ translateX: offset.get() }],
  }));

  const gesture = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(translationX * DRAG_RATIO))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = translationX + velocityX * PROJECTION_SECONDS;
      if (isCompleted && Math.abs(distance) >= SWIPE_DISTANCE) {
        const periodCount = distance < 0 ? 1 : -1;
        // The new period enters from the side towards which the user is moving.
        offset.set(periodCount * MAX_OFFSET);
        scheduleOnRN(onSwipe, periodCount);
      }
      offset.set(withTiming(0, { duration: 220 }));
    });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}
