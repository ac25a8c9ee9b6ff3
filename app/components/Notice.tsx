import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '@shiftlark/core/theme/tokens';
import { useTheme } from '../theme/theme';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const FRAME = 'flex-row items-center gap-3 rounded-card px-4 py-3';

export interface NoticeProps {
  tone: Tone;
  icon: IconName;
  text: string;
  /** The whole strip is its target. */
  action?: Action;
}

export function Notice({ tone, icon, text, action }: NoticeProps): ReactElement {
  const { colors, largeText } = useTheme();
  const ink = `${tone}Ink` as const;
  const style = { backgroundColor: colors[`${tone}Tint`] };
  const content = (
    <>
      <Icon inline name={icon} size={22} color={ink} />
      <View className="flex-1 gap-0.5">
        <Text variant="caption" weight="medium" color={ink}>
          {text}
        </Text>
        {action && (
          <Text variant="caption" weight="bold" color={ink} className="underline">
            {action.label}
          </Text>
        )}
      </View>
      {action && !largeText && <Icon name="chevron-forward" size={18} color={ink} />}
    </>
  );
  return action ? (
    <Touchable label={null} onPress={action.onPress} className={FRAME} style={style}>
      {content}
    </Touchable>
  ) : (
    <View role="status" className={FRAME} style={style}>
      {content}
    </View>
  );
}
