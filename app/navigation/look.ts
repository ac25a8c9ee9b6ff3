import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import type { StackNavigationOptions } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '../theme/theme';

/** Screens draw their own headers, so a navigator needs only the page's colour and the phone's motion setting. */
export function useNavigatorLook(): { theme: Theme; screenOptions: StackNavigationOptions } {
  const { colors, dark } = useTheme();
  const reducedMotion = useReducedMotion();
  const base = dark ? DarkTheme : DefaultTheme;
  return {
    theme: { ...base, colors: { ...base.colors, background: colors.page } },
    screenOptions: {
      headerShown: false,
      cardStyle: { flex: 1 },
      ...(reducedMotion && { animation: 'none' }),
    },
  };
}
