import type { Page, PageScreenshotOptions } from 'playwright-core';
import { setWebGlDrawing } from '../browser/webGlDrawing';
import type { MapElement } from '../preview/map/PreviewMapView';

/** Draws the maps for this picture only, since software WebGL is too slow for every frame. */
export async function takeScreenshot(page: Page, options: PageScreenshotOptions): Promise<Buffer> {
  await setWebGlDrawing(page.locator('body'), true);
  await page
    .getByTestId('map')
    .filter({ visible: true })
    .evaluateAll((elements: MapElement[]) => elements.forEach(({ map }) => map.redraw()));
  const image = await page.screenshot(options);
  await setWebGlDrawing(page.locator('body'), false);
  return image;
}
