import { useEffect } from 'react';

let holders = 0;

export const hasUnsavedWork = (): boolean => holders > 0;

/** Says, for as long as it is mounted, that the page holds something typed that must outlive the session. */
export function useUnsavedWork(): void {
  useEffect(() => {
    holders += 1;
    return () => {
      holders -= 1;
    };
  }, []);
}
