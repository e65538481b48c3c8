import {
  convertLatToTileY,
  convertLonToTileX,
  getTileAddress,
} from '@forcella/core/geometry/tiles';
import { decodeHeightTile, sampleHeightTile } from '@forcella/core/terrain/heightTile';
import { SHADOW_COLOR, UNKNOWN_TERRAIN_COLOR } from '@forcella/core/terrain/overlayColors';
import { SLOPE_CLASSES } from '@forcella/core/terrain/slope';
import { createElevationModel } from '@forcella/test/builders/elevationFile';
import { VALLEY } from '@forcella/test/builders/relief';
import { createPoint, ORIGIN } from '@forcella/test/builders/track';
import { VectorTile } from '@mapbox/vector-tile';
import Pbf from 'pbf';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createTileRenderer } from './tileRenderer';

const SIZE_PX = 512;
const FAR_AWAY = createPoint([200_000, 0]);
const RAMP = { relief: (eastM) => 1500 + 0.1 * eastM };

async function renderTile(file, layer, zoom, coordinate = ORIGIN) {
  return createTileRenderer(await createElevationModel(file))({
    layer,
    address: getTileAddress(coordinate, zoom),
  });
}

/** Returns the RGBA pixels of the row through `coordinate`, and the index of its own. */
async function renderRow(file, layer, zoom, coordinate = ORIGIN) {
  const toPixel = (tilePosition) => Math.floor((tilePosition % 1) * SIZE_PX);
  const bytes = await sharp(await renderTile(file, layer, zoom, coordinate))
    .extract({
      left: 0,
      top: toPixel(convertLatToTileY(coordinate.lat, zoom)),
      width: SIZE_PX,
      height: 1,
    })
    .ensureAlpha()
    .raw()
    .toBuffer();
  const pixels = Array.from({ length: SIZE_PX }, (_, index) =>
    bytes.subarray(index * 4, index * 4 + 4),
  );
  return { pixels, index: toPixel(convertLonToTileX(coordinate.lon, zoom)) };
}

async function renderColor(...request) {
  const { pixels, index } = await renderRow(...request);
  return pixels[index][3] === 0
    ? 'transparent'
    : `#${pixels[index].toString('hex', 0, 3).toUpperCase()}`;
}

it.each(['contours', 'elevation', 'heights'])('has no %s tile far from the data', async (name) => {
  expect(await renderTile(RAMP, { name }, 12, FAR_AWAY)).toBeNull();
});

describe('elevation', () => {
  const decodeTerrarium = ([red, green, blue]) => red * 256 + green + blue / 256 - 32_768;
  const getMaxStepM = (pixels) =>
    Math.max(
      ...pixels
        .slice(1)
        .map((pixel, index) => Math.abs(decodeTerrarium(pixel) - decodeTerrarium(pixels[index]))),
    );

  it('encodes the terrain as Terrarium', async () => {
    const { pixels, index } = await renderRow(RAMP, { name: 'elevation' }, 12);

    expect(Math.abs(decodeTerrarium(pixels[index]) - 1500)).toBeLessThan(1);
  });

  it('smooths the steps of a source in whole metres', async () => {
    const { pixels } = await renderRow(
      { relief: (eastM) => Math.round(eastM / 100) },
      { name: 'elevation' },
      12,
    );

    expect(getMaxStepM(pixels)).toBeLessThanOrEqual(0.5);
  });

  it('has no cliff where the data ends', async () => {
    const { pixels } = await renderRow(
      { ...RAMP, northEast: [0, 3000] },
      { name: 'elevation' },
      12,
    );

    expect(getMaxStepM(pixels)).toBeLessThan(3);
  });
});

describe('heights', () => {
  it('decodes to the terrain on the device', async () => {
    const tile = decodeHeightTile(await renderTile(RAMP, { name: 'heights' }, 12));

    expect(sampleHeightTile(tile, getTileAddress(ORIGIN, 12), ORIGIN)).toBeCloseTo(1500, 0);
  });
});

describe('contours', () => {
  async function renderFeatures(file, layerName) {
    const layer = new VectorTile(new Pbf(await renderTile(file, { name: 'contours' }, 14))).layers[
      layerName
    ];
    const { x, y, z } = getTileAddress(ORIGIN, 14);
    return Array.from({ length: layer?.length ?? 0 }, (_, index) =>
      layer.feature(index).toGeoJSON(x, y, z),
    );
  }

  async function renderContour(elevation, layerName = 'contours') {
    return (await renderFeatures(RAMP, layerName)).find(
      ({ properties }) => properties.ele === elevation,
    );
  }

  /** A face that rises to the east, from 100 m west of the origin to 100 m east of it. */
  const createFace = (slopeDeg) => ({
    relief: (eastM) =>
      1500 + Math.tan((slopeDeg * Math.PI) / 180) * Math.min(100, Math.max(-100, eastM)),
  });

  it('draws a line where the terrain has its elevation', async () => {
    const { geometry } = await renderContour(1500);

    expect(geometry.coordinates[0][0]).toBeCloseTo(ORIGIN.lon, 4);
  });

  it.each([
    [1500, 1],
    [1520, 0],
  ])('gives the %d m line level %d', async (ele, level) => {
    expect((await renderContour(ele)).properties).toMatchObject({ ele, level });
  });

  it('draws lines at round heights in feet', async () => {
    const { geometry } = await renderContour(5000, 'contours_ft');

    expect(geometry.coordinates[0][0]).toBeCloseTo(createPoint([240, 0]).lon, 4);
  });

  it.each(['contours', 'contours_ft'])('omits only the line at sea level from %s', async (name) => {
    const features = await renderFeatures({ relief: (eastM) => 0.5 * eastM }, name);

    const signs = new Set(features.map(({ properties }) => Math.sign(properties.ele)));
    expect(signs).toEqual(new Set([-1, 1]));
  });

  it('outlines a face of 55°', async () => {
    const [{ geometry }] = await renderFeatures(createFace(55), 'steep_areas');

    const eastLon = Math.max(...geometry.coordinates[0].map(([lon]) => lon));
    expect(eastLon).toBeGreaterThan(createPoint([70, 0]).lon);
    expect(eastLon).toBeLessThan(createPoint([110, 0]).lon);
  });

  it('draws hachures along the fall line', async () => {
    const [{ geometry }] = await renderFeatures(createFace(55), 'hachures');

    expect(geometry.coordinates.length).toBeGreaterThan(100);
    expect(
      geometry.coordinates.filter(([start, end]) => Math.abs(start[1] - end[1]) > 1e-5),
    ).toEqual([]);
  });

  it.each(['steep_areas', 'hachures'])('has no %s on a face of 38°', async (layerName) => {
    expect(await renderFeatures(createFace(38), layerName)).toEqual([]);
  });
});

describe('slope', () => {
  it('leaves ground under 10° transparent', async () => {
    expect(await renderColor(RAMP, { name: 'slope' }, 13)).toBe('transparent');
  });

  it.each([9, 13])('colors a 42° face that is 500 m wide at zoom %d', async (zoom) => {
    const getRampElevationM = (eastM) => 1000 + 0.9 * Math.min(250, Math.max(-250, eastM));
    const expectedColor = SLOPE_CLASSES.find(({ minDeg }) => minDeg === 40).color;

    expect(await renderColor({ relief: getRampElevationM }, { name: 'slope' }, zoom)).toBe(
      expectedColor,
    );
  });

  it('hatches a tile with no elevation', async () => {
    expect(await renderColor(RAMP, { name: 'slope' }, 13, FAR_AWAY)).toBe(UNKNOWN_TERRAIN_COLOR);
  });
});

describe('shadow', () => {
  const valley = { relief: VALLEY, southWest: [-4000, -11_000] };
  const createLayer = (time) => ({
    name: 'shadow',
    timestampMs: Date.parse(`2027-03-15T${time}+01:00`),
  });

  it.each([
    ['08:00', SHADOW_COLOR],
    ['13:00', 'transparent'],
  ])('draws a valley floor in March at %s as %s', async (time, expectedColor) => {
    expect(await renderColor(valley, createLayer(time), 12)).toBe(expectedColor);
  });

  it('hatches a tile with no elevation', async () => {
    expect(await renderColor(valley, createLayer('13:00'), 12, FAR_AWAY)).toBe(
      UNKNOWN_TERRAIN_COLOR,
    );
  });
});
