import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { ConfirmSheet } from '../components/ConfirmSheet';
import { useAppNavigation } from '../navigation/routes';

interface LeaveGuard {
  /** The question. Render it anywhere in the screen. */
  sheet: ReactElement;
  /** Call it once the work is saved, before leaving. */
  release: () => void;
}

/** Asks before any way of leaving the screen throws unsaved work away. */
export function useLeaveGuard(
  hasUnsaved: boolean,
  words: Record<'title' | 'text' | 'discard' | 'stay', string>,
): LeaveGuard {
  const navigation = useAppNavigation();
  const released = useRef(false);
  const [held, setHeld] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsaved, ({ data: { action } }) =>
    released.current ? navigation.dispatch(action) : setHeld(action),
  );

  function leave(): void {
    setHeld(null);
    if (held) navigation.dispatch(held);
  }

  return {
    release() {
      released.current = true;
    },
    sheet: (
      <ConfirmSheet
        open={held !== null}
        title={words.title}
        text={words.text}
        confirm={{ label: words.discard, icon: 'trash', variant: 'danger', onPress: leave }}
        cancelLabel={words.stay}
        onClose={() => setHeld(null)}
      />
    ),
  };
}
