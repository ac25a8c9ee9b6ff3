import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutRectangle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { createStore, useStore } from 'zustand';
import { CARD_SHADOW } from '@shiftlark/core/theme/tokens';
import { useTheme } from '../theme/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import type { ToastMessage } from './toast';
import { Touchable } from './Touchable';

const ICONS = { good: 'checkmark-circle', info: 'information-circle', bad: 'alert-circle' } as const;
const NO_MOTION = { type: 'timing', duration: 0 } as const;
const GAP = 8;
/** What the round buttons take up on a screen with no header. */
const BUTTON_ROW = 64;

const frontHeader = createStore<{ layout: LayoutRectangle | null }>(() => ({ layout: null }));

/** The top of a screen, which toasts keep below however tall its words make it. */
export function AboveToasts({ children }: { children: ReactNode }): ReactElement {
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  useFocusEffect(
    useCallback(() => {
      if (!layout) return undefined;
      frontHeader.setState({ layout });
      // The next screen can come to the front before this one hears that it has left it.
      return () => frontHeader.setState((front) => (front.layout === layout ? { layout: null } : front));
    }, [layout]),
  );
  return <View onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}>{children}</View>;
}

function Banner({ tone, title, body }: ToastMessage): ReactElement {
  const { t } = useTranslation();
  const { colors, largeText } = useTheme();
  const { top } = useSafeAreaInsets();
  const marginTop = useStore(frontHeader, ({ layout }) => layout?.height ?? top + BUTTON_ROW);
  return (
    <View role="alert" className="mx-4 self-stretch" style={{ marginTop }}>
      <Touchable
        label={null}
        accessibilityHint={t('common.close')}
        onPress={() => Toast.hide()}
        className="gap-0.5 rounded-card px-4 py-3.5"
        style={{ backgroundColor: colors[tone], boxShadow: CARD_SHADOW }}
      >
        <View className="flex-row items-center gap-3">
          {!largeText && <Icon name={ICONS[tone]} color="onFill" />}
          <Text weight="bold" color="onFill" className="flex-1">
            {title}
          </Text>
          <Icon inline name="close" color="onFill" />
        </View>
        {body !== undefined && (
          <Text variant="caption" color="onFill" className={largeText ? '' : 'pl-9'}>
            {body}
          </Text>
        )}
      </Touchable>
    </View>
  );
}

const config: ToastConfig = {
  message: ({ props, isVisible }: ToastConfigParams<ToastMessage>) => isVisible && <Banner {...props} />,
};

export function ToastHost(): ReactElement {
  const motion = useReducedMotion() ? NO_MOTION : undefined;
  return <Toast type="message" config={config} topOffset={GAP} animationConfig={motion} />;
}
