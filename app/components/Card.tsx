import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { CARD_SHADOW, type Tone } from '@shiftlark/core/theme/tokens';
import { useTheme } from '../theme/theme';
import { Touchable } from './Touchable';

interface CardProps {
  stripe?: Tone;
  /** No padding, for rows or a picture that reach the edges. */
  flush?: boolean;
  /** Makes the whole card one button, named by `label` or else by the text inside. */
  onPress?: () => unknown;
  label?: string;
  className?: string;
  children: ReactNode;
}

export function Card({ stripe, flush, onPress, label, className = '', children }: CardProps): ReactElement {
  const { colors } = useTheme();
  const style: ViewStyle = {
    boxShadow: CARD_SHADOW,
    ...(stripe && { borderLeftWidth: 4, borderLeftColor: colors[stripe] }),
  };
  const frame = `rounded-card bg-card ${flush ? 'overflow-hidden' : 'gap-3 p-4'} ${className}`;
  return onPress ? (
    <Touchable label={label ?? null} onPress={onPress} className={frame} style={style}>
      {children}
    </Touchable>
  ) : (
    <View className={frame} style={style}>
      {children}
    </View>
  );
}
