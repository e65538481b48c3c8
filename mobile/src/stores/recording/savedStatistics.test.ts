import { getTrackStatistics } from '@forcella/core/statistics/trackStatistics';
import { createGpsError, GPS_PROFILES } from '@forcella/dev/simulation/gpsError';
import { simulateWalk } from '@forcella/dev/simulation/simulateWalk';
import { SPEED_SENSORS, walkNorth } from '@forcella/test/builders/recordedTrack';
import { launchOuting } from '@forcella/test/builders/runningOuting';
import { createTrack } from '@forcella/test/builders/track';

/** Kills the app before saving, so that the route has the points as storage holds them. */
async function recordAndSave(fixes) {
  const app = await launchOuting();
  app.outing.startRecording('hiking');
  for (const fix of fixes) {
    await app.advanceSeconds(1);
    app.services.location.emitFix({ ...fix, timestampMs: app.services.clock.getTimestampMs() });
  }
  app.outing.stopOuting();
  const { distanceM, ascentM } = app.getSession().statistics;
  const route = await (await app.relaunchApp()).saveOuting();
  expect(route).toMatchObject({
    distanceM: expect.closeTo(distanceM, 0),
    ascentM: expect.closeTo(ascentM, -1),
  });
  return route;
}

it('saves the ascent of ten 30 m hills on a bike', async () => {
  const fixes = walkNorth(8000, { speedMps: 7 }).map((fix, second) => ({
    ...fix,
    altitudeM: 1015 - 15 * Math.cos((2 * Math.PI * second * 7) / 800),
  }));
  const expected = getTrackStatistics(fixes.map((fix) => ({ ...fix, ele: fix.altitudeM })));
  expect((await recordAndSave(fixes)).ascentM).toBeCloseTo(expected.ascentM, -1);
});

it('saves the distance of a descent at 22 m/s with no sensor speed', async () => {
  const fixes = walkNorth(2000, { speedMps: 22 }).map(SPEED_SENSORS['no speed']);
  expect(Math.abs((await recordAndSave(fixes)).distanceM - 2000)).toBeLessThan(20);
});

it('saves the distance of forest switchbacks with a speed of 0', async () => {
  const path = createTrack(Array.from({ length: 21 }, (_, leg) => [(leg % 2) * 57.6, leg * 16.8]));
  const addError = createGpsError(1, GPS_PROFILES.forest);
  const fixes = simulateWalk(path, { speedMps: 0.8, addError }).map(SPEED_SENSORS['a speed of 0']);
  expect(Math.abs((await recordAndSave(fixes)).distanceM - 1200)).toBeLessThan(120);
});
