import { RADIANS_PER_DEGREE, normalizeBearingDeg } from '@forcella/core/geometry/angles';
import { offsetCoordinate } from '@forcella/core/geometry/sphere';
import {
  createRouteIndex,
  getBearingDegAt,
  getCoordinateAt,
  getElevationMAt,
} from '@forcella/core/guidance/route-index/routeIndex';
import { clamp } from '@forcella/core/math/clamp';
import { getRoutingProfile } from '@forcella/core/model/activity';
import type { Track } from '@forcella/core/model/track';
import type { ActiveGuidance } from '@forcella/mobile/src/stores/guidance/guidanceState';
import { createFix } from '@forcella/test/builders/track';

const SPEEDS_MPS = { hike: 1.1, mtb: 4, road: 7 };
const DETOUR_LENGTH_M = 140;

export type Walker = ReturnType<typeof createWalker>;

/** Moves the simulated phone along the guided route, or with no guidance along `sampleTrack`. */
export function createWalker(sampleTrack: Track) {
  let settings = { isWalking: false, isLeavingRoute: false, isTurnedBack: false, timeFactor: 5 };
  let routeIndex = createRouteIndex(sampleTrack);
  let followed: Pick<ActiveGuidance, 'id' | 'isReversed'> | null = null;
  let speedMps = SPEEDS_MPS.hike;
  let distanceAlongM = 0;
  let detourM = 0;

  function followGuidance({ id, isReversed, route, target }: ActiveGuidance): void {
    if (id === followed?.id && isReversed === followed.isReversed) return;
    const isReversedOnTheWay = id === followed?.id && distanceAlongM > 0;
    distanceAlongM = isReversedOnTheWay ? routeIndex.totalDistanceM - distanceAlongM : 0;
    followed = { id, isReversed };
    routeIndex = route.routeIndex;
    speedMps = SPEEDS_MPS[getRoutingProfile(target.activity)];
    settings = { ...settings, isWalking: true, isLeavingRoute: false, isTurnedBack: false };
  }

  function moveOneSecond() {
    const stepM = settings.isWalking ? speedMps : 0;
    const previousSumM = distanceAlongM + detourM;
    let turnDeg;
    if (settings.isLeavingRoute || detourM > 0) {
      detourM = clamp(detourM + (settings.isLeavingRoute ? stepM : -stepM), 0, DETOUR_LENGTH_M);
      turnDeg = settings.isLeavingRoute ? 90 : -90;
    } else {
      distanceAlongM = clamp(
        distanceAlongM + (settings.isTurnedBack ? -stepM : stepM),
        0,
        routeIndex.totalDistanceM,
      );
      turnDeg = settings.isTurnedBack ? 180 : 0;
    }
    const routeBearingDeg = getBearingDegAt(routeIndex, distanceAlongM);
    const detourRad = (routeBearingDeg + 90) * RADIANS_PER_DEGREE;
    return createFix({
      ...offsetCoordinate(
        getCoordinateAt(routeIndex, distanceAlongM),
        detourM * Math.sin(detourRad),
        detourM * Math.cos(detourRad),
      ),
      altitudeM: getElevationMAt(routeIndex, distanceAlongM),
      speedMps: Math.abs(distanceAlongM + detourM - previousSumM),
      headingDeg: normalizeBearingDeg(routeBearingDeg + turnDeg),
    });
  }

  return {
    getSettings: () => settings,
    updateSettings(changes: Partial<typeof settings>) {
      settings = { ...settings, ...changes };
    },
    /** Simulates one second of real time. */
    advance({ simulator, stores }: Window['forcella']) {
      const guidance = stores.guidance.getState();
      if (guidance.status === 'active') followGuidance(guidance);
      const secondCount = settings.isWalking ? settings.timeFactor : 1;
      for (let second = 0; second < secondCount; second++) simulator.stepTo(moveOneSecond());
    },
  };
}
