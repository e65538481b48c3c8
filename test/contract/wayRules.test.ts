import { getTrackStatistics } from '@forcella/core/statistics/trackStatistics';
import { createTileRouter } from '@forcella/dev/fake-server/tileRouter';
import { classifyWay, findWayKind } from '@forcella/server/ways/classifyWay';
import { cutAtObstacles } from '@forcella/server/ways/obstacles';
import { createTileReader } from '../builders/routing';
import { createPoint, ORIGIN } from '../builders/track';
import { describeWayRulesContract } from './wayRulesContract';
import { getElevationM, WAY_RULES_NETWORK } from './wayRulesNetwork';

function formatLocalPoint({ lat, lon }) {
  const unit = createPoint([1, 1]);
  return `${(lon - ORIGIN.lon) / (unit.lon - ORIGIN.lon)},${(lat - ORIGIN.lat) / (unit.lat - ORIGIN.lat)}`;
}

/** Classifies the network like the import, without a database. A node's id is its point. */
function classifyNetwork({ nodes, ways }) {
  const tagsByNodeId = new Map(nodes.map(({ point, tags }) => [String(point), tags]));
  return ways
    .filter(({ tags }) => findWayKind(tags))
    .flatMap(({ points, tags }) => {
      const wayNodes = points.map((point) => ({ id: String(point), ...createPoint(point) }));
      const way = classifyWay({
        tags,
        routes: [],
        lengthM: getTrackStatistics(wayNodes).distanceM,
      });
      return cutAtObstacles({ way, nodes: wayNodes }, tagsByNodeId, () => 0);
    })
    .map((section) => ({ ...section.way, points: section.nodes.map(formatLocalPoint).join(' ') }));
}

const readTile = createTileReader(classifyNetwork(WAY_RULES_NETWORK), { relief: getElevationM });
describeWayRulesContract("the phone's router", createTileRouter(readTile));
