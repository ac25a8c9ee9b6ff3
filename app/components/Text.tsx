import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorToken } from '@shiftlark/core/theme/palette';
import { useTheme } from '../theme/theme';
import { typeStyle, WEIGHTS, type TextVariant } from '../theme/type';

interface TextProps extends Omit<NativeTextProps, 'style'> {
  variant?: TextVariant;
  color?: ColorToken;
  weight?: keyof typeof WEIGHTS;
  /** Digits of one width, for times and money. */
  tabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  tabular,
  ...props
}: TextProps): ReactElement {
  const { colors, textScale } = useTheme();
  const headingLevel = variant === 'header' || variant === 'total' ? 1 : 2;
  return (
    <NativeText
      allowFontScaling={false}
      aria-level={props.role === 'heading' ? headingLevel : undefined}
      style={{
        ...typeStyle(variant, textScale),
        ...(weight && { fontWeight: WEIGHTS[weight] }),
        ...(tabular && { fontVariant: ['tabular-nums'] }),
        color: colors[color],
        minWidth: 0,
        maxWidth: '100%',
      }}
      {...props}
    />
  );
}
