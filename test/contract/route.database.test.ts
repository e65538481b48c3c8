import { importRouter } from '../database/importRouter';
import { CONTRACT_WAYS, describeRouteContract } from './routeContract';

const ways = CONTRACT_WAYS.map(({ points, highway, sacGrade }) => ({
  points,
  tags: { highway, ...(sacGrade && { sac_scale: `T${sacGrade}` }) },
}));
const router = await importRouter({ ways });

describeRouteContract('routing API of the real server', async () => router);
