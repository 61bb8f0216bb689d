import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';
import type { Unsubscribe } from '@core/unsubscribe';

function observeKeyboard(listener: () => void): Unsubscribe {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** Always false in a browser. */
export function useIsKeyboardVisible(): boolean {
  return useSyncExternalStore(observeKeyboard, () => Keyboard.isVisible());
}
