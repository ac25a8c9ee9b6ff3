import { cssName, paletteFor } from './palette';
import { CARD_SHADOW } from './tokens';

const tokenNames = Object.keys(paletteFor('light')).map(cssName);

/** The `theme` of the app's and the console's Tailwind configs. It replaces Tailwind's colours, so only tokens exist. */
export const tailwindTheme = {
  colors: {
    transparent: 'transparent',
    current: 'currentColor',
    ...Object.fromEntries(tokenNames.map((name) => [name, `rgb(var(--${name}) / <alpha-value>)`])),
  },
  // Or `shadow-card` would also mean a shadow in the colour `card`.
  boxShadowColor: {},
  extend: {
    borderRadius: { field: '8px', card: '12px', sheet: '16px' },
    boxShadow: { card: CARD_SHADOW },
  },
};
