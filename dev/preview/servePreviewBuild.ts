import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { build, mergeConfig, preview } from 'vite';
import { startFakeServer } from '../fake-server/startFakeServer';
import { createViteConfig } from './createViteConfig';

interface PreviewBuild {
  previewUrl: string;
  serverUrl: string;
  close: () => Promise<void>;
}

/** Builds the preview once and serves it, against `realServerUrl` or else a new fake server. */
export async function servePreviewBuild(realServerUrl?: string): Promise<PreviewBuild> {
  const server = realServerUrl
    ? { url: realServerUrl, close: () => Promise.resolve() }
    : await startFakeServer({ port: 0 });
  const outputDirectory = await mkdtemp(join(tmpdir(), 'forcella-preview-'));
  const config = mergeConfig(createViteConfig(server.url), {
    build: { outDir: outputDirectory, emptyOutDir: true },
    preview: { host: '127.0.0.1', port: 0 },
  });
  await build(config);
  const previewServer = await preview(config);
  const previewUrl = previewServer.resolvedUrls?.local[0];
  if (!previewUrl) throw new Error('The preview server has no local URL');

  return {
    previewUrl,
    serverUrl: server.url,
    async close() {
      await previewServer.close();
      await server.close();
      await rm(outputDirectory, { recursive: true });
    },
  };
}
