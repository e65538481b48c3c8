import type { Observable } from '../../events/observable';
import type { Services } from '../../services/services';
import type { DocumentStorage } from '../../storage/documentStorage';
import { createGuidanceRepository } from '../guidance/guidanceRepository';
import { createGuidanceStore, type GuidanceStore } from '../guidance/guidanceStore';
import { createFaultStore, type FaultStore } from '../guidance/subscribers/faults';
import { connectNotification } from '../guidance/subscribers/notification';
import { connectPersistence } from '../guidance/subscribers/persistence';
import { connectSpeech } from '../guidance/subscribers/speech';
import { connectVibration } from '../guidance/subscribers/vibration';
import type { LocalizationStore } from '../localization/localizationStore';
import type { LocationStore } from '../location/locationStore';
import type { PoiStore } from '../pois/poiStore';
import { createRecordingStore } from '../recording/recordingStore';
import type { RecordingStore } from '../recording/recordingTypes';
import { createReroutingStore, type ReroutingStore } from '../rerouting/reroutingStore';
import type { RouteStore } from '../routes/routeStore';
import type { DeviceRouter } from '../routing/router';
import type { SettingsStore } from '../settings/settingsStore';
import type { TileStore } from '../tiles/tileStore';
import { createOutingStore, type OutingStore } from './outingStore';
import { createPowerMonitor, type PowerWarnings } from './powerMonitor';
import { connectWatchdog } from './watchdog';

interface OutingDependencies {
  services: Services;
  storage: DocumentStorage;
  tileStore: TileStore;
  router: DeviceRouter;
  settings: SettingsStore;
  localization: LocalizationStore;
  location: LocationStore;
  routes: RouteStore;
  pois: PoiStore;
  entitlement: Observable<{ pro: boolean }>;
}

interface OutingStores {
  outing: OutingStore;
  guidance: GuidanceStore & { faults: FaultStore; powerWarnings: Observable<PowerWarnings> };
  recording: RecordingStore;
  rerouting: ReroutingStore;
}

/** Creates the outing with its two parts and their subscribers. All run with no component mounted. */
export function createOuting(dependencies: OutingDependencies): OutingStores {
  const { services, storage, settings, localization, location } = dependencies;
  const repository = createGuidanceRepository(storage, services.errorLog);
  const guidance = createGuidanceStore({ ...dependencies, repository });
  const recording = createRecordingStore(dependencies);
  const outing = createOutingStore({ services, location, guidance, recorder: recording });
  const rerouting = createReroutingStore({ ...dependencies, outing, guidance, recording });
  const faults = createFaultStore(services.errorLog);
  const powerWarnings = createPowerMonitor({ ...dependencies, outing, guidance });

  connectWatchdog({ ...dependencies, outing });
  connectVibration(guidance, services.vibration, settings);
  connectSpeech(
    guidance,
    { speech: services.speech, localization, settings },
    faults.createReporter('speech'),
  );
  connectNotification(
    { ...dependencies, outing, guidance, recording },
    faults.createReporter('foregroundService'),
  );
  connectPersistence(guidance, repository, services.clock, faults.createReporter('storage'));
  return { outing, guidance: { ...guidance, faults, powerWarnings }, recording, rerouting };
}
