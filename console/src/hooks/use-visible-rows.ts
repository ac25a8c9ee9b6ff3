import { useWindowVirtualizer } from '@tanstack/react-virtual';
import { useCallback, useState, type RefCallback } from 'react';

/** Up to here every row is drawn, so that the browser's own Find and Print see them all. */
const DRAW_ALL_UP_TO = 120;
const DRAWN_BEYOND_VIEW_PX = 450;

interface VisibleRows {
  /** For the element that holds the rows. */
  attachBody: RefCallback<HTMLElement>;
  /** For each row, together with `data-index`. */
  measureRow: RefCallback<HTMLElement> | undefined;
  from: number;
  to: number;
  spaceAbovePx: number;
  spaceBelowPx: number;
}

/** Which rows of a long list that scrolls with the page are worth drawing. */
export function useVisibleRows(
  count: number,
  rowHeightPx: number,
  drawAllUpTo = DRAW_ALL_UP_TO,
): VisibleRows {
  const [topPx, setTopPx] = useState(0);
  const attachBody = useCallback((body: HTMLElement | null) => {
    if (!body) return;
    const observer = new ResizeObserver(() =>
      setTopPx(Math.round(body.getBoundingClientRect().top + window.scrollY)),
    );
    observer.observe(document.body);
    return () => observer.disconnect();
  }, []);
  const enabled = count > drawAllUpTo;
  const virtualizer = useWindowVirtualizer({
    count,
    enabled,
    estimateSize: () => rowHeightPx,
    overscan: Math.round(DRAWN_BEYOND_VIEW_PX / rowHeightPx),
    scrollMargin: topPx,
  });
  if (!enabled)
    return { attachBody, measureRow: undefined, from: 0, to: count, spaceAbovePx: 0, spaceBelowPx: 0 };

  const items = virtualizer.getVirtualItems();
  const [first, last] = [items[0], items.at(-1)];
  return {
    attachBody,
    measureRow: virtualizer.measureElement,
    from: first?.index ?? 0,
    to: last ? last.index + 1 : 0,
    spaceAbovePx: first ? first.start - topPx : 0,
    spaceBelowPx: virtualizer.getTotalSize() - (last ? last.end - topPx : 0),
  };
}
