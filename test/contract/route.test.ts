import { createWayGraph } from '@forcella/dev/fake-server/sampleGraph';
import { createSampleRouter } from '@forcella/dev/fake-server/sampleRouter';
import { createTrack } from '../builders/track';
import { createWay } from '../builders/way';
import { CONTRACT_WAYS, describeRouteContract } from './routeContract';

const ways = CONTRACT_WAYS.map(({ points, highway, sacGrade }) => ({
  positions: createTrack(points).map(({ lat, lon }) => [lon, lat]),
  attributes: createWay({ tags: { highway }, sacGrade }),
}));

describeRouteContract('routing API of the fake server', () =>
  createSampleRouter(createWayGraph(ways)),
);
