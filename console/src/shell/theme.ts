import { cssVariables, paletteFor } from '@shiftlark/core/theme/palette';
import type { Appearance, Scheme } from '@shiftlark/core/theme/tokens';
import { useLayoutEffect, useSyncExternalStore } from 'react';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

export const useAppearance = create<{ appearance: Appearance }>()(
  persist((): { appearance: Appearance } => ({ appearance: 'system' }), {
    name: 'shiftlark-console-appearance',
  }),
);

const prefersDark = window.matchMedia('(prefers-color-scheme: dark)');

function watchSystemScheme(onChange: () => void): () => void {
  prefersDark.addEventListener('change', onChange);
  return () => prefersDark.removeEventListener('change', onChange);
}

export function useScheme(): Scheme {
  const { appearance } = useAppearance();
  const systemScheme = useSyncExternalStore<Scheme>(watchSystemScheme, () =>
    prefersDark.matches ? 'dark' : 'light',
  );
  return appearance === 'system' ? systemScheme : appearance;
}

/** Sets the colour tokens of the whole page. */
export function useTheme(brandColor: string | undefined): void {
  const scheme = useScheme();
  useLayoutEffect(() => {
    const { style } = document.documentElement;
    style.colorScheme = scheme;
    for (const [name, value] of Object.entries(cssVariables(paletteFor(scheme, brandColor))))
      style.setProperty(name, value);
    // Or whatever fades on hover would reach its new colour after the page around it.
    for (const animation of document.getAnimations())
      if (animation instanceof CSSTransition) animation.finish();
  }, [scheme, brandColor]);
}
