import { useState } from 'react';

export interface Selection {
  /** What is ticked and can still be chosen. */
  ids: string[];
  total: number;
  allows: (id: string) => boolean;
  has: (id: string) => boolean;
  toggle: (id: string) => void;
  setAll: (ticked: boolean) => void;
}

/** A row that a filter hides or a live update removes is no longer acted on. */
export function useSelection(selectableIds: readonly string[]): Selection {
  const [ticked, setTicked] = useState<ReadonlySet<string>>(new Set());
  const selectable = new Set(selectableIds);
  return {
    ids: selectableIds.filter((id) => ticked.has(id)),
    total: selectable.size,
    allows: (id) => selectable.has(id),
    has: (id) => ticked.has(id) && selectable.has(id),
    toggle: (id) =>
      setTicked((before) => {
        const after = new Set(before);
        if (!after.delete(id)) after.add(id);
        return after;
      }),
    setAll: (all) => setTicked(all ? selectable : new Set()),
  };
}
