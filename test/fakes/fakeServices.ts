import { createEmitter, createObservable } from '@forcella/mobile/src/events/observable';
import type { Services } from '@forcella/mobile/src/services/services';
import { createFakeBilling } from './fakeBilling';
import { createFakeClock } from './fakeClock';
import { createFakeDevice } from './fakeDevice';
import { createFakeErrorLog } from './fakeErrorLog';
import { createFakeFiles } from './fakeFiles';
import { createFakeKeyValueStorage } from './fakeKeyValueStorage';
import { createFakeLocation } from './fakeLocation';
import { createFakeMapRequests } from './fakeMapRequests';
import { createFakeOfflinePacks } from './fakeOfflinePacks';
import { createFakeForegroundService, createFakeSpeech, createFakeVibration } from './fakeOutputs';
import { createFakePhotos } from './fakePhotos';
import { createFakePower } from './fakePower';
import { createFakeTileFiles } from './fakeTileFiles';

export type FakeServices = ReturnType<typeof createFakeServices>;

const rejectRequest: Services['fetch'] = () =>
  Promise.reject(new TypeError('Network request failed'));

/** A phone with a fresh install and an unreachable server. Each fake has controls for tests. */
export function createFakeServices() {
  const connectivity = createObservable(true);
  const visibility = createObservable(true);
  const { location, permissions } = createFakeLocation();
  const headings = createEmitter<number>();
  const services = {
    config: { serverUrl: 'https://forcella.example', supportEmail: 'support@forcella.example' },
    clock: createFakeClock(),
    createId: (): string => crypto.randomUUID(),
    fetch: rejectRequest,
    connectivity,
    meteredConnection: createObservable(false),
    visibility,
    billing: createFakeBilling(connectivity),
    compass: { watchHeading: headings.subscribe, emitHeading: headings.emit },
    device: createFakeDevice(),
    errorLog: createFakeErrorLog(),
    files: createFakeFiles(),
    foregroundService: createFakeForegroundService(visibility, permissions.hasLocationPermission),
    location,
    permissions,
    mapRequests: createFakeMapRequests(),
    offlinePacks: createFakeOfflinePacks(rejectRequest),
    photos: createFakePhotos(),
    power: createFakePower(),
    speech: createFakeSpeech(),
    stopAlert: {
      canAlert: () => Promise.resolve(true),
      scheduleAlert: () => Promise.resolve(),
      cancelAlert: () => Promise.resolve(),
    },
    storage: createFakeKeyValueStorage(),
    tileFiles: createFakeTileFiles(),
    vibration: createFakeVibration(),
  };
  return services satisfies Services;
}

/** Returns the services of the same phone after a kill: its data and time, and no listeners. */
export function createRelaunchedServices({
  storage,
  offlinePacks,
  photos,
  tileFiles,
  fetch,
  clock,
}: FakeServices): FakeServices {
  const services = {
    ...createFakeServices(),
    storage: storage.reopenStorage(),
    offlinePacks: createFakeOfflinePacks(rejectRequest, offlinePacks.resources),
    photos,
    tileFiles,
    fetch,
  };
  services.clock.setTimestampMs(clock.getTimestampMs());
  return services;
}
