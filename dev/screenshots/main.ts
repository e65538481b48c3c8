// Usage: npm run screenshots -- [SCENE...] [--variant NAME]... [--output DIRECTORY] [--scale FACTOR]
import { readdir } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { parseArgs } from 'node:util';
import { launchBrowser } from '../browser/launchBrowser';
import { servePreviewBuild } from '../preview/servePreviewBuild';
import { runScene } from './runScene';
import type { Scene } from './scene';
import { VARIANTS } from './variants';

const SCENE_DIRECTORY = new URL('scenes/', import.meta.url);

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    variant: { type: 'string', multiple: true, default: Object.keys(VARIANTS) },
    output: { type: 'string', default: 'screenshots' },
    scale: { type: 'string', default: '1' },
  },
});
const unknownVariant = options.variant.find((name) => !(name in VARIANTS));
if (unknownVariant)
  throw new RangeError(
    `--variant must be one of ${Object.keys(VARIANTS).join(', ')}, received ${unknownVariant}`,
  );
const sceneNames =
  positionals.length > 0
    ? positionals
    : (await readdir(SCENE_DIRECTORY)).map((name) => basename(name, '.ts'));

const { previewUrl, close } = await servePreviewBuild(process.env.SERVER_URL);
const browser = await launchBrowser();
try {
  for (const sceneName of sceneNames) {
    const { scene } = (await import(new URL(`${sceneName}.ts`, SCENE_DIRECTORY).href)) as {
      scene: Scene;
    };
    for (const variantName of options.variant) {
      const variant = { ...VARIANTS[variantName], deviceScaleFactor: Number(options.scale) };
      const problems = await runScene(scene, {
        browser,
        previewUrl,
        variant,
        outputDirectory: join(options.output, variantName),
      });
      console.log(
        [`${sceneName} (${variantName}): ${problems.length} problems`, ...problems].join('\n  '),
      );
      if (problems.length > 0) process.exitCode = 1;
    }
  }
} finally {
  await browser.close();
  await close();
}
