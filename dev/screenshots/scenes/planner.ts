import { offsetCoordinate } from '@forcella/core/geometry/sphere';
import type { Coordinate } from '@forcella/core/model/track';
import { createPoint } from '@forcella/test/builders/track';
import { readSamplePlaces } from '../../sample-region/readSamplePlaces';
import { readSampleTrack } from '../../sample-region/readSampleTrack';
import type { Scene } from '../scene';

/** At zoom 12.4, this keeps a point above the panel, which can cover the map's center. */
const CENTER_OFFSET_M = -1500;
const PATHLESS_SLOPE = createPoint([-1750, -250]);

export const scene: Scene = {
  async runScene({ phone, t, captureScreenshot }) {
    const places = readSamplePlaces();
    const showPoint = (point: Coordinate) =>
      phone.map.jumpTo(offsetCoordinate(point, 0, CENTER_OFFSET_M), 12.4);
    await phone.tap(t('map.plan'));
    await captureScreenshot('planner-empty');
    for (const place of [places.stOswin, places.larchHut, places.oswinSouth]) {
      await showPoint(place);
      await phone.map.tapAt(place);
    }
    await phone.tap(t('planner.menu.title'));
    await captureScreenshot('planner-menu');
    await phone.tap(t('planner.menu.closeLoop'));
    await phone.map.jumpTo(createPoint([550, -1150]), 12.9);
    await captureScreenshot('planner');
    await showPoint(places.larchHut);
    await phone.tap(t('planner.point.name', { number: 2 }));
    await captureScreenshot('planner-point');
    await showPoint(PATHLESS_SLOPE);
    await phone.map.tapAt(PATHLESS_SLOPE);
    await captureScreenshot('planner-no-path');
    await phone.tap(new RegExp(t('analysis.titles.steepOffPath')));
    await captureScreenshot('planner-analysis');
    await phone.tap(t('common.close'));
    await phone.updateDevice({ isOnline: false });
    await captureScreenshot('planner-offline');
    await phone.updateDevice({ isOnline: true });
    await phone.tap(t('common.back'));
    await captureScreenshot('planner-leave');
    await phone.tap(t('common.discard'));

    await phone.addRoute({
      name: 'Lärchenhütte',
      type: 'imported',
      activity: 'hiking',
      track: readSampleTrack(),
    });
    await phone.tap(t('common.tabs.myRoutes'));
    await phone.tap(/^Lärchenhütte/);
    await phone.tap(t('routes.detail.edit'));
    await phone.getControl(t('planner.menu.title')).waitFor();
    await captureScreenshot('planner-imported');
    await phone.tap(t('common.save'));
    await captureScreenshot('planner-save');
  },
};
