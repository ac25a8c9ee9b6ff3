import { useSyncExternalStore } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

function subscribe(onChange: () => void): () => void {
  const shown = Keyboard.addListener('keyboardDidShow', onChange);
  const hidden = Keyboard.addListener('keyboardDidHide', onChange);
  return () => {
    shown.remove();
    hidden.remove();
  };
}

export function useKeyboardOpen(): boolean {
  return useSyncExternalStore(subscribe, () => Keyboard.isVisible());
}

/**
 * How much of the window Android's keyboard covers, and 0 elsewhere. Android sends no event when the keyboard stays up
 * from one screen to the next, and `KeyboardAvoidingView` knows only what events tell it.
 */
export function useAndroidKeyboardCover(): number {
  const { y, height } = useSafeAreaFrame();
  const top = useSyncExternalStore(subscribe, () =>
    Platform.OS === 'android' ? Keyboard.metrics()?.screenY : undefined,
  );
  return top === undefined ? 0 : Math.max(y + height - top, 0);
}
