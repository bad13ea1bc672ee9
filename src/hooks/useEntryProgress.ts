import { useEffect } from 'react';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

/** Animates from 0 to 1 after the first render. With Reduce Motion, Reanimated jumps to 1. */
export function useEntryProgress(): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: 600, easing: Easing.out(Easing.cubic) }));
  }, [progress]);
  return progress;
}
