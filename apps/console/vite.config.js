import path from 'node:path';
import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';

const root = path.join(import.meta.dirname, 'src');

export default defineConfig({
  root,
  base: '/console/',
  plugins: [react()],
  build: {
    outDir: '../dist',
    emptyOutDir: true,
    chunkSizeWarningLimit: 1000,
    // Fonts inlined as data: URLs would be refused by the content security policy.
    assetsInlineLimit: 0,
    rolldownOptions: {
      input: ['index.html', 'counter.html'].map((page) =>
        path.join(root, page),
      ),
    },
  },
});
