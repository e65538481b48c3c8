import { createCursorOverlay } from '@forcella/mobile/src/map/overlays/cursorOverlay';
import {
  createEndpointOverlay,
  createLineOverlay,
} from '@forcella/mobile/src/map/overlays/lineOverlay';
import { createMomentOverlay } from '@forcella/mobile/src/map/overlays/momentOverlay';
import { createPoiOverlay } from '@forcella/mobile/src/map/overlays/poiOverlay';
import { createPositionOverlay } from '@forcella/mobile/src/map/overlays/positionOverlay';
import { createVisibleRouteOverlay } from '@forcella/mobile/src/map/overlays/visibleRouteOverlay';
import {
  createBlockedOverlay,
  createConnectorOverlay,
} from '@forcella/mobile/src/screens/guidance/map/reroutingOverlays';
import { createRouteOverlay } from '@forcella/mobile/src/screens/guidance/map/routeOverlays';
import {
  createPlanOverlays,
  createSteepOverlay,
} from '@forcella/mobile/src/screens/planner/planOverlays';
import { createSunlitOverlay } from '@forcella/mobile/src/screens/shadow-planner/sunlitOverlay';
import { expect, it } from 'vitest';
import { createFix, ORIGIN } from '../builders/track';
import { findUnsupportedFeatures } from './findUnsupportedFeatures';

it("draws the app's lines and points only with what MapLibre Native supports", () => {
  const line = createLineOverlay('line', [ORIGIN, ORIGIN]);
  const overlays = [
    line,
    createCursorOverlay(ORIGIN),
    createEndpointOverlay('endpoints', [ORIGIN]),
    createMomentOverlay([]),
    createPoiOverlay([]),
    createPositionOverlay(createFix({ headingDeg: 90 })),
    createVisibleRouteOverlay([], [0, 0, 1, 1]),
    createRouteOverlay(line.source, 0),
    createBlockedOverlay([]),
    createConnectorOverlay(undefined),
    createSunlitOverlay([]),
    createSteepOverlay(undefined, []),
    ...createPlanOverlays({ points: [], segments: [] }),
  ];

  expect(findUnsupportedFeatures(overlays.flatMap(({ layers }) => layers))).toEqual([]);
});
