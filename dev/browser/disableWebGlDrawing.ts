import type { BrowserContext } from 'playwright-core';

/**
 * Turns WebGL's draw calls into no-ops, since in software they take most of a run's CPU time. A map
 * stays blank, but still loads its tiles, places its symbols and answers feature queries.
 */
export async function disableWebGlDrawing(context: BrowserContext): Promise<void> {
  await context.addInitScript(() => {
    for (const name of ['clear', 'drawArrays', 'drawElements', 'generateMipmap'] as const)
      WebGL2RenderingContext.prototype[name] = () => {};
  });
}
