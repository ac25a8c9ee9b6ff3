import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../hooks/use-announcement';
import { Icon } from './Icon';
import { Text } from './Text';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert" className="max-w-full flex-row items-center gap-1.5">
      <Icon inline name="alert-circle" size={18} color="badInk" />
      <Text variant="caption" weight="medium" color="badInk" className="shrink">
        {message}
      </Text>
    </View>
  );
}
