import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { CARD_SHADOW } from '@shiftlark/core/theme/tokens';
import { useTheme } from '../theme/theme';
import { Icon } from './Icon';
import { Text } from './Text';

const ICONS = { good: 'checkmark-circle', info: 'information-circle', bad: 'alert-circle' } as const;

/** So that a toast never covers the back button. */
const BELOW_HEADER = 72;

interface Message {
  tone: keyof typeof ICONS;
  title: string;
  body?: string;
}

/** A toast goes away by itself, so it must never be the only record of something. */
export function showToast(message: Message): void {
  Toast.show({ type: 'message', props: message });
  AccessibilityInfo.announceForAccessibility(message.title);
}

function Banner({ tone, title, body }: Message): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      role="alert"
      className="mx-4 flex-row items-center gap-3 self-stretch rounded-card px-4 py-3.5"
      style={{ backgroundColor: colors[tone], boxShadow: CARD_SHADOW, pointerEvents: 'none' }}
    >
      <Icon name={ICONS[tone]} color="onFill" />
      <View className="flex-1">
        <Text weight="bold" color="onFill">
          {title}
        </Text>
        {body !== undefined && (
          <Text variant="caption" color="onFill">
            {body}
          </Text>
        )}
      </View>
    </View>
  );
}

const config: ToastConfig = {
  message: ({ props, isVisible }: ToastConfigParams<Message>) => isVisible && <Banner {...props} />,
};

export function ToastHost(): ReactElement {
  return <Toast type="message" config={config} topOffset={useSafeAreaInsets().top + BELOW_HEADER} />;
}
