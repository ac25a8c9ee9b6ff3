import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface SectionProps {
  title: string;
  /** A count or a total, at the end of the heading. */
  detail?: string;
  children?: ReactNode;
}

export function Section({ title, detail, children }: SectionProps): ReactElement {
  return (
    <View className="gap-2 pt-2">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text role="heading" variant="title">
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color="secondary" weight="medium" tabular>
            {detail}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}
