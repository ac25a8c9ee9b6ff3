import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorToken } from '@shiftlark/core/theme/palette';
import { useTheme } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Look {
  frame: string;
  ink: ColorToken;
  height: number;
}

const LOOKS = {
  primary: { frame: 'border-brand-edge bg-brand-fill', ink: 'onBrand', height: 56 },
  secondary: { frame: 'border-brand-text bg-card', ink: 'brandText', height: 56 },
  quiet: { frame: 'border-transparent', ink: 'brandText', height: 48 },
  danger: { frame: 'border-bad bg-bad', ink: 'onFill', height: 56 },
  clockIn: { frame: 'border-good bg-good', ink: 'onFill', height: 64 },
  clockOut: { frame: 'border-bad bg-bad', ink: 'onFill', height: 64 },
  clockWaiting: { frame: 'border-idle bg-idle', ink: 'onFill', height: 64 },
} satisfies Record<string, Look>;

type Variant = keyof typeof LOOKS;

function disabledLook(variant: Variant): Look {
  if (variant === 'clockWaiting') return LOOKS.clockWaiting;
  if (variant === 'quiet') return { ...LOOKS.quiet, ink: 'secondary' };
  return { ...LOOKS[variant], frame: 'border-idle-tint bg-idle-tint', ink: 'idleInk' };
}

export interface Action {
  label: string;
  icon?: IconName;
  onPress: () => unknown;
}

interface ButtonProps extends Action {
  variant?: Variant;
  busy?: boolean;
  disabled?: boolean;
  /** Shown above the button while it is disabled. */
  disabledReason?: string;
}

export function Button({
  label,
  icon,
  onPress,
  variant = 'primary',
  busy = false,
  disabled = false,
  disabledReason,
}: ButtonProps): ReactElement {
  const { largeText } = useTheme();
  const { frame, ink, height } = disabled ? disabledLook(variant) : LOOKS[variant];
  return (
    <View className="gap-2 self-stretch">
      {disabled && disabledReason !== undefined && (
        <Text variant="caption" color="secondary" className="text-center">
          {disabledReason}
        </Text>
      )}
      <Touchable
        label={label}
        aria-busy={busy}
        disabled={disabled || busy}
        onPress={onPress}
        className={`flex-row items-center justify-center gap-2 rounded-card border-2 px-3 py-2 ${frame}`}
        style={{ minHeight: height }}
      >
        {busy ? <Spinner color={ink} /> : icon && !largeText && <Icon name={icon} color={ink} />}
        <Text variant="title" color={ink} className="shrink text-center">
          {label}
        </Text>
      </Touchable>
    </View>
  );
}

export interface IconButtonProps extends Required<Action> {
  busy?: boolean;
  disabled?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  busy = false,
  disabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      label={label}
      onPress={onPress}
      aria-busy={busy}
      disabled={disabled || busy}
      className="h-12 w-12 items-center justify-center rounded-full border border-divider bg-card"
    >
      {busy ? <Spinner /> : <Icon name={icon} color={disabled ? 'muted' : 'text'} />}
    </Touchable>
  );
}
