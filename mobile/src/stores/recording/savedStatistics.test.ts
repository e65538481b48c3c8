import { createGpsError, GPS_PROFILES } from '@forcella/dev/simulation/gpsError';
import { simulateWalk } from '@forcella/dev/simulation/simulateWalk';
import { createHills, SLOW_DRIFT, walkProfile } from '@forcella/test/builders/heightProfile';
import {
  addAltitudeError,
  addPressure,
  SPEED_SENSORS,
  walkNorth,
} from '@forcella/test/builders/recordedTrack';
import { launchOuting } from '@forcella/test/builders/runningOuting';
import { createTrack } from '@forcella/test/builders/track';
import { createFakeServices } from '@forcella/test/fakes/fakeServices';
import { createFakeTileServer } from '@forcella/test/fakes/fakeTileServer';

const SWITCHBACKS = createTrack(
  Array.from({ length: 21 }, (_, leg) => [(leg % 2) * 57.6, leg * 16.8]),
);

/** Returns the running app, and the live statistics after each fix. */
async function recordInApp(fixes, services = createFakeServices()) {
  const app = await launchOuting(services);
  app.outing.startRecording('hiking');
  const history = [];
  for (const fix of fixes) {
    await app.advanceSeconds(1);
    app.services.location.emitFix({ ...fix, timestampMs: app.services.clock.getTimestampMs() });
    history.push(app.getSession().statistics);
  }
  return { app, history };
}

/** Kills the app before saving, so that the route has the points as storage holds them. */
async function recordAndSave(fixes, services) {
  const { app } = await recordInApp(fixes, services);
  app.outing.stopOuting();
  const { distanceM, ascentM } = app.getSession().statistics;
  const route = await (await app.relaunchApp()).saveOuting();
  expect(route).toMatchObject({
    distanceM: expect.closeTo(distanceM, 0),
    ascentM,
  });
  return route;
}

it('saves the ascent of ten 10 m hills from the barometer', async () => {
  const fixes = addPressure(walkProfile(createHills(10, 600), 6000, 5));
  const { ascentM } = await recordAndSave(addAltitudeError(fixes, 2, SLOW_DRIFT));
  expect(Math.abs(ascentM - 100)).toBeLessThan(8);
});

it('saves the ascent of ten 30 m hills on a bike', async () => {
  const fixes = walkNorth(8000, { speedMps: 7 }).map((fix, second) => ({
    ...fix,
    altitudeM: 1015 - 15 * Math.cos((2 * Math.PI * second * 7) / 800),
  }));
  expect((await recordAndSave(fixes)).ascentM).toBeCloseTo(300, -1);
});

it('saves no ascent for slow drift where the downloaded terrain is level', async () => {
  const fixes = addAltitudeError(walkNorth(3000), 1, { errorM: 7, correlationSec: 300 });
  const services = { ...createFakeServices(), fetch: createFakeTileServer().fetch };
  expect((await recordAndSave(fixes)).ascentM).toBeGreaterThan(20);
  expect((await recordAndSave(fixes, services)).ascentM).toBe(0);
});

it('saves the distance of a descent at 22 m/s with no sensor speed', async () => {
  const fixes = walkNorth(2000, { speedMps: 22 }).map(SPEED_SENSORS['no speed']);
  expect(Math.abs((await recordAndSave(fixes)).distanceM - 2000)).toBeLessThan(20);
});

it('saves the distance of forest switchbacks with a speed of 0', async () => {
  const addError = createGpsError(1, GPS_PROFILES.forest);
  const fixes = simulateWalk(SWITCHBACKS, { speedMps: 0.8, addError }).map(
    SPEED_SENSORS['a speed of 0'],
  );
  expect(Math.abs((await recordAndSave(fixes)).distanceM - 1200)).toBeLessThan(120);
});

it.each([400, 870])(
  'keeps forest switchbacks with no speed in a kill after %i s',
  async (durationSec) => {
    const addError = createGpsError(1, GPS_PROFILES.forest);
    const fixes = simulateWalk(SWITCHBACKS, { speedMps: 1, addError }).slice(0, durationSec);
    const { app } = await recordInApp(fixes.map(SPEED_SENSORS['no speed']));
    const { statistics } = (await app.relaunchApp()).getSession();
    expect(statistics.durationSec).toBeGreaterThan(durationSec - 30);
    expect(statistics.distanceM).toBeGreaterThan(durationSec - 100);
  },
);

it('never lowers the live distance or ascent while it records', async () => {
  const addError = createGpsError(1, GPS_PROFILES.forest);
  const fixes = walkNorth(600, { speedMps: 0.3, addError }).map((fix, second) => ({
    ...fix,
    accuracyM: 11,
    altitudeM: 1000 + 15 * Math.sin(second / 90),
    speedMps: null,
  }));
  const { history } = await recordInApp(fixes);
  for (const key of ['distanceM', 'ascentM']) {
    const values = history.map((statistics) => statistics[key]);
    expect(values).toEqual([...values].sort((first, second) => first - second));
  }
});
