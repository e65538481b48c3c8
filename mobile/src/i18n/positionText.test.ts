import { findNearestLandmark } from '@forcella/core/places/nearestLandmark';
import { launchStores } from '@forcella/test/builders/stores';
import { createPoint, ORIGIN } from '@forcella/test/builders/track';
import { formatPositionMessage } from './positionText';

const FIX = { ...ORIGIN, accuracyM: 8, timestampMs: new Date(2026, 5, 21, 14, 5).getTime() };
const PEAK = { ...createPoint([0, 900]), kind: 'peak', name: 'Horn' };

async function formatLines(hutPoint, overrides = {}) {
  const { stores } = await launchStores();
  const nearest = findNearestLandmark(
    [PEAK, { ...createPoint(hutPoint), kind: 'hut', name: 'Zirmhütte' }],
    FIX,
  );
  const report = { fix: FIX, isOld: false, altitudeM: 2123, nearest, ...overrides };
  return formatPositionMessage(stores.localization.getState(), report)
    .replace(/\u00a0/g, ' ')
    .split('\n');
}

it('tells the position as seen from the nearest landmark', async () => {
  expect(await formatLines([-320, -320])).toEqual([
    'My position: 46.50000, 11.50000',
    '450 m north-east of Zirmhütte',
    'Altitude: 2,123 m',
    'Accuracy: ±8 m',
    '21 Jun 2026, 14:05',
  ]);
});

it('gives no direction at the landmark', async () => {
  expect((await formatLines([10, 0]))[1]).toBe('At Zirmhütte');
});

it('calls an old fix the last known position', async () => {
  expect((await formatLines([10, 0], { isOld: true }))[0]).toMatch(/^My last known position/);
});
