import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { initialsOf } from '@shiftlark/core/theme/initials';

interface AvatarProps {
  name: string;
  size?: number;
  filled?: boolean;
}

/** Initials are a picture beside the name, so they keep to their circle whatever the text size. */
export function Avatar({ name, size = 40, filled }: AvatarProps): ReactElement {
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full ${filled ? 'bg-brand-fill' : 'bg-brand-tint'}`}
      style={{ width: size, height: size }}
    >
      <Text
        allowFontScaling={false}
        className={`font-bold ${filled ? 'text-on-brand' : 'text-brand-text'}`}
        style={{ fontSize: Math.round(size * 0.38) }}
      >
        {initialsOf(name)}
      </Text>
    </View>
  );
}
