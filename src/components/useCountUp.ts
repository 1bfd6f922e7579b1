import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const DURATION_MS = 450;
const FRAME_COUNT = 15;

/** Returns the integer that eases from 0 to `target` after mount, then follows `target` directly. */
export function useCountUp(target: number, isEnabled: boolean): number {
  const isMotionReduced = useReducedMotion();
  const [frameIndex, setFrameIndex] = useState(isEnabled && !isMotionReduced ? 1 : FRAME_COUNT);

  useEffect(() => {
    if (frameIndex === FRAME_COUNT) return;
    const timer = setTimeout(() => setFrameIndex(frameIndex + 1), DURATION_MS / FRAME_COUNT);
    return () => clearTimeout(timer);
  }, [frameIndex]);

  return Math.round(target * (1 - (1 - frameIndex / FRAME_COUNT) ** 3));
}
