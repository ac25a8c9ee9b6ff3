import react from '@vitejs/plugin-react';
import { fileURLToPath } from 'node:url';
import tailwindcss from 'tailwindcss';
import { defineConfig } from 'vite';

const serverUrl = process.env.SERVER_URL;

export default defineConfig({
  base: '/console/',
  plugins: [react()],
  css: { postcss: { plugins: [tailwindcss(fileURLToPath(new URL('tailwind.config.ts', import.meta.url)))] } },
  // React changes far less often than our code, so a browser keeps it across releases.
  build: {
    rolldownOptions: {
      output: {
        codeSplitting: { groups: [{ name: 'react', test: /node_modules[\\/]react(-dom|-router)?[\\/]/ }] },
      },
    },
  },
  // In production one server answers both; the proxy gives development the same single origin.
  server: { proxy: serverUrl ? { '^/(?!console|$)': { target: serverUrl, ws: true } } : undefined },
});
