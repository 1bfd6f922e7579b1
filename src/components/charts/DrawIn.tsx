import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const DURATION_MS = 450;

/** Reveals `children` from left to right on mount. `withTiming` skips this under reduced motion. */
export function DrawIn({ width, children }: PropsWithChildren<{ width: number }>): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: DURATION_MS })), [progress]);
  const clipStyle = useAnimatedStyle(() => ({ width: progress.get() * width }));

  return (
    <Animated.View style={[styles.clip, clipStyle]}>
      <View style={{ width }}>{children}</View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ clip: { overflow: 'hidden' } });
