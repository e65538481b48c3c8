import { createPoint, createTrack, ORIGIN } from '@forcella/test/builders/track';
import { describe, expect, it } from 'vitest';
import { METERS_PER_DEGREE } from '../geometry/sphere';
import { getTrackStatistics } from '../statistics/trackStatistics';
import { runToCompletion } from '../tasks/slicedTask';
import { planSampling } from './samplingPlan';
import { applyTerrainElevations } from './terrainElevations';

const DEGREES_PER_EAST_M = createPoint([1, 0]).lon - ORIGIN.lon;

function fillLine(line, getTerrainM) {
  const plan = runToCompletion(planSampling(line));
  const elevationsM = plan.coordinates.map(({ lat, lon }) =>
    getTerrainM((lon - ORIGIN.lon) / DEGREES_PER_EAST_M, (lat - ORIGIN.lat) * METERS_PER_DEGREE),
  );
  return runToCompletion(applyTerrainElevations(plan, elevationsM));
}

const getAscentM = (line, getTerrainM) => getTrackStatistics(fillLine(line, getTerrainM)).ascentM;
const createNorthLine = (spacingM) =>
  createTrack(
    [
      [0, 0],
      [0, 2000],
    ],
    spacingM,
  );
/** Ten waves along the north line, from 0 to `heightM`. */
const getWaveM = (northM, heightM) => heightM * Math.sin((Math.PI * northM) / 200) ** 2;

/** Fills points that are 100 m apart, on a terrain with one elevation at each of them. */
function fillPoints(points, terrainElevationsM) {
  const line = points.map((point, index) => ({ ...createPoint([0, index * 100]), ...point }));
  return fillLine(line, (_eastM, northM) => terrainElevationsM[Math.round(northM / 100)]).map(
    ({ ele }) => ele,
  );
}

describe('false ascent', () => {
  it.each([1, 10, 50])(
    'gives a ledge in a cliff only its real rise, with points %i m apart',
    (spacingM) => {
      const getCliffM = (eastM, northM) =>
        1000 + 1.5 * eastM + 0.15 * northM + getWaveM(northM, 50);
      expect(getAscentM(createNorthLine(spacingM), getCliffM)).toBeCloseTo(300, -1);
    },
  );

  it('adds no ascent for a line that deviates 10 m to either side of a level traverse', () => {
    const line = Array.from({ length: 21 }, (_, index) =>
      createPoint([10 * Math.sin((index * Math.PI) / 2), index * 60]),
    );
    expect(getAscentM(line, (eastM) => 1000 + 0.7 * eastM)).toBe(0);
  });

  it('finds no descent in switchbacks whose legs the model tilts', () => {
    const line = createTrack(
      Array.from({ length: 11 }, (_, index) => [100 * (index % 2), index * 15]),
      10,
    );
    const track = fillLine(line, (eastM, northM) => 1000 + 0.7 * northM + 0.25 * eastM);
    expect(getTrackStatistics(track).descentM).toBe(0);
  });

  it('keeps all the ascent of rolling hills', () => {
    const line = createNorthLine(25);
    const exactTrack = line.map((point, index) => ({ ...point, ele: getWaveM(index * 25, 30) }));
    expect(getAscentM(line, (_eastM, northM) => getWaveM(northM, 30))).toBeCloseTo(
      getTrackStatistics(exactTrack).ascentM,
      -1,
    );
  });

  it('keeps the full height of a shoulder on a steep slope', () => {
    const track = fillLine(
      createNorthLine(20),
      (eastM, northM) => 0.8 * eastM + getWaveM(northM / 10, 200),
    );
    expect(Math.max(...track.map(({ ele }) => ele))).toBeCloseTo(200, -1);
  });
});

describe('bridges and tunnels', () => {
  it('gives them an even gradient', () => {
    const inTunnel = { isOffGround: true };
    expect(fillPoints([{}, {}, inTunnel, inTunnel, {}], [90, 100, 400, 120, 100])).toEqual([
      90, 100, 110, 120, 100,
    ]);
  });
});

describe('points with an elevation of their own', () => {
  it('shifts a gap to meet the points on both sides', () => {
    expect(fillPoints([{ ele: 140 }, {}, { ele: 160 }], [100, 130, 100])).toEqual([140, 180, 160]);
  });

  it('shifts a gap at an end by the offset of its one neighbour', () => {
    expect(fillPoints([{}, { ele: 150 }, {}], [90, 100, 110])).toEqual([140, 150, 160]);
  });

  it('carries no offset across a break', () => {
    expect(fillPoints([{ ele: 150 }, { isAfterBreak: true }, {}], [100, 300, 310])).toEqual([
      150, 300, 310,
    ]);
  });
});

describe('unknown terrain', () => {
  it('leaves its points without an elevation', () => {
    expect(fillPoints([{}, {}, {}, {}], [100, undefined, 120, 130])).toEqual([
      100,
      undefined,
      120,
      130,
    ]);
  });

  it('returns the line itself when nothing is added', () => {
    const line = [createPoint([0, 0, 100]), createPoint([0, 100])];
    expect(fillLine(line, (_eastM, northM) => (northM < 50 ? 100 : undefined))).toBe(line);
  });
});
