import { createSectionThinner } from '@forcella/core/geometry/trackSections';
import { OVERLAY_SLOTS } from '@forcella/core/map-style/overlaySlots';
import type { Bounds } from '@forcella/core/model/bounds';
import type { VisibleRoute } from '../../stores/map/visibleRouteStore';
import { MAP_COLORS } from '../../styles/theme';
import type { MapOverlay } from '../../views/mapDescription';
import { createFeatureSource } from './features';
import { createLineLayers, createLinesFeature, MAX_DRAWN_POINT_COUNT } from './lineOverlay';

const OVERLAY_ID = 'user-routes';
/** Its features have the property `routeId`. */
export const VISIBLE_ROUTE_LAYER_ID = `${OVERLAY_ID}-casing`;

/** Draws any number of routes with a limited number of points, most of them in `detailArea`. */
export function createVisibleRouteOverlay(
  routes: readonly VisibleRoute[],
  detailArea: Bounds,
): MapOverlay {
  const allSections = routes.flatMap(({ sections }) => sections);
  const thinSection = createSectionThinner(allSections, detailArea, MAX_DRAWN_POINT_COUNT);
  return {
    id: OVERLAY_ID,
    source: createFeatureSource(
      routes.map(({ id, sections }) =>
        createLinesFeature(sections.map(thinSection), { routeId: id }),
      ),
    ),
    layers: createLineLayers(OVERLAY_ID, { 'line-color': MAP_COLORS.route }),
    beforeLayerId: OVERLAY_SLOTS.lines,
  };
}
