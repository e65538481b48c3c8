import type { LocalizationStore } from '../../i18n/localizationStore';
import type { Services } from '../../services/services';
import type { DocumentStorage } from '../../storage/documentStorage';
import type { LocationStore } from '../location/locationStore';
import type { RecordingStore } from '../recording/recordingTypes';
import type { SettingsStore } from '../settings/settingsStore';
import type { TileStore } from '../tiles/tileStore';
import { createGuidanceRepository } from './guidanceRepository';
import { createGuidanceStore, type GuidanceStore } from './guidanceStore';
import { createFaultStore, type FaultStore } from './subscribers/faults';
import { connectNotification } from './subscribers/notification';
import { connectPersistence } from './subscribers/persistence';
import { connectSpeech } from './subscribers/speech';
import { connectVibration } from './subscribers/vibration';

interface GuidanceDependencies {
  services: Services;
  storage: DocumentStorage;
  tileStore: TileStore;
  settings: SettingsStore;
  localization: LocalizationStore;
  location: LocationStore;
  recording: RecordingStore;
}

/** Creates the guidance store with its subscribers, which all run with no component mounted. */
export function createGuidance(
  dependencies: GuidanceDependencies,
): GuidanceStore & { faults: FaultStore } {
  const { services, storage, settings, localization } = dependencies;
  const repository = createGuidanceRepository(storage);
  const guidance = createGuidanceStore({ ...dependencies, repository });
  const faults = createFaultStore();

  connectVibration(guidance, services.vibration, settings);
  connectSpeech(
    guidance,
    { speech: services.speech, localization, settings },
    faults.createReporter('speech'),
  );
  connectNotification(guidance, dependencies, faults.createReporter('foregroundService'));
  connectPersistence(guidance, repository, faults.createReporter('storage'));
  return { ...guidance, faults };
}
