import { createTrack } from '@forcella/test/builders/track';
import { listRecordings, recordTwoMinutes, startGuidance } from './support/scenarios';

/** 300 m on from the end of `CORNER_TRACK`, which is 1 km long. */
const WAY_BEYOND = createTrack([
  [29_400, 400, 1100],
  [29_100, 400, 1100],
]);

describe('at the destination', () => {
  async function walkBeyondDestination() {
    const { app, walker } = await startGuidance();
    await walker.walkToEnd();
    await app.walkPath(WAY_BEYOND);
    return app;
  }

  it('says that the recording ends there', async () => {
    const app = await walkBeyondDestination();
    expect(app.getText()).toContain('Recording ends at the destination');
  });

  it('saves the way up to it by default', async () => {
    const app = await walkBeyondDestination();
    await app.tap('Done', 'Stop and save', 'Save');
    expect(listRecordings(app)).toMatchObject([{ distanceM: expect.closeTo(1000, -2) }]);
  });

  it('saves the way beyond it on request', async () => {
    const app = await walkBeyondDestination();
    await app.tap('Done', 'Stop and save', 'End at the destination', 'Save');
    expect(listRecordings(app)).toMatchObject([{ distanceM: expect.closeTo(1300, -2) }]);
  });
});

it('shows in guidance that the recording was paused from the Map tab', async () => {
  const { app, walker } = await startGuidance();
  await walker.walkTo(100);
  await app.tap('Minimise navigation', 'Map', /^Record/, 'Pause', 'Back', /^Back to navigation/);
  expect(app.getText()).toContain('Recording paused');
});

it('says that the position of a moment with no signal is uncertain', async () => {
  const app = await recordTwoMinutes();
  app.setSignal(false);
  await app.holdPosition(40);
  await app.tap('Add a moment');
  expect(app.getText()).toContain('the position is uncertain');
});
