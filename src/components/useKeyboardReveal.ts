import { useCallback, useEffect } from 'react';
import { Keyboard } from 'react-native';

/**
 * Calls `reveal` once the keyboard has opened and has shrunk a scroll view. Returns that view's
 * `onLayout` handler: iOS shrinks it before `keyboardDidShow`, and Android after.
 */
export function useKeyboardReveal(reveal: () => void): () => void {
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', reveal);
    return () => subscription.remove();
  }, [reveal]);

  return useCallback(() => {
    if (Keyboard.isVisible()) {
      reveal();
    }
  }, [reveal]);
}
