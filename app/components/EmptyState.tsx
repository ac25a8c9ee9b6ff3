import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  text?: string;
  action?: Action;
  /** With no header above it, the title is the screen's heading. */
  alone?: boolean;
}

export function EmptyState({ icon, title, text, action, alone }: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-8">
      <Icon name={icon} size={48} color="outline" />
      <Text {...(alone && { role: 'heading', 'aria-level': 1 })} variant="title" className="text-center">
        {title}
      </Text>
      {text !== undefined && (
        <Text variant="caption" color="secondary" className="text-center">
          {text}
        </Text>
      )}
      {action && (
        <View className="min-w-48 max-w-full pt-3">
          <Button variant="secondary" {...action} />
        </View>
      )}
    </View>
  );
}

export function FailedState({
  onRetry,
  ...state
}: Omit<EmptyStateProps, 'action'> & { onRetry: () => unknown }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState {...state} action={{ label: t('common.tryAgain'), icon: 'refresh', onPress: onRetry }} />
  );
}
