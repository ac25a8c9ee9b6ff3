import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '@shiftlark/core/theme/tokens';
import { Card } from './Card';
import { IconCircle, type IconName } from './Icon';
import { Text } from './Text';

interface TileProps {
  icon: IconName;
  tone?: Tone;
  figure: string;
  label: string;
  onPress?: () => unknown;
}

export function Tile({ icon, tone, figure, label, onPress }: TileProps): ReactElement {
  return (
    <Card onPress={onPress} label={`${label}: ${figure}`} flush className="grow gap-2 p-3">
      <View className="flex-row flex-wrap items-center gap-2">
        <IconCircle name={icon} tone={tone} size={48} />
        <Text variant="total" tabular>
          {figure}
        </Text>
      </View>
      <Text variant="caption" color="secondary" weight="medium" className="px-1">
        {label}
      </Text>
    </Card>
  );
}
