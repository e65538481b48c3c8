import type { Scene, SceneContext } from '../scene';
import { serveSuggestedTour } from '../serveSuggestedTour';

async function captureMap({ phone, t, captureScreenshot }: SceneContext): Promise<void> {
  await phone.tap(t('tours.list.showMap'));
  await captureScreenshot('tours-map');
  const outline = await phone.page.evaluate(
    () => window.forcella.stores.tours.search.getState().tours[0].outline,
  );
  await phone.map.tapAt(outline[Math.floor(outline.length / 2)]);
  await captureScreenshot('tours-map-selection');
  await phone.tap(t('tours.list.showList'));
}

async function captureFilters({ phone, t, captureScreenshot }: SceneContext): Promise<void> {
  await phone.tap(t('tours.filters.nearMe'));
  await phone.getControl(t('tours.filters.remove', { label: t('tours.filters.nearMe') })).waitFor();
  await phone.tap(t('tours.filters.title'));
  await phone.tap(t('common.activity.mountainBiking'));
  await captureScreenshot('tours-filters');
  await phone.tap(t('tours.difficulty.hard'));
  await phone.page.getByRole('slider').nth(2).click();
  await phone.getControl(t('tours.filters.nearMe')).scrollIntoViewIfNeeded();
  await captureScreenshot('tours-filters-end');
  await phone.tap(t('tours.filters.apply'));
  await waitForList({ phone, t, captureScreenshot });
  await captureScreenshot('tours-filtered');
  await phone.fillField(t('tours.search'), 'Matterhorn');
  await phone.waitForText(t('tours.list.noMatch'));
  await captureScreenshot('tours-no-match');
  await phone.tap(t('tours.filters.resetAll'));
}

async function captureDetail({ phone, t, captureScreenshot }: SceneContext): Promise<void> {
  await phone.tap(new RegExp(t('common.ascent')));
  await phone.waitForText(t('tours.detail.description'));
  await captureScreenshot('tours-detail');
  await phone.getControl(t('tours.detail.save')).scrollIntoViewIfNeeded();
  await captureScreenshot('tours-detail-actions');
  await phone.getText(t('tours.detail.description')).evaluate((title) => title.scrollIntoView());
  await captureScreenshot('tours-detail-description');
  await phone.tap(t('tours.download.start'));
  await phone.getControl(t('tours.download.remove')).waitFor();
  await phone.tap(t('tours.rating.stars', { count: 4 }));
  await captureScreenshot('tours-detail-rating');
  await phone.relaunchApp();
}

async function captureFailures({ phone, t, captureScreenshot }: SceneContext): Promise<void> {
  await phone.page.route(/\/tours[/?]/, (route) => route.abort());
  await phone
    .getControl(new RegExp(t('common.ascent')))
    .nth(1)
    .click();
  await phone.waitForText(t('tours.detail.failed'));
  await captureScreenshot('tours-detail-failed');
  await phone.tap(t('common.back'));
  await phone.updateDevice({ isOnline: false });
  await captureScreenshot('tours-offline');
  await phone.updateDevice({ isOnline: true });
  await phone.waitForText(t('tours.list.failed'));
  await captureScreenshot('tours-failed');
}

async function captureSuggestion({ phone, t, captureScreenshot }: SceneContext): Promise<void> {
  await serveSuggestedTour(phone.page);
  await phone.relaunchApp();
  await phone.tap(t('common.tabs.tours'));
  await phone.waitForText(t('tours.list.suggested'));
  await captureScreenshot('tours-suggested-list');
  await phone.tap(new RegExp(t('tours.list.suggested')));
  await phone.waitForText(t('tours.source.suggested'));
  await captureScreenshot('tours-suggested');
  await phone.getText(t('tours.detail.description')).evaluate((title) => title.scrollIntoView());
  await captureScreenshot('tours-suggested-description');
  await phone.getText(t('tours.rating.privacyHint')).scrollIntoViewIfNeeded();
  await captureScreenshot('tours-suggested-rating');
}

async function waitForList({ phone }: SceneContext): Promise<void> {
  await phone.page.waitForFunction(
    () => window.forcella.stores.tours.search.getState().status === 'loaded',
  );
}

async function openList(context: SceneContext): Promise<void> {
  await context.phone.tap(context.t('common.tabs.tours'));
  await waitForList(context);
}

export const scene: Scene = {
  async runScene(context) {
    await openList(context);
    await context.captureScreenshot('tours-list');
    await captureMap(context);
    await captureFilters(context);
    await captureDetail(context);
    await openList(context);
    await captureFailures(context);
    await captureSuggestion(context);
  },
};
