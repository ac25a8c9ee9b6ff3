import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type RefObject } from 'react';
import { Keyboard, Platform, type LayoutChangeEvent } from 'react-native';

/** An `onLayout` that keeps a list's lowest rows in view when the keyboard or a growing composer takes their room. */
export function useHeldBottom<Item>(
  list: RefObject<FlashListRef<Item> | null>,
): (event: LayoutChangeEvent) => void {
  const height = useRef(0);
  const scroll = useRef<{ offset: number; animated: false } | null>(null);

  // iOS shrinks the list only as the keyboard rises, and cuts short a scroll that has no room yet.
  useEffect(() => {
    if (Platform.OS !== 'ios') return undefined;
    const rising = Keyboard.addListener('keyboardWillShow', () => (scroll.current = null));
    const risen = Keyboard.addListener('keyboardDidShow', () => {
      if (scroll.current) list.current?.scrollToOffset(scroll.current);
    });
    return () => {
      rising.remove();
      risen.remove();
    };
  }, [list]);

  return ({ nativeEvent: { layout } }) => {
    const lost = height.current - layout.height;
    height.current = layout.height;
    // A screen that another has covered can be laid out with no height at all.
    if (lost <= 0 || layout.height === 0 || !list.current) return;
    scroll.current = { offset: list.current.getAbsoluteLastScrollOffset() + lost, animated: false };
    list.current.scrollToOffset(scroll.current);
  };
}
