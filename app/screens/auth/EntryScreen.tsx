import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineBanner } from '../../components/OfflineBanner';
import { PageBody, type PageBodyProps } from '../../components/PageBody';
import { useKeyboardOpen } from '../../hooks/use-keyboard';
import { useTheme } from '../../theme/theme';

/** The keyboard or large text needs the room that a logo would take. */
export function useCramped(): boolean {
  const { largeText } = useTheme();
  return useKeyboardOpen() || largeText;
}

/** The frame of the screens before Home. */
export function EntryScreen(body: PageBodyProps): ReactElement {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  return (
    <LinearGradient colors={[colors.entryFrom, colors.entryTo]} style={{ flex: 1, paddingTop: top }}>
      <OfflineBanner />
      <PageBody {...body} floating />
    </LinearGradient>
  );
}
