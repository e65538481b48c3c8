import { OVERLAY_IMAGES } from '@forcella/core/map-style/mapAssets';
import { OVERLAY_SLOTS } from '@forcella/core/map-style/overlaySlots';
import type { Moment } from '@forcella/core/model/route';
import type { MapOverlay } from '../../views/mapDescription';
import { createFeatureSource, createPointFeature } from './features';

/** Its features have the property `momentId`. */
export const MOMENT_LAYER_ID = 'moment-icons';

export function createMomentOverlay(moments: readonly Moment[]): MapOverlay {
  return {
    id: 'moments',
    source: createFeatureSource(
      moments.map((moment) => createPointFeature(moment, { momentId: moment.id })),
    ),
    layers: [
      {
        id: MOMENT_LAYER_ID,
        type: 'symbol',
        layout: { 'icon-image': OVERLAY_IMAGES.moment, 'icon-allow-overlap': true },
      },
    ],
    beforeLayerId: OVERLAY_SLOTS.points,
  };
}
