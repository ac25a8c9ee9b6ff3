import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@shiftlark/core/theme/tokens';
import type { Moment } from '@shiftlark/core/time/types';
import { IconCircle, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useFormats } from '../../hooks/use-formats';
import { useTheme } from '../../theme/theme';

interface ItemSummaryProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  bold?: boolean;
  chip: ReactNode;
  text: string | null;
  textLines?: number;
  at: Moment;
}

/** An alert or an unsent item: what it is, its state, a few words and when. */
export function ItemSummary(props: ItemSummaryProps): ReactElement {
  const { icon, tone, title, bold, chip, text, textLines, at } = props;
  const { when } = useFormats();
  const { largeText } = useTheme();
  return (
    <View className="flex-row gap-3 p-3">
      {!largeText && <IconCircle name={icon} tone={tone} />}
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-start gap-2">
          <Text weight={bold ? 'bold' : 'medium'} className="flex-1 self-center">
            {title}
          </Text>
          {!largeText && chip}
        </View>
        {Boolean(text) && (
          <Text variant="caption" color="label" numberOfLines={textLines}>
            {text}
          </Text>
        )}
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Text variant="caption" color="muted">
            {when(at)}
          </Text>
          {largeText && chip}
        </View>
      </View>
    </View>
  );
}
