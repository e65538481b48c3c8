import type { Scene } from '../scene';

export const scene: Scene = {
  async runScene({ phone, t, captureScreenshot }) {
    await phone.tap(t('map.layers.title'));
    await phone.tap(t('legend.title'));
    await captureScreenshot('legend-hiking');
    await phone.tap(t('legend.maps.mtb'));
    await captureScreenshot('legend-mtb');
    for (const section of ['ways', 'points', 'ground'] as const) {
      const heading = phone.page.getByRole('heading', {
        name: t(`legend.sections.${section}`),
        exact: true,
      });
      await heading.evaluate((element) => element.scrollIntoView());
      await captureScreenshot(`legend-${section}`);
    }
  },
};
