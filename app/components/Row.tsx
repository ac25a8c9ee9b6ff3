import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@shiftlark/core/theme/tokens';
import { useTheme } from '../theme/theme';
import { Card } from './Card';
import { Chevron, IconCircle, type IconName } from './Icon';
import { Mark, type MarkProps } from './Mark';
import { Text } from './Text';
import { Touchable } from './Touchable';

const FRAME = 'flex-row items-center gap-3 px-4 py-3';
const HEIGHT = { minHeight: 56 };

interface RowProps {
  title: string;
  subtitle?: string;
  /** Cuts the subtitle short, for a preview of a longer text. */
  subtitleLines?: number;
  icon?: IconName;
  tone?: Tone;
  /** In place of the icon. */
  leading?: ReactNode;
  /** A chip or a figure. It moves under the words when the text is large. */
  end?: ReactNode;
  /** Makes the row a tick box, a switch or a radio button. */
  control?: MarkProps;
  bold?: boolean;
  disabled?: boolean;
  onPress?: () => unknown;
}

export function Row(props: RowProps): ReactElement {
  const { title, subtitle, subtitleLines, icon, tone, leading, end, control, bold, disabled, onPress } =
    props;
  const { largeText } = useTheme();
  const content = (
    <>
      {!largeText && (icon ? <IconCircle name={icon} tone={tone} /> : leading)}
      <View className="flex-1">
        <Text weight={bold ? 'bold' : 'medium'}>{title}</Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="secondary" numberOfLines={subtitleLines}>
            {subtitle}
          </Text>
        )}
        {largeText && Boolean(end) && <View className="items-start pt-2">{end}</View>}
      </View>
      {!largeText && Boolean(end) && <View className="max-w-[50%]">{end}</View>}
      {control && <Mark {...control} />}
      {onPress && !control && !end && <Chevron />}
    </>
  );
  if (!onPress) {
    return (
      <View accessible className={FRAME} style={HEIGHT}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      label={null}
      role={control?.role ?? 'button'}
      aria-checked={control?.checked}
      disabled={disabled}
      onPress={onPress}
      className={FRAME}
      style={HEIGHT}
    >
      {content}
    </Touchable>
  );
}

/** Rows on one card, with a line between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card flush>
      <View className="-mt-px">
        {Children.map(children, (row) => row && <View className="border-t border-divider">{row}</View>)}
      </View>
    </Card>
  );
}
