import { createJunctionTiles, listManeuvers } from '@forcella/test/builders/junctionTiles';
import { SHAPES } from '@forcella/test/builders/progress';
import { createPoint } from '@forcella/test/builders/track';
import { describe, expect, it } from 'vitest';

function listLandmarkDistancesM(route, kind, point) {
  const tiles = createJunctionTiles([route], [{ kind, name: 'Sella', ...createPoint(point) }]);
  return listManeuvers(route, tiles)
    .filter(({ type }) => type === 'landmark')
    .map(({ distanceAlongM }) => Math.round(distanceAlongM));
}

describe('landmarks', () => {
  it('announces a hut beside the path on the way out and on the way back', () => {
    expect(listLandmarkDistancesM(SHAPES.outAndBack, 'hut', [700, 40])).toEqual([700, 3300]);
  });

  it('does not announce a peak that the path passes below', () => {
    expect(listLandmarkDistancesM(SHAPES.straight, 'peak', [700, 45])).toEqual([]);
  });

  it('announces a hut between switchbacks once', () => {
    expect(listLandmarkDistancesM(SHAPES.switchbacks, 'hut', [40, 100])).toHaveLength(1);
  });

  it('announces a hut on a saddle, and not the saddle too', () => {
    const tiles = createJunctionTiles(
      [SHAPES.straight],
      [
        { kind: 'hut', name: 'Rifugio', ...createPoint([700, 10]) },
        { kind: 'saddle', name: 'Sella', ...createPoint([730, 0]) },
      ],
    );
    expect(listManeuvers(SHAPES.straight, tiles)).toMatchObject([{ name: 'Rifugio' }]);
  });

  it('does not announce the hut at the start', () => {
    expect(listLandmarkDistancesM(SHAPES.straight, 'hut', [10, 10])).toEqual([]);
  });
});
