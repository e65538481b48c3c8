import { getDistanceM } from '@forcella/core/geometry/sphere';
import { listSegmentKinds } from '@forcella/test/builders/plan';
import { openPlanner } from '@forcella/test/builders/planner';
import { createPoint } from '@forcella/test/builders/track';

/** A ridge of 2 km whose middle is T4. */
const RIDGE = ['0,0 700,0', { points: '700,0 1400,0', sacGrade: 4 }, '1400,0 2000,0'];
const VALLEY = '0,0 0,-2000 2000,-2000 2000,0';

const runPendingWork = () => jest.advanceTimersByTimeAsync(1000);

async function planOffline(ways, eastOffsetsM = [0, 2000]) {
  const { planner, connectivity, addPoints } = await openPlanner(undefined, ways);
  connectivity.setState(false);
  for (const eastM of eastOffsetsM) {
    addPoints(eastM);
    await runPendingWork();
  }
  return planner;
}

const planHarderWay = async (...input) => (await planOffline(...input)).getState().harderWay;

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.useRealTimers());

describe('a harder way', () => {
  it('is offered with its length and grade when the limit causes a long detour', async () => {
    expect(await planHarderWay([...RIDGE, VALLEY])).toMatchObject({
      grade: 'T4',
      gradeDistanceM: expect.closeTo(700, -1),
      distanceM: expect.closeTo(2000, -1),
    });
  });

  it('is not offered for a short detour', async () => {
    expect(await planHarderWay([...RIDGE, '700,0 700,-300 1400,-300 1400,0'])).toBeNull();
  });

  it('is not offered when a ban causes the detour', async () => {
    expect(await planHarderWay([{ points: '0,0 2000,0', footAccess: 'none' }, VALLEY])).toBeNull();
  });

  it('is offered when the limit leaves no way at all', async () => {
    expect(listSegmentKinds((await planHarderWay(RIDGE)).plan)).toEqual(['routed']);
  });

  it('has the lowest grade that avoids the detour', async () => {
    const ferrata = { points: '0,0 2000,0', isViaFerrata: true, hasHikingWaymark: true };
    const alpinePath = { points: '0,0 1000,900 2000,0', sacGrade: 4 };
    expect((await planHarderWay([ferrata, alpinePath, VALLEY])).grade).toBe('T4');
  });

  it('has the grade that reaches the point, not one that ends short of it', async () => {
    const ways = [...RIDGE.slice(0, 2), { points: '1400,0 1700,0', sacGrade: 5 }];
    expect((await planHarderWay(ways, [0, 1700])).grade).toBe('T5');
  });

  it('is withdrawn by the next edit', async () => {
    const planner = await planOffline([...RIDGE, VALLEY]);
    planner.undoEdit();
    expect(planner.getState().harderWay).toBeNull();
  });
});

describe('accepting the way over a missed summit', () => {
  async function acceptOffer() {
    const planner = await planOffline([...RIDGE, VALLEY], [0, 1000, 2000]);
    planner.editPlan(() => planner.getState().harderWay.plan);
    return planner;
  }

  it('returns the point to the summit', async () => {
    const { points } = (await acceptOffer()).getState().plan;
    expect(getDistanceM(points[1], createPoint([1000, 0]))).toBeLessThan(1);
  });

  it('raises the limit', async () => {
    expect((await acceptOffer()).getRules().limit).toBe('T4');
  });

  it('gives the offered line at once', async () => {
    expect(listSegmentKinds((await acceptOffer()).getState().plan)).toEqual(['routed', 'routed']);
  });
});
