import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import type { Tone } from '@shiftlark/core/theme/tokens';
import { useTheme } from '../theme/theme';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DISC_SHADOW = '0px 4px 8px rgba(0, 0, 0, 0.25)';

export function ClockDisc({ tone, children }: { tone: Tone; children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return (
    <View className="self-center rounded-full p-3" style={{ backgroundColor: colors[`${tone}Tint`] }}>
      <View
        className="h-40 w-40 items-center justify-center gap-1 rounded-full px-5"
        style={{ backgroundColor: colors[tone], boxShadow: DISC_SHADOW }}
      >
        {children}
      </View>
    </View>
  );
}

export function ClockDiscButton({
  tone,
  icon,
  label,
  onPress,
}: Required<Action> & { tone: Tone }): ReactElement {
  const { largeText } = useTheme();
  const words = (
    <Text variant="title" weight="bold" color={largeText ? 'text' : 'onFill'} className="text-center">
      {label}
    </Text>
  );
  return (
    <Touchable label={label} onPress={onPress} className="gap-2 self-center">
      <ClockDisc tone={tone}>
        <Icon name={icon} size={56} color="onFill" />
        {!largeText && words}
      </ClockDisc>
      {largeText && words}
    </Touchable>
  );
}

/** An icon for a tone's fill that springs in, unless the phone asks for less motion. */
export function SpringingIcon({ name, size }: { name: IconName; size: number }): ReactElement {
  const scale = useSharedValue(useReducedMotion() ? 1 : 0.3);
  useEffect(() => scale.set(withSpring(1, { duration: 450, dampingRatio: 0.5 })), [scale]);
  const style = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <Animated.View style={style}>
      <Icon name={name} size={size} color="onFill" solid />
    </Animated.View>
  );
}
