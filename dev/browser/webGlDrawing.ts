import type { BrowserContext, Locator } from 'playwright-core';

declare global {
  interface Window {
    isWebGlDrawn?: boolean;
  }
}

/**
 * Skips WebGL's draw calls, since in software they take most of a run's CPU time. A map stays
 * blank, but still loads its tiles, places its symbols and answers feature queries.
 */
export async function disableWebGlDrawing(context: BrowserContext): Promise<void> {
  await context.addInitScript(() => {
    const { prototype } = WebGL2RenderingContext;
    for (const name of ['clear', 'drawArrays', 'drawElements'] as const) {
      const value = new Proxy(Reflect.get(prototype, name), {
        apply(drawCall, gl: WebGL2RenderingContext, parameters) {
          // The 2D map draws a tile's hillshade only once, into a framebuffer. 3D is in an iframe.
          const isHillshadePass =
            window === window.top && gl.getParameter(gl.FRAMEBUFFER_BINDING) !== null;
          if (window.isWebGlDrawn || isHillshadePass) Reflect.apply(drawCall, gl, parameters);
        },
      });
      Object.defineProperty(prototype, name, { value });
    }
  });
}

/** Switches the draw calls in the frame of `element`, from the map's next repaint on. */
export function setWebGlDrawing(element: Locator, isDrawn: boolean): Promise<void> {
  return element.evaluate((_, isWebGlDrawn) => {
    window.isWebGlDrawn = isWebGlDrawn;
  }, isDrawn);
}
