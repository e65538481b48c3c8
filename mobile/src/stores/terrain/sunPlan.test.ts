import { sumValues } from '@forcella/core/math/sumValues';
import { createPoint } from '@forcella/test/builders/track';
import { loadRouteTerrain } from './sunPlan';

it("times a route that has no elevations by the terrain's gradient", async () => {
  const heights = {
    readSurface: async () => null,
    fillElevations: async () => [createPoint([0, 0, 1500]), createPoint([0, 2500, 1000])],
  };

  const { segments } = await loadRouteTerrain(
    heights,
    [createPoint([0, 0]), createPoint([0, 2500])],
    'hiking',
  );

  expect(sumValues(segments.map(({ durationSec }) => durationSec))).toBeCloseTo(3600);
});
