import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardOpen } from '../hooks/keyboard';
import { useTheme } from '../theme/theme';

export interface PageBodyProps {
  /** The one filled button, pinned above the tabs or the keyboard. */
  footer?: ReactNode;
  /** Pinned above the footer. With large text it follows the body instead. */
  secondary?: ReactNode;
  /** False when the body brings its own list, which also takes over the gutters. */
  scroll?: boolean;
  children: ReactNode;
}

export function useInTabs(): boolean {
  return use(BottomTabBarHeightContext) !== undefined;
}

/** A body and its pinned buttons, kept clear of the keyboard and the home bar. Its parent fills the window. */
export function PageBody({
  footer,
  secondary,
  scroll = true,
  refreshControl,
  children,
}: PageBodyProps & Pick<ScrollViewProps, 'refreshControl'>): ReactElement {
  const homeBar = useSafeAreaInsets().bottom;
  const inTabs = useInTabs();
  const keyboardOpen = useKeyboardOpen();
  const unpinned = useTheme().largeText && scroll;
  const pinnedSecondary = unpinned ? null : secondary;

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <View className="flex-1" style={{ paddingBottom: inTabs || keyboardOpen ? 0 : homeBar }}>
        {scroll ? (
          <ScrollView
            tabIndex={0}
            contentContainerClassName="grow gap-4 p-4"
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
          >
            {children}
            {unpinned && secondary}
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {(Boolean(footer) || Boolean(pinnedSecondary)) && (
          <View className="gap-2 px-4 pb-3 pt-2">
            {pinnedSecondary}
            {footer}
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}
