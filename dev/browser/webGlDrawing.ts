import type { BrowserContext, Locator } from 'playwright-core';

declare global {
  interface Window {
    restoreWebGlDrawing: () => void;
  }
}

/**
 * Turns WebGL's draw calls into no-ops, since in software they take most of a run's CPU time. A map
 * stays blank, but still loads its tiles, places its symbols and answers feature queries.
 */
export async function disableWebGlDrawing(context: BrowserContext): Promise<void> {
  await context.addInitScript(() => {
    const { prototype } = WebGL2RenderingContext;
    const descriptors = Object.getOwnPropertyDescriptors(prototype);
    for (const name of ['clear', 'drawArrays', 'drawElements', 'generateMipmap'] as const)
      prototype[name] = () => {};
    // An iframe runs this script twice in one window: for its initial and for its real document.
    window.restoreWebGlDrawing ??= () => void Object.defineProperties(prototype, descriptors);
  });
}

/** Restores the draw calls in the frame of `canvas`, from the map's next repaint on. */
export function restoreWebGlDrawing(canvas: Locator): Promise<void> {
  return canvas.evaluate(() => window.restoreWebGlDrawing());
}
