import { getSlopeColor, listColoredRanges } from './analysisColors';
import { THEMES } from './theme';

it('gives each part of a ski tour only the color of its steepest slope class', () => {
  const steepTerrain = [
    { minDeg: 30, ranges: [{ startM: 100, endM: 500 }] },
    { minDeg: 35, ranges: [{ startM: 200, endM: 400 }] },
    { minDeg: 40, ranges: [{ startM: 200, endM: 400 }] },
  ];
  expect(listColoredRanges({ slopes: { steepTerrain } }, THEMES.light)).toEqual([
    { startM: 100, endM: 200, color: getSlopeColor(30) },
    { startM: 400, endM: 500, color: getSlopeColor(30) },
    { startM: 200, endM: 400, color: getSlopeColor(40) },
  ]);
});
