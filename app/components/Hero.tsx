import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme/theme';
import { Text } from './Text';

interface HeroProps {
  picture: ReactNode;
  title: string;
  text?: string;
}

/** The top of a screen that says one thing: a picture, a heading and a line. */
export function Hero({ picture, title, text }: HeroProps): ReactElement {
  const { largeText } = useTheme();
  return (
    <View className="items-center gap-1.5 px-2">
      <View className="pb-2">{picture}</View>
      <Text role="heading" variant={largeText ? 'header' : 'total'} className="text-center">
        {title}
      </Text>
      {text !== undefined && (
        <Text color="secondary" className="text-center">
          {text}
        </Text>
      )}
    </View>
  );
}
