import { phone, resetPhone } from '../../../jest/nativeModules';
import { phoneOfflinePackService as packs } from './phoneOfflinePackService';

const DEFINITION = {
  id: 'region-1',
  styleUrl: 'https://forcella.example/style.json',
  bounds: [11, 46, 12, 47],
  minZoom: 8,
  maxZoom: 14,
};
const listener = { onStatus: jest.fn(), onRequestFailed: jest.fn() };
const getLastStatus = () => listener.onStatus.mock.lastCall[0];

beforeEach(async () => {
  resetPhone();
  jest.clearAllMocks();
  await packs.startDownload(DEFINITION, listener);
});
afterEach(() => packs.deletePack(DEFINITION.id));

it('creates a pack for the style, bounds and zooms', () => {
  expect(phone.packs).toMatchObject([
    { mapStyle: DEFINITION.styleUrl, bounds: [11, 46, 12, 47], minZoom: 8, maxZoom: 14 },
  ]);
});

it('reports a size above 2 GiB', () => {
  phone.advancePacks({ completedCount: 10, requiredCount: 10, sizeBytes: 2.2e9 });
  expect(getLastStatus()).toMatchObject({ isComplete: true, sizeBytes: 2.2e9 });
});

it('does not report a pack with no resources as complete', () => {
  phone.advancePacks({ completedCount: 0, requiredCount: 0 });
  expect(getLastStatus().isComplete).toBe(false);
});

it('reports a failed request', () => {
  phone.failPackRequest();
  expect(listener.onRequestFailed).toHaveBeenCalledTimes(1);
});

it('pauses the pack', async () => {
  await packs.pauseDownload(DEFINITION.id);
  expect(phone.packs).toMatchObject([{ isActive: false }]);
});

it('resumes the same pack after a pause', async () => {
  await packs.pauseDownload(DEFINITION.id);
  await packs.startDownload(DEFINITION, listener);
  phone.advancePacks({ completedCount: 64, requiredCount: 100 });
  expect(phone.packs).toHaveLength(1);
  expect(getLastStatus().completedResourceCount).toBe(64);
});

it('reports a pack that was complete before it was resumed', async () => {
  phone.advancePacks({ completedCount: 10, requiredCount: 10 });
  listener.onStatus.mockClear();
  await packs.startDownload(DEFINITION, listener);
  expect(getLastStatus().isComplete).toBe(true);
});

it('frees the space of a deleted pack', async () => {
  phone.advancePacks({ completedCount: 64, requiredCount: 100, sizeBytes: 1e6 });
  await packs.deletePack(DEFINITION.id);
  expect(phone).toMatchObject({ packs: [], ambientCacheBytes: 0 });
});
