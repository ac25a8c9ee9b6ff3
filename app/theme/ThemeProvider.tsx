import { vars } from 'nativewind';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { cssVariables, paletteFor } from '@shiftlark/core/theme/palette';
import type { DeviceViews } from '../device';
import { useBranding, usePreferences } from '../store/hooks';
import { LARGE_TEXT_SCALE, ThemeContext, useTheme } from './theme';

/** Gives the colour classes their values. A modal is drawn outside the app's root, so it needs its own. */
export function ColorScope({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const variables = useMemo(() => vars(cssVariables(colors)), [colors]);
  return (
    <View className="flex-1" style={variables}>
      {children}
    </View>
  );
}

export function ThemeProvider({
  views,
  children,
}: {
  views: DeviceViews;
  children: ReactNode;
}): ReactElement {
  const { useTextScale } = views;
  const textScale = useTextScale();
  const phoneScheme = useColorScheme();
  const { appearance } = usePreferences();
  const brandColor = useBranding()?.primaryColor;
  const dark = (appearance === 'system' ? phoneScheme : appearance) === 'dark';

  const theme = useMemo(
    () => ({
      colors: paletteFor(dark ? 'dark' : 'light', brandColor),
      dark,
      textScale,
      largeText: textScale > LARGE_TEXT_SCALE,
      views,
    }),
    [brandColor, dark, textScale, views],
  );

  return (
    <ThemeContext value={theme}>
      <ColorScope>{children}</ColorScope>
    </ThemeContext>
  );
}
