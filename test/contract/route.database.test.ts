import { routingImportStep } from '@forcella/server/routing/routingImportStep';
import { openValhallaRouter } from '@forcella/server/routing/valhallaRouter';
import { afterAll } from 'vitest';
import { importFixture } from '../database/importFixture';
import { CONTRACT_WAYS, describeRouteContract } from './routeContract';

const ways = CONTRACT_WAYS.map(({ points, highway, sacGrade }) => ({
  points,
  tags: { highway, ...(sacGrade && { sac_scale: `T${sacGrade}` }) },
}));
const region = await importFixture({ ways }, [routingImportStep]);
afterAll(region.remove);

describeRouteContract('routing API of the real server', () => openValhallaRouter(region.directory));
