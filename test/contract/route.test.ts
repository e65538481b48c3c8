import { createTileRouter } from '@forcella/dev/fake-server/tileRouter';
import { createTileReader } from '../builders/routing';
import { CONTRACT_WAYS, describeRouteContract } from './routeContract';

const ways = CONTRACT_WAYS.map(({ points, highway, sacGrade = null }) => ({
  points: points.join(' '),
  kind: highway === 'path' ? 'path' : 'street',
  sacGrade,
}));

describeRouteContract("routing API with the phone's router", () =>
  createTileRouter(createTileReader(ways)),
);
