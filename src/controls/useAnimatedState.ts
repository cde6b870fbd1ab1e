import { useState } from 'react';
import { useAnimatedReaction, type DerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Mirrors a shared value into React state, with one render per change and none per frame. */
export function useAnimatedState<Value extends string | number | boolean | null>(
  source: DerivedValue<Value>,
  initialValue: Value,
): Value {
  const [value, setValue] = useState(initialValue);
  useAnimatedReaction(
    () => source.value,
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setValue, current);
    },
  );
  return value;
}
