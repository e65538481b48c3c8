import { convertLatToRow, convertLonToColumn, expandWindow } from '@forcella/core/terrain/grid';
import { createElevationModel } from '@forcella/test/builders/elevationFile';
import { createReliefGrid, MOUNTAINS } from '@forcella/test/builders/relief';
import { createPoint, createTrack, ORIGIN } from '@forcella/test/builders/track';
import { describe, expect, it } from 'vitest';
import { CUBIC_KERNEL } from './kernels';

const getPlaneElevationM = (eastM, northM) => 1500 + 0.3 * eastM - 0.1 * northM;
/** About 1 km around `ORIGIN`. */
const WINDOW = expandWindow(
  {
    zoom: 12,
    left: convertLonToColumn(ORIGIN.lon, 12),
    top: convertLatToRow(ORIGIN.lat, 12),
    width: 1,
    height: 1,
  },
  40,
);

async function getMaxErrorM(model, relief) {
  const { values } = await model.readGrid(WINDOW, CUBIC_KERNEL);
  return Math.max(
    ...createReliefGrid(relief, WINDOW).values.map((expectedM, index) =>
      Math.abs(values[index] - expectedM),
    ),
  );
}

describe('getElevations', () => {
  it('interpolates every point of a line', async () => {
    const model = await createElevationModel({ relief: getPlaneElevationM });
    const track = createTrack(
      [
        [-2500, 900, getPlaneElevationM(-2500, 900)],
        [2500, -2000, getPlaneElevationM(2500, -2000)],
      ],
      70,
    );

    expect(await model.getElevations(track)).toEqual(
      track.map(({ ele }) => expect.closeTo(ele, 2)),
    );
  });

  it.each([3010, 3080, 500_000])('is unknown %d m east, outside the file', async (eastM) => {
    const model = await createElevationModel({ relief: getPlaneElevationM });

    expect(await model.getElevations([createPoint([eastM, 0])])).toEqual([undefined]);
  });

  it.each([NaN, -9999, -32_768, 3.4e38])('takes the value %d as unknown', async (nodata) => {
    const model = await createElevationModel({ relief: () => nodata });

    expect(await model.getElevations([ORIGIN])).toEqual([undefined]);
  });

  it('prefers the finer of two overlapping files', async () => {
    const model = await createElevationModel(
      { relief: () => 100, cellWidthArcSec: 3 },
      { relief: () => 200 },
    );

    expect(await model.getElevations([ORIGIN])).toEqual([200]);
  });

  it('fills a void in one file from another', async () => {
    const model = await createElevationModel(
      { relief: () => 100, cellWidthArcSec: 3 },
      { relief: () => NaN },
    );

    expect(await model.getElevations([ORIGIN])).toEqual([100]);
  });
});

describe('readGrid', () => {
  it('reproduces the relief on the Web Mercator grid', async () => {
    expect(
      await getMaxErrorM(await createElevationModel({ relief: MOUNTAINS }), MOUNTAINS),
    ).toBeLessThan(0.5);
  });

  it.each([
    ['adjoin', 0],
    ['overlap', 40],
  ])('has no seam where four files %s', async (_layout, overlapM) => {
    const halves = [
      [-2000, 5 + overlapM],
      [5, 2000],
    ];
    const files = halves.flatMap(([westM, eastM]) =>
      halves.map(([southM, northM]) => ({
        relief: MOUNTAINS,
        southWest: [westM, southM],
        northEast: [eastM, northM],
      })),
    );

    expect(await getMaxErrorM(await createElevationModel(...files), MOUNTAINS)).toBeLessThan(0.5);
  });

  it('has no seam where the cell width changes between files', async () => {
    const model = await createElevationModel(
      { relief: MOUNTAINS, northEast: [3000, 5] },
      { relief: MOUNTAINS, southWest: [-3000, 5], cellWidthArcSec: 1.5 },
    );

    expect(await getMaxErrorM(model, MOUNTAINS)).toBeLessThan(0.6);
  });

  it('does not flatten the terrain at the edge of the data', async () => {
    const model = await createElevationModel({ relief: getPlaneElevationM, northEast: [0, 3000] });
    const expectedValues = createReliefGrid(getPlaneElevationM, WINDOW).values;

    const { values } = await model.readGrid(WINDOW, CUBIC_KERNEL);

    expect(values.at(-1)).toBeNaN();
    expect(
      values.filter((value, index) => Math.abs(value - expectedValues[index]) > 0.5),
    ).toHaveLength(0);
  });
});

it('reports the north-south cell size as its resolution', async () => {
  expect((await createElevationModel({ relief: getPlaneElevationM })).resolutionM).toBe(31);
});
