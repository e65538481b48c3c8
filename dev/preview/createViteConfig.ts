import react from '@vitejs/plugin-react';
import { fileURLToPath } from 'node:url';
import type { InlineConfig } from 'vite';

/** Libraries that support react-native-web ship their browser code as `.web.js`. */
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

function resolvePath(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

export function createViteConfig(serverUrl: string): InlineConfig {
  return {
    configFile: false,
    root: resolvePath('.'),
    logLevel: 'warn',
    plugins: [react()],
    define: {
      global: 'globalThis',
      __DEV__: 'false',
      'import.meta.env.SERVER_URL': JSON.stringify(serverUrl.replace(/\/+$/, '')),
    },
    resolve: {
      extensions: EXTENSIONS,
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    },
    optimizeDeps: { rolldownOptions: { resolve: { extensions: EXTENSIONS } } },
    build: {
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: { input: [resolvePath('index.html'), resolvePath('app.html')] },
    },
  };
}
