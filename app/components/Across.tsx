import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme/theme';

/** Tiles or buttons side by side at equal widths, and stacked when the text is large. */
export function Across({ children }: { children: ReactNode }): ReactElement {
  const { largeText } = useTheme();
  return (
    <View className={largeText ? 'gap-3' : 'flex-row gap-3'}>
      {Children.map(children, (child) => child && <View className={largeText ? '' : 'flex-1'}>{child}</View>)}
    </View>
  );
}
