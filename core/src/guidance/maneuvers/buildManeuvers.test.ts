import { createGpsError, GPS_PROFILES } from '@forcella/dev/simulation/gpsError';
import { createJunctionTiles, listManeuvers } from '@forcella/test/builders/junctionTiles';
import { createBrokenTrack, walkAlong } from '@forcella/test/builders/progress';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createRouteIndex } from '../../route-index/routeIndex';
import { runToCompletion } from '../../tasks/slicedTask';
import { buildManeuvers } from './buildManeuvers';

describe('buildManeuvers', () => {
  it('finds the same junctions on a recording as on the mapped line', () => {
    const route = '0,0 200,0 200,200 260,400 400,400';
    const tiles = createJunctionTiles([route, '200,0 400,0', '200,200 150,400']);
    const property = fc.property(fc.nat(), (seed) => {
      const recording = walkAlong(route, {
        intervalSec: 5,
        addError: createGpsError(seed, GPS_PROFILES.bike),
      });
      expect(listManeuvers(recording, tiles)).toMatchObject([
        { type: 'turn', side: 'left' },
        { type: 'keep', side: 'right' },
      ]);
    });
    fc.assert(property, { seed: 1, numRuns: 50 });
  });

  it('uses geometry only where the route leaves the mapped paths', () => {
    const tiles = createJunctionTiles(['0,-300 0,0 900,0']);
    expect(listManeuvers('0,-300 0,0 400,0 400,300 700,300', tiles)).toMatchObject([
      { side: 'left', distanceAlongM: expect.closeTo(700, 0), junction: null },
      { side: 'right', junction: null },
    ]);
  });

  it('uses geometry only where a tile is missing', () => {
    const route = '0,-200 0,0 1000,0 2000,0 3000,0 4000,0 5000,0 5000,200';
    const westernTiles = createJunctionTiles([route]).filter(
      ({ address }, _, [first]) => address.x === first.address.x,
    );
    expect(listManeuvers(route, westernTiles)).toMatchObject([{ side: 'left', junction: null }]);
  });

  it('guides into a spur, around and out again', () => {
    const tiles = createJunctionTiles(['0,0 300,0 600,0', '300,0 300,100']);
    expect(listManeuvers('0,0 300,0 300,80 300,0 600,0', tiles)).toMatchObject([
      { side: 'left' },
      { type: 'turnaround', distanceAlongM: expect.closeTo(380, -1.5) },
      { side: 'left' },
    ]);
  });

  it('finds the one turnaround of an out-and-back that was recorded with GPS error', () => {
    const tiles = createJunctionTiles(['0,0 600,0']);
    const property = fc.property(fc.nat(), (seed) => {
      const addError = createGpsError(seed, GPS_PROFILES.bike);
      const recording = walkAlong('0,0 400,0 0,0', { intervalSec: 5, addError });
      expect(listManeuvers(recording, tiles)).toMatchObject([{ type: 'turnaround' }]);
    });
    fc.assert(property, { seed: 3, numRuns: 50 });
  });

  it('takes a tight hairpin of a mapped path for no turnaround', () => {
    const route = '0,0 300,0 300,6 0,12';
    expect(listManeuvers(route, createJunctionTiles([route]))).toEqual([]);
  });

  it('announces a gap of the track, and no turn across it', () => {
    expect(listManeuvers(createBrokenTrack('0,0 300,0', '300,800 0,800'))).toMatchObject([
      { type: 'gap', gapDistanceM: expect.closeTo(800, 0) },
    ]);
  });

  it('gives a cyclist the number of the cycling route', () => {
    const tiles = createJunctionTiles([
      '0,0 300,0 600,0',
      { points: '300,0 300,300', hikingRouteNumber: '4', cyclingRouteNumber: '77' },
    ]);
    const [{ junction }] = listManeuvers('0,0 300,0 300,300', tiles, 'mountainBiking');
    expect(junction.routeNumber).toBe('77');
  });

  it('lists the maneuvers of any track on any paths in order, with the arrival last', () => {
    const point = fc
      .tuple(fc.nat(4), fc.nat(4))
      .map(([column, row]) => `${column * 45},${row * 45}`);
    const lines = fc.array(
      fc.array(point, { minLength: 1 }).map((points) => points.join(' ')),
      { minLength: 1, maxLength: 5 },
    );
    const property = fc.property(lines, lines, (segments, ways) => {
      const routeIndex = createRouteIndex(createBrokenTrack(...segments));
      const maneuvers = runToCompletion(buildManeuvers(routeIndex, createJunctionTiles(ways)));
      const distancesM = maneuvers.map(({ distanceAlongM }) => distanceAlongM);
      expect(
        distancesM.every((distanceM, index) => distanceM >= (distancesM[index - 1] ?? 0)),
      ).toBe(true);
      expect(maneuvers.at(-1).type).toBe('arrival');
    });
    fc.assert(property, { seed: 2 });
  });
});
