import { tailwindTheme } from '@shiftlark/core/theme/tailwind';
import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

export default {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  theme: {
    ...tailwindTheme,
    extend: {
      ...tailwindTheme.extend,
      fontFamily: {
        sans: [
          '-apple-system',
          'BlinkMacSystemFont',
          '"Segoe UI"',
          'Roboto',
          'Helvetica',
          'Arial',
          'sans-serif',
        ],
      },
      fontSize: { caption: ['13px', '20px'] },
      keyframes: {
        appear: { from: { opacity: '0' } },
        rise: { from: { transform: 'translateY(8px)' } },
        slide: { from: { transform: 'translateX(48px)' } },
      },
      animation: {
        'appear-late': 'appear 200ms 200ms backwards',
        rise: 'rise 140ms ease-out',
        slide: 'slide 160ms ease-out',
      },
    },
  },
  // A laptop's window zoomed to 200%. As a `screen`, this would switch off Tailwind's `max-*` variants.
  plugins: [plugin((api) => api.addVariant('short', '@media (max-height: 30rem)'))],
} satisfies Config;
