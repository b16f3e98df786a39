import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';

export default defineConfig({
  base: '/dashboard/',
  plugins: [react()],
  // The server's content security policy takes fonts and pictures as files, not as data: URLs.
  build: {assetsInlineLimit: 0},
});
