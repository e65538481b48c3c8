import { getBearingDeg, getDistanceM } from '@forcella/core/geometry/sphere';
import { getConnectorGuidance } from '@forcella/core/guidance/rerouting/reroutingState';
import type { Track } from '@forcella/core/model/track';
import { getCoordinateAt } from '@forcella/core/route-index/routeIndex';
import type { ActiveGuidance } from '@forcella/mobile/src/stores/guidance/guidanceState';
import { createFix } from '@forcella/test/builders/track';
import { createRouteWalker } from '../../browser/routeWalker';
import { findWrongTurn } from '../../simulation/findWrongTurn';

const SPEEDS_MPS = { hike: 1.1, mtb: 4, road: 7 };
/** The walker changes onto a connector that is at most this far away, in seconds of travel. */
const MAX_CONNECTOR_GAP_SEC = 2;
const ON_ROUTE = { isMissingFork: false, isLeavingPaths: false, isTurnedBack: false };

type PreviewApp = Window['forcella'];
export type WalkController = ReturnType<typeof createWalkController>;

/** Returns the fix at the end of `path`, which took one second. */
function createStepFix(path: Track) {
  const { ele, ...end } = path[path.length - 1];
  const speedMps = getDistanceM(path[0], end);
  const headingDeg = speedMps > 0 ? getBearingDeg(path[0], end) : null;
  return createFix({ ...end, altitudeM: ele ?? null, speedMps, headingDeg });
}

/**
 * Applies the control panel's settings to a route walker on the guided route, or with no guidance on
 * `sampleTrack`. After a deviation it follows the app's connector or, without one, retraces its steps.
 */
export function createWalkController(getApp: () => PreviewApp | undefined, sampleTrack: Track) {
  const phone = { walkPath: (path: Track) => getApp()?.simulator.stepTo(createStepFix(path)) };
  let walker = createRouteWalker(phone, sampleTrack);
  let settings = { ...ON_ROUTE, isWalking: false, timeFactor: 5 };
  let wrongTurn: { forkM: number; track: Track } | null = null;
  let followedGuidance: Pick<ActiveGuidance, 'id' | 'isReversed'> | null = null;
  let speedMps = SPEEDS_MPS.hike;
  const isDeviating = () => settings.isMissingFork || settings.isLeavingPaths;
  const isRetracing = () => walker.getLineKind() === 'deviation' && !isDeviating();

  function followRoute({ id, isReversed, route: { routeIndex, profile } }: ActiveGuidance): void {
    if (id === followedGuidance?.id && isReversed === followedGuidance.isReversed) return;
    const isReversedMidway = id === followedGuidance?.id && walker.getRouteM() > 0;
    const startM = isReversedMidway ? routeIndex.totalDistanceM - walker.getRouteM() : 0;
    walker = createRouteWalker(phone, routeIndex.track, startM);
    followedGuidance = { id, isReversed };
    speedMps = SPEEDS_MPS[profile];
    settings = { ...settings, ...ON_ROUTE, isWalking: true };
  }

  function followConnector({ rerouting }: ActiveGuidance): void {
    const guidance = getConnectorGuidance(rerouting);
    if (!guidance || !isRetracing()) return;
    const { distanceAlongM } = guidance.session.progress;
    const entry = getCoordinateAt(guidance.connector.route.routeIndex, distanceAlongM);
    if (getDistanceM(walker.getPoint(), entry) <= MAX_CONNECTOR_GAP_SEC * speedMps)
      walker.enterConnector(guidance.connector, distanceAlongM);
  }

  async function planWrongTurn({ stores }: PreviewApp, { route }: ActiveGuidance): Promise<void> {
    wrongTurn = await stores.router.runSearch((graph) =>
      findWrongTurn(graph, route, walker.getRouteM()),
    );
    settings = { ...settings, isMissingFork: wrongTurn !== null };
  }

  function startDueDeviation(): void {
    if (settings.isLeavingPaths) walker.enterDeviation();
    else if (wrongTurn && walker.getRouteM() >= wrongTurn.forkM)
      walker.enterDeviation(wrongTurn.track, wrongTurn.forkM);
  }

  async function simulateSecond(app: PreviewApp): Promise<void> {
    const guidance = app.stores.guidance.getState();
    if (guidance.status === 'active') {
      followRoute(guidance);
      followConnector(guidance);
      if (settings.isMissingFork && !wrongTurn) await planWrongTurn(app, guidance);
    }
    if (!settings.isMissingFork) wrongTurn = null;
    if (!settings.isWalking) return walker.walkBy(0);

    if (walker.getLineKind() === 'route') startDueDeviation();
    const isBackward = walker.getLineKind() === 'route' ? settings.isTurnedBack : isRetracing();
    await walker.walkBy(isBackward ? -speedMps : speedMps);
  }

  return {
    getSettings: () => settings,
    updateSettings(changes: Partial<typeof settings>) {
      settings = { ...settings, ...changes };
    },
    /** Call once a second. While walking, it simulates `timeFactor` seconds. */
    async advanceSimulation() {
      const app = getApp();
      const secondCount = settings.isWalking ? settings.timeFactor : 1;
      for (let second = 0; app && second < secondCount; second++) await simulateSecond(app);
    },
  };
}
