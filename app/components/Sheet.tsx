import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Pressable, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRuntime } from '../store/hooks';
import { useTheme } from '../theme/theme';
import { ColorScope } from '../theme/ThemeProvider';
import { IconButton } from './Button';
import { Text } from './Text';

export interface SheetProps {
  open: boolean;
  title: string;
  onClose: () => void;
  /** No side padding, for rows or a calendar. */
  flush?: boolean;
  /** It opens by itself, perhaps while another sheet or the camera is up. Render it at the root, above the screens. */
  unasked?: boolean;
  children?: ReactNode;
}

function Surface(): ReactElement {
  return <View className="absolute inset-0 rounded-t-sheet bg-card" />;
}

function Grip(): ReactElement {
  return <View className="my-2 h-1 w-10 self-center rounded-full bg-outline/50" />;
}

/** A system modal keeps screen readers inside the sheet, and closes it on Android's back button. */
function Layer({ title, onClose, unasked, children }: Omit<SheetProps, 'open'>): ReactElement {
  const { platform } = useRuntime().device;
  // A keyboard that stayed up would hide the sheet.
  useEffect(() => Keyboard.dismiss(), []);
  // iOS presents one modal at a time and drops a second, whereas a plain view waits beneath the first.
  if (unasked && platform === 'ios') {
    return (
      <View role="dialog" aria-modal aria-label={title} className="absolute inset-0">
        {children}
      </View>
    );
  }
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}

export function Sheet({ open, title, onClose, flush, unasked, children }: SheetProps): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { largeText, textScale } = useTheme();
  const { height } = useWindowDimensions();
  if (!open) return null;
  return (
    <Layer title={title} onClose={onClose} unasked={unasked}>
      <GestureHandlerRootView>
        <ColorScope>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0 bg-scrim/60" />
          <BottomSheet
            // An open sheet can keep its old place when the window or the text changes size, and end up off screen.
            key={`${height} ${textScale}`}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            enablePanDownToClose
            topInset={insets.top + 16}
            backgroundComponent={Surface}
            handleComponent={Grip}
            onClose={onClose}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View className="flex-row items-center gap-3 px-4 pb-2">
                <Text
                  role="heading"
                  aria-level={1}
                  variant={largeText ? 'body' : 'header'}
                  weight="bold"
                  className="flex-1"
                >
                  {title}
                </Text>
                <IconButton icon="close" label={t('common.close')} onPress={onClose} />
              </View>
              <View className={flush ? '' : 'gap-3 px-4'} style={{ paddingBottom: insets.bottom + 16 }}>
                {children}
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </ColorScope>
      </GestureHandlerRootView>
    </Layer>
  );
}
