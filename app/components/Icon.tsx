import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorToken } from '@shiftlark/core/theme/palette';
import type { Tone } from '@shiftlark/core/theme/tokens';
import { useTheme } from '../theme/theme';

type Outlined<Glyph> = Glyph extends `${infer Name}-outline` ? Name : never;
export type IconName = Outlined<keyof typeof Ionicons.glyphMap>;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
  solid?: boolean;
  /** In a line of words, where it grows with them. */
  inline?: boolean;
}

const MOST_GROWTH = 1.5;

/** Icons always stand beside a word or inside a labelled control, so screen readers skip them. */
export function Icon({ name, size = 24, color = 'secondary', solid, inline }: IconProps): ReactElement {
  const { colors, textScale } = useTheme();
  const side = inline ? Math.round(size * Math.min(textScale, MOST_GROWTH)) : size;
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: side, height: side }}>
      <Ionicons name={solid ? name : `${name}-outline`} size={side} color={colors[color]} />
    </View>
  );
}

interface IconCircleProps {
  name: IconName;
  /** Without a tone it takes the employer's colour. */
  tone?: Tone;
  size?: 40 | 48 | 80;
}

export function IconCircle({ name, tone, size = 40 }: IconCircleProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: colors[`${tone ?? 'brand'}Tint`] }}
    >
      <Icon name={name} size={size / 2 + 2} color={tone ? `${tone}Ink` : 'brandText'} />
    </View>
  );
}

/** Ends a row or a card that opens another screen. */
export function Chevron(): ReactElement {
  return <Icon name="chevron-forward" size={20} color="muted" />;
}
