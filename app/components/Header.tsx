import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../theme/theme';
import { IconButton, type IconButtonProps } from './Button';
import { Text } from './Text';

export function Header({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return (
    <LinearGradient colors={[colors.card, colors.page]} style={{ paddingTop: useSafeAreaInsets().top }}>
      <View className="min-h-16 flex-row items-center gap-2 border-b border-divider px-4 py-1.5">
        {children}
      </View>
    </LinearGradient>
  );
}

interface TitleBarProps {
  title: string;
  onBack?: () => void;
  action?: IconButtonProps;
}

export function TitleBar({ title, onBack, action }: TitleBarProps): ReactElement {
  const { t } = useTranslation();
  const { largeText } = useTheme();
  // Large text needs the room more than it needs to be centred.
  const spacer = largeText ? null : <View className="w-12" />;
  return (
    <>
      {onBack ? <IconButton icon="arrow-back" label={t('common.back')} onPress={onBack} /> : spacer}
      <Text
        role="heading"
        aria-level={1}
        variant={largeText ? 'body' : 'header'}
        weight="bold"
        numberOfLines={2}
        className={spacer ? 'flex-1 text-center' : 'flex-1'}
      >
        {title}
      </Text>
      {action ? <IconButton {...action} /> : spacer}
    </>
  );
}
