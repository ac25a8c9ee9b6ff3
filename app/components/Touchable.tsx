import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type ViewStyle } from 'react-native';
import { hideFailureToast } from './toast';

interface TouchableProps extends Omit<PressableProps, 'aria-label' | 'children' | 'onPress' | 'style'> {
  /** What a screen reader says. Null has it read the text inside. */
  label: string | null;
  onPress: () => unknown;
  style?: ViewStyle;
  children: ReactNode;
}

/** The base of every control: a name, a role, a 48 dp target, and a visible answer to a press. */
export function Touchable({ label, onPress, className = '', ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label ?? undefined}
      className={`min-h-12 min-w-12 active:opacity-70 ${className}`}
      onPress={() => {
        hideFailureToast();
        onPress();
      }}
      {...props}
    />
  );
}
