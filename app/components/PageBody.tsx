import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAndroidKeyboardCover, useKeyboardOpen } from '../hooks/use-keyboard';
import { useTheme } from '../theme/theme';
import { PageScroll } from './PageScroll';

export interface PageBodyProps {
  /** The one filled button, pinned above the tabs or the keyboard. */
  footer?: ReactNode;
  /** Pinned above the footer. With large text it follows the body instead. */
  secondary?: ReactNode;
  /** False when the body brings its own list, which also takes over the gutters. */
  scroll?: boolean;
  children: ReactNode;
}

interface FrameProps extends Pick<ScrollViewProps, 'refreshControl'> {
  /** Leaves out the bar behind the buttons, so that the backdrop runs to the bottom edge. */
  floating?: boolean;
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
  floating,
  children,
}: PageBodyProps & FrameProps): ReactElement {
  const homeBar = useSafeAreaInsets().bottom;
  const inTabs = useInTabs();
  const keyboardOpen = useKeyboardOpen();
  const keyboardCover = useAndroidKeyboardCover();
  const unpinned = useTheme().largeText && scroll;
  const pinnedSecondary = unpinned ? null : secondary;
  const hasButtons = Boolean(footer) || Boolean(pinnedSecondary);
  const clearance = inTabs || keyboardOpen ? 0 : homeBar;

  return (
    <KeyboardAvoidingView
      behavior={Platform.OS === 'ios' ? 'padding' : undefined}
      style={{ flex: 1, paddingBottom: keyboardCover }}
    >
      <View className="flex-1" style={{ paddingBottom: hasButtons ? 0 : clearance }}>
        {scroll ? (
          <PageScroll refreshControl={refreshControl}>
            {children}
            {unpinned && secondary}
          </PageScroll>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {hasButtons && (
          <View
            className={`gap-2 px-4 pt-2.5 ${floating ? '' : 'border-t border-divider bg-card'}`}
            style={{ paddingBottom: clearance + 10 }}
          >
            {pinnedSecondary}
            {footer}
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}
