import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';

// These change less often than our own code, so a browser keeps them across releases.
const LIBRARY_CHUNKS = [
  {name: 'react', test: /node_modules[\\/]react(-dom|-router)?[\\/]/},
  {name: 'mantine', test: /node_modules[\\/]@mantine[\\/]/},
  {name: 'phone-numbers', test: /node_modules[\\/]libphonenumber-js[\\/]/},
];

export default defineConfig({
  base: '/dashboard/',
  plugins: [react()],
  build: {
    // The server's content security policy takes fonts as files, not as data: URLs.
    assetsInlineLimit: 0,
    sourcemap: true,
    rolldownOptions: {output: {codeSplitting: {groups: LIBRARY_CHUNKS}}},
  },
});
