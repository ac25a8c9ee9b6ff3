import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** A few short lines with a picture each, for what a worker should know before agreeing to something. */
export function Points({ points }: { points: readonly { icon: IconName; text: string }[] }): ReactElement {
  return (
    <View role="list" className="gap-3">
      {points.map(({ icon, text }) => (
        <View key={text} role="listitem" className="flex-row gap-3">
          <Icon inline name={icon} color="brandText" />
          <Text color="label" className="flex-1">
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}
