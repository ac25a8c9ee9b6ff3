import { cssName, paletteFor } from './palette';

const tokenNames = Object.keys(paletteFor('light')).map(cssName);

/** The `theme` of the app's and the console's Tailwind configs. It replaces Tailwind's colours, so only tokens exist. */
export const tailwindTheme = {
  colors: {
    transparent: 'transparent',
    current: 'currentColor',
    ...Object.fromEntries(tokenNames.map((name) => [name, `rgb(var(--${name}) / <alpha-value>)`])),
  },
  extend: {
    borderRadius: { field: '8px', card: '12px', sheet: '16px' },
    boxShadow: { card: '0px 2px 3px rgba(0, 0, 0, 0.1)' },
  },
};
