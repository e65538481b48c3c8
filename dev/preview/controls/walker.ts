import { normalizeBearingDeg } from '@forcella/core/geometry/angles';
import { getDistanceM } from '@forcella/core/geometry/sphere';
import type { Connector } from '@forcella/core/guidance/rerouting/connector';
import { getConnectorGuidance } from '@forcella/core/guidance/rerouting/reroutingState';
import { clampToRange } from '@forcella/core/math/clampToRange';
import type { Track } from '@forcella/core/model/track';
import {
  createRouteIndex,
  getBearingDegAt,
  type RouteIndex,
} from '@forcella/core/route-index/routeIndex';
import type { ActiveGuidance } from '@forcella/mobile/src/stores/guidance/guidanceState';
import { createFix } from '@forcella/test/builders/track';
import { findWrongTurn } from '../../simulation/findWrongTurn';
import { getTrackPointAt, offsetTrackPoint } from '../../simulation/routePoints';

const SPEEDS_MPS = { hike: 1.1, mtb: 4, road: 7 };
const CROSS_COUNTRY_LENGTH_M = 140;
const ON_ROUTE = { isMissingFork: false, isLeavingPaths: false, isTurnedBack: false };

export type Walker = ReturnType<typeof createWalker>;

interface LinePosition {
  line: RouteIndex;
  distanceAlongM: number;
}

/** A line that meets the route: a deviation at its start, and a connector at its `lengthM`. */
interface SideLine extends LinePosition {
  routeM: number;
  connector?: Connector;
}

const getPoint = ({ line, distanceAlongM }: LinePosition) => getTrackPointAt(line, distanceAlongM);

function createCrossCountryTrack(position: LinePosition): Track {
  const start = getPoint(position);
  const bearingDeg = getBearingDegAt(position.line, position.distanceAlongM) + 90;
  return [start, offsetTrackPoint(start, bearingDeg, CROSS_COUNTRY_LENGTH_M)];
}

/**
 * Moves the simulated phone along the guided route, or with no guidance along `sampleTrack`. After a
 * deviation it follows the app's way back or, where there is none, its own steps.
 */
export function createWalker(sampleTrack: Track) {
  let settings = { ...ON_ROUTE, isWalking: false, timeFactor: 5 };
  let main: LinePosition = { line: createRouteIndex(sampleTrack), distanceAlongM: 0 };
  let side: SideLine | null = null;
  let wrongTurn: { forkM: number; track: Track } | null = null;
  let followed: Pick<ActiveGuidance, 'id' | 'isReversed'> | null = null;
  let speedMps = SPEEDS_MPS.hike;
  const isDeviating = () => settings.isMissingFork || settings.isLeavingPaths;

  function followRoute({ id, isReversed, route }: ActiveGuidance): void {
    if (id === followed?.id && isReversed === followed.isReversed) return;
    const isReversedOnTheWay = id === followed?.id && main.distanceAlongM > 0;
    const distanceAlongM = isReversedOnTheWay ? main.line.totalDistanceM - main.distanceAlongM : 0;
    main = { line: route.routeIndex, distanceAlongM };
    side = null;
    followed = { id, isReversed };
    speedMps = SPEEDS_MPS[route.profile];
    settings = { ...settings, ...ON_ROUTE, isWalking: true };
  }

  function followConnector({ rerouting }: ActiveGuidance): void {
    const guidance = getConnectorGuidance(rerouting);
    if (!guidance || !side || side.connector || isDeviating()) return;
    const { connector, session } = guidance;
    const position = {
      line: connector.route.routeIndex,
      distanceAlongM: session.progress.distanceAlongM,
    };
    // A walker who has gone past the connector's start first walks back to it.
    if (getDistanceM(getPoint(side), getPoint(position)) <= 2 * speedMps)
      side = { ...position, connector, routeM: connector.joinM };
  }

  function startDueDeviation(): void {
    if (settings.isLeavingPaths) {
      side = {
        line: createRouteIndex(createCrossCountryTrack(main)),
        distanceAlongM: 0,
        routeM: main.distanceAlongM,
      };
    } else if (wrongTurn && main.distanceAlongM >= wrongTurn.forkM) {
      side = {
        line: createRouteIndex(wrongTurn.track),
        distanceAlongM: 0,
        routeM: wrongTurn.forkM,
      };
    }
  }

  function moveOneSecond() {
    if (!side) startDueDeviation();
    const position = side ?? main;
    const isBackward = side ? !side.connector && !isDeviating() : settings.isTurnedBack;
    const previousM = position.distanceAlongM;
    const stepM = settings.isWalking ? speedMps : 0;
    position.distanceAlongM = clampToRange(
      previousM + (isBackward ? -stepM : stepM),
      0,
      side?.connector?.lengthM ?? position.line.totalDistanceM,
    );
    if (side && !isDeviating() && side.distanceAlongM === (side.connector?.lengthM ?? 0)) {
      main.distanceAlongM = side.routeM;
      side = null;
    }
    const { ele, ...coordinate } = getPoint(position);
    return createFix({
      ...coordinate,
      altitudeM: ele ?? null,
      speedMps: Math.abs(position.distanceAlongM - previousM),
      headingDeg: normalizeBearingDeg(
        getBearingDegAt(position.line, position.distanceAlongM) + (isBackward ? 180 : 0),
      ),
    });
  }

  return {
    getSettings: () => settings,
    updateSettings(changes: Partial<typeof settings>) {
      settings = { ...settings, ...changes };
    },
    /** Simulates one second of real time. */
    async advance({ simulator, stores }: Window['forcella']) {
      const secondCount = settings.isWalking ? settings.timeFactor : 1;
      for (let second = 0; second < secondCount; second++) {
        const guidance = stores.guidance.getState();
        if (guidance.status === 'active') {
          followRoute(guidance);
          followConnector(guidance);
          if (settings.isMissingFork && !wrongTurn) {
            wrongTurn = await stores.router.runSearch((graph) =>
              findWrongTurn(graph, guidance.route, main.distanceAlongM),
            );
            settings = { ...settings, isMissingFork: wrongTurn !== null };
          }
        }
        if (!settings.isMissingFork) wrongTurn = null;
        simulator.stepTo(moveOneSecond());
      }
    },
  };
}
