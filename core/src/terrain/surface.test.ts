import { createReliefSurface, MOUNTAINS } from '@forcella/test/builders/relief';
import { ORIGIN } from '@forcella/test/builders/track';
import { expect, it } from 'vitest';
import { convertLatToRow, convertLonToColumn } from './grid';
import { getSurfaceHeightM, readSurfaceHeights } from './surface';

const SAMPLE_COUNT = 800;

it.each([
  ['row', 3, 0],
  ['column', 0, 3],
])(
  'reads a %s across a void and missing tiles as single samples do',
  (_name, columnStride, rowStride) => {
    const surface = createReliefSurface((eastM, northM) =>
      Math.hypot(eastM, northM) < 300 ? NaN : MOUNTAINS(eastM, northM),
    );
    const column =
      Math.round(convertLonToColumn(ORIGIN.lon, 12)) - (SAMPLE_COUNT / 2) * columnStride + 0.25;
    const row = Math.round(convertLatToRow(ORIGIN.lat, 12)) - (SAMPLE_COUNT / 2) * rowStride + 0.75;
    const heightsM = new Float64Array(SAMPLE_COUNT);

    readSurfaceHeights(surface, column, row, columnStride, rowStride, heightsM);

    expect([...heightsM]).toEqual(
      Array.from(heightsM, (_, index) =>
        getSurfaceHeightM(surface, column + index * columnStride, row + index * rowStride),
      ),
    );
  },
);
