import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** A line of a summary card: what it is, and its figure. */
export function Fact({ icon, label, value }: { icon: IconName; label: string; value: string }): ReactElement {
  const { largeText } = useTheme();
  return (
    <View accessible className="flex-row flex-wrap items-center gap-x-3">
      {!largeText && <Icon name={icon} size={20} color="muted" />}
      <Text color="secondary" className="grow">
        {label}
      </Text>
      <Text weight="semibold" className="ml-auto" tabular>
        {value}
      </Text>
    </View>
  );
}
