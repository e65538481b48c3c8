// Usage: SERVER_URL=... tsx dev/checks/checkRerouting.ts [deviation count] [seed] [activity]
// Walks seeded deviations through the app's stores, offline, with the tiles that the app has stored.
import { getBearingDeg } from '@forcella/core/geometry/sphere';
import type { Connector } from '@forcella/core/guidance/rerouting/connector';
import {
  getActiveLeg,
  getConnectorGuidance,
} from '@forcella/core/guidance/rerouting/reroutingState';
import { getDisplayState } from '@forcella/core/guidance/session/displayState';
import { ACTIVITIES, getRoutingProfile } from '@forcella/core/model/activity';
import type { Coordinate } from '@forcella/core/model/track';
import { findPasses } from '@forcella/core/route-index/projection';
import { sliceRoute } from '@forcella/core/route-index/sliceRoute';
import type { ReadTile } from '@forcella/core/routing/tileTask';
import { formatLocalDate } from '@forcella/core/ways/closures';
import { DEFAULT_LIMITS } from '@forcella/core/ways/difficulty';
import { START_TIMESTAMP_MS } from '@forcella/test/fakes/fakeClock';
import { z } from 'zod';
import { createTileCache } from '../commands/fetchTile';
import { createDeviationSource, type Deviation } from '../simulation/deviations';
import { createGpsError, GPS_PROFILES, type GpsError } from '../simulation/gpsError';
import { createNetworkWalker } from '../simulation/networkWalker';
import { startOfflineGuidance } from '../simulation/offlineGuidance';
import { simulateWalk } from '../simulation/simulateWalk';
import { createForbiddenWayFinder } from './forbiddenWays';

const [deviationCount = 200, seed = 1] = process.argv.slice(2, 4).map(Number);
const activity = z.enum(ACTIVITIES).parse(process.argv.at(4) ?? 'hiking');
const profile = getRoutingProfile(activity);

const RULES = {
  profile,
  limit: DEFAULT_LIMITS[profile],
  date: formatLocalDate(START_TIMESTAMP_MS),
};
const DEVIATION_LENGTHS_M = [80, 150, 300, 500, 1100];
const WALK =
  profile === 'hike' ? { speedMps: 1.2, intervalSec: 4 } : { speedMps: 4, intervalSec: 1 };
const MAX_RETURN_DISTANCE_M = 8000;
/** Within 3 m of the route, the walker is on the route's way and not on a parallel one. */
const MAX_ROUTE_OFFSET_M = 3;

type DeviationResult = 'rejoined' | 'rejoinedByMap' | 'noWay' | 'lost';

async function walkDeviation(
  { routeIndex, strayLine, lastBranch }: Deviation,
  addError: GpsError,
  readTile: ReadTile,
) {
  const app = await startOfflineGuidance(routeIndex.track, readTile, activity);
  const connectors = new Set<Connector>();
  let lastPosition: Coordinate | null = null;

  async function moveTo(position: Coordinate): Promise<void> {
    await app.reportFix(
      {
        ...addError(position, app.services.clock.getTimestampMs()),
        speedMps: WALK.speedMps,
        headingDeg: lastPosition && getBearingDeg(lastPosition, position),
      },
      WALK.intervalSec,
    );
    lastPosition = position;
    const connector = getConnectorGuidance(app.getGuidance().rerouting)?.connector;
    if (connector) connectors.add(connector);
  }

  async function followInstructions(): Promise<DeviationResult> {
    const walker = createNetworkWalker(
      lastBranch,
      () => getActiveLeg(app.getGuidance()).route.routeIndex,
    );
    app.stores.guidance.watchAnnouncements((announcements) =>
      announcements.forEach((announcement) => walker.handleAnnouncement(announcement)),
    );
    const stepM = WALK.speedMps * WALK.intervalSec;
    for (let walkedM = 0; walkedM < MAX_RETURN_DISTANCE_M; walkedM += stepM) {
      const { session, rerouting } = app.getGuidance();
      const isOnRoute =
        lastPosition && findPasses(routeIndex, lastPosition, MAX_ROUTE_OFFSET_M).length > 0;
      if (session.progress.status === 'arrived' || (!rerouting && isOnRoute))
        return walker.hasNeededMap() ? 'rejoinedByMap' : 'rejoined';
      if (rerouting?.result.status === 'failed') return 'noWay';
      walker.readBanner(getDisplayState(app.getGuidance(), 'granted'));
      await moveTo(walker.advancePosition(stepM));
    }
    return 'lost';
  }

  for (const position of simulateWalk(strayLine, WALK)) await moveTo(position);
  return { outcome: await followInstructions(), connectors };
}

const serverUrl = process.env.SERVER_URL;
if (!serverUrl) throw new Error('SERVER_URL must be set');
const { readTile } = createTileCache(serverUrl);
const createDeviation = await createDeviationSource({ serverUrl, readTile, rules: RULES, seed });
const findForbiddenPoint = createForbiddenWayFinder(readTile, RULES);
const counts = { rejoined: 0, rejoinedByMap: 0, noWay: 0, lost: 0, connectors: 0, forbidden: 0 };

for (let index = 0; index < deviationCount; index++) {
  const deviation = await createDeviation(DEVIATION_LENGTHS_M[index % DEVIATION_LENGTHS_M.length]);
  const addError = createGpsError(
    seed + index,
    index % 2 ? GPS_PROFILES.forest : GPS_PROFILES.open,
  );
  const { outcome, connectors } = await walkDeviation(deviation, addError, readTile);
  counts[outcome]++;
  if (outcome === 'lost') console.error(`Deviation ${index}: the walker did not get back`);
  for (const connector of connectors) {
    counts.connectors++;
    const point = await findForbiddenPoint(
      sliceRoute(connector.route.routeIndex, 0, connector.lengthM),
    );
    if (!point) continue;
    counts.forbidden++;
    console.error(`Deviation ${index}: forbidden way at ${point.lat},${point.lon}`);
  }
}

console.log(
  `${deviationCount} deviations: ${counts.rejoined + counts.rejoinedByMap} led back onto the route ` +
    `(${counts.rejoinedByMap} of them needed a look at the map), ` +
    `${counts.noWay} told that there is no way, ${counts.lost} lost. ` +
    `${counts.forbidden} of ${counts.connectors} ways back use a forbidden way.`,
);
if (counts.lost > 0 || counts.forbidden > 0) process.exitCode = 1;
