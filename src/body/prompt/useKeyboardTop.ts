import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

/** The window coordinate of the keyboard's top edge; infinite while it is closed. */
export function useKeyboardTop(): number {
  const [keyboardTop, setKeyboardTop] = useState(Infinity);
  useEffect(() => {
    // Only iOS announces the keyboard before it moves.
    const phase = Platform.OS === 'ios' ? 'Will' : 'Did';
    const subscriptions = [
      Keyboard.addListener(`keyboard${phase}Show`, ({ endCoordinates }) =>
        setKeyboardTop(endCoordinates.screenY),
      ),
      Keyboard.addListener(`keyboard${phase}Hide`, () => setKeyboardTop(Infinity)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return keyboardTop;
}
