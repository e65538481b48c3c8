// Bundles the 3D page into dist/page.json, which the app imports. Runs after `npm install`.
import { createHash } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

async function bundleFile(entryPoint) {
  const { outputFiles } = await build({
    absWorkingDir: fileURLToPath(new URL('.', import.meta.url)),
    entryPoints: [entryPoint],
    bundle: true,
    minify: true,
    target: 'es2019',
    write: false,
  });
  return outputFiles[0].text;
}

const script = await bundleFile('./terrainPage.ts');
const page = {
  script,
  scriptHash: `sha256-${createHash('sha256').update(script).digest('base64')}`,
  stylesheet: await bundleFile('maplibre-gl/dist/maplibre-gl.css'),
};

await mkdir(new URL('dist', import.meta.url), { recursive: true });
await writeFile(new URL('dist/page.json', import.meta.url), JSON.stringify(page));
