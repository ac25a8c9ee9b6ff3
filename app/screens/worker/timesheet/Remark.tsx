import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorToken } from '@shiftlark/core/theme/palette';
import { Icon, type IconName } from '../../../components/Icon';
import { Text } from '../../../components/Text';

interface RemarkProps {
  icon: IconName;
  text: string;
  color?: ColorToken;
}

/** A line of explanation on a card, quieter than a notice, since a shift can have several. */
export function Remark({ icon, text, color = 'secondary' }: RemarkProps): ReactElement {
  return (
    <View className="flex-row gap-2">
      <Icon inline name={icon} size={18} color={color} />
      <Text variant="caption" color={color} className="flex-1">
        {text}
      </Text>
    </View>
  );
}
