import {
  createContext,
  use,
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type RefObject,
} from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { useKeyboardOpen } from '../hooks/use-keyboard';

const MARGIN = 8;

const RevealContext = createContext<((field: View) => void) | null>(null);

/** A ref for a field, which keeps it and its error from hiding behind the keyboard or the pinned button. */
export function useKeptInView(focused: boolean, error: string | undefined): RefObject<View | null> {
  const reveal = use(RevealContext);
  const typing = useKeyboardOpen() && focused;
  const field = useRef<View>(null);
  const show = useEffectEvent(() => field.current && reveal?.(field.current));
  useEffect(() => {
    if (error) show();
  }, [error]);
  // `reveal` changes with the room that the keyboard leaves.
  useEffect(() => {
    if (typing) show();
  }, [reveal, typing]);
  return field;
}

export function PageScroll({
  refreshControl,
  children,
}: Pick<ScrollViewProps, 'refreshControl' | 'children'>): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const offset = useRef(0);
  const tops = useRef<number[]>([]);
  const [height, setHeight] = useState(Infinity);

  const reveal = useCallback(
    (field: View) => {
      if (!content.current) return;
      // Of the fields that fail together, the highest is shown.
      const together = tops.current;
      queueMicrotask(() => (tops.current = []));
      field.measureLayout(content.current, (_left, top, _width, fieldHeight) => {
        if (together.some((other) => other < top)) return;
        together.push(top);
        const y = Math.min(top, top + fieldHeight + MARGIN - height);
        if (y > offset.current) scroller.current?.scrollTo({ y });
        else if (top < offset.current) scroller.current?.scrollTo({ y: top - MARGIN });
      });
    },
    [height],
  );

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      contentContainerClassName="grow"
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <View ref={content} collapsable={false} className="grow gap-4 p-4">
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}
