import type { TourSummary } from '@forcella/core/api/tours';
import { OVERLAY_SLOTS } from '@forcella/core/map-style/overlaySlots';
import { getTourStart } from '@forcella/core/tours/searchTours';
import { createFeatureSource, createPointFeature } from '../../map/overlays/features';
import { createTrackFeature, LINE_LAYOUT } from '../../map/overlays/lineOverlay';
import { MAP_COLORS } from '../../styles/theme';
import type { MapOverlay } from '../../views/mapDescription';

const OUTLINE_LAYER_ID = 'tour-outlines';
const START_LAYER_ID = 'tour-starts';
/** Their features have the property `tourId`. */
export const TOUR_LAYER_IDS = [START_LAYER_ID, OUTLINE_LAYER_ID];

/** Draws the outline and the start of each tour. `isDimmed` lets a selected tour stand out. */
export function createTourOverlays(tours: readonly TourSummary[], isDimmed: boolean): MapOverlay[] {
  return [
    {
      id: OUTLINE_LAYER_ID,
      source: createFeatureSource(
        tours.map(({ id, outline }) => createTrackFeature(outline, { tourId: id })),
      ),
      layers: [
        {
          id: `${OUTLINE_LAYER_ID}-casing`,
          type: 'line',
          layout: LINE_LAYOUT,
          paint: {
            'line-color': MAP_COLORS.casing,
            'line-width': 4,
            'line-opacity': isDimmed ? 0.15 : 0.7,
          },
        },
        {
          id: OUTLINE_LAYER_ID,
          type: 'line',
          layout: LINE_LAYOUT,
          paint: {
            'line-color': MAP_COLORS.route,
            'line-width': 2.5,
            'line-opacity': isDimmed ? 0.3 : 1,
          },
        },
      ],
      beforeLayerId: OVERLAY_SLOTS.lines,
    },
    {
      id: START_LAYER_ID,
      source: createFeatureSource(
        tours.map((tour) => createPointFeature(getTourStart(tour), { tourId: tour.id })),
      ),
      layers: [
        {
          id: START_LAYER_ID,
          type: 'circle',
          paint: {
            'circle-radius': isDimmed ? 4 : 6,
            'circle-color': MAP_COLORS.route,
            'circle-stroke-width': 2,
            'circle-stroke-color': MAP_COLORS.casing,
          },
        },
      ],
      beforeLayerId: OVERLAY_SLOTS.points,
    },
  ];
}
