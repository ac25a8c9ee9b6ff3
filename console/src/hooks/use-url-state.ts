import { useCallback } from 'react';
import { useNavigate, useSearchParams } from 'react-router';

/** Changes some of the address's parameters and keeps the others. Null or an empty text removes one. */
export function useSetUrlParams(): (
  changes: Record<string, string | null>,
  history?: 'push' | 'replace',
) => void {
  const navigate = useNavigate();
  return useCallback(
    (changes, history = 'replace') => {
      // Read from the window, so that a call made after waiting for the server does not bring back old filters.
      const params = new URLSearchParams(window.location.search);
      for (const [name, value] of Object.entries(changes)) {
        if (value) params.set(name, value);
        else params.delete(name);
      }
      void navigate(
        { search: params.toString() },
        { replace: history === 'replace', preventScrollReset: true },
      );
    },
    [navigate],
  );
}

/** Free text in the address, such as a search. */
export function useUrlText(name: string): [string, (text: string) => void] {
  const [params] = useSearchParams();
  const setParams = useSetUrlParams();
  return [params.get(name) ?? '', (text) => setParams({ [name]: text })];
}

/** One of a few choices in the address. The first is the default. */
export function useUrlChoice<const Choice extends string>(
  name: string,
  choices: readonly [Choice, ...Choice[]],
): [Choice, (choice: Choice) => void] {
  const [text, setText] = useUrlText(name);
  return [
    choices.find((choice) => choice === text) ?? choices[0],
    (choice) => setText(choice === choices[0] ? '' : choice),
  ];
}

/** The id of the record whose drawer is open, so that it can be linked to and Back closes it. */
export function useUrlDrawer(name: string): {
  id: string | null;
  open: (id: string) => void;
  close: () => void;
} {
  const [params] = useSearchParams();
  const setParams = useSetUrlParams();
  const id = params.get(name);
  return {
    id,
    open: (next) => setParams({ [name]: next }, id ? 'replace' : 'push'),
    close: () => setParams({ [name]: null }),
  };
}
