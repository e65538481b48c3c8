import { DEFAULT_ACTIVITY_BY_PROFILE } from '@forcella/core/model/activity';
import type { ErrorLog } from '../../services/error-log/errorLog';
import type { MonitoredStorage } from '../../storage/monitoredStorage';
import type { LocalizationStore } from '../localization/localizationStore';
import { getPoiKey, POIS_PREFIX, type PoiStore } from '../pois/poiStore';
import { SUMMARY_PREFIX } from '../routes/routeDocuments';
import type { RouteStore } from '../routes/routeStore';
import type { SettingsStore } from '../settings/settingsStore';
import {
  TOUR_DETAILS_PREFIX,
  TOUR_SUMMARIES_PREFIX,
  type DownloadedTourStore,
} from '../tours/downloadedTourStore';
import { getRatingKey, RATINGS_PREFIX, type RatingStore } from '../tours/ratingStore';
import { readRecoveryStatus, type RecoveryStatus } from './recoveryStatus';

/** `tours` includes the ratings. */
export type RepairScope = 'routes' | 'pois' | 'tours';

export interface RepairRequest {
  scope: RepairScope;
  confirmDeletion: (corruptCount: number) => Promise<boolean>;
}

interface RepairDependencies {
  storage: MonitoredStorage;
  errorLog: ErrorLog;
  settings: SettingsStore;
  localization: LocalizationStore;
  routes: RouteStore;
  pois: PoiStore;
  tours: { downloads: DownloadedTourStore; ratings: RatingStore };
}

interface Collection {
  /** An item's documents are named by these and its id. */
  prefixes: string[];
  loadState: () => Promise<void>;
  /** Rejects when the device fails a read. */
  recoverItem: (id: string) => Promise<RecoveryStatus>;
  deleteItem: (id: string) => Promise<void>;
}

function describeCollections(dependencies: RepairDependencies): Record<RepairScope, Collection[]> {
  const { storage, settings, localization, routes, pois, tours } = dependencies;
  const routeDetails = {
    name: localization.getState().t('routes.repair.routeName'),
    activity: DEFAULT_ACTIVITY_BY_PROFILE[settings.getState().defaultProfile],
  };
  return {
    routes: [
      {
        prefixes: [SUMMARY_PREFIX],
        loadState: routes.loadState,
        recoverItem: (id) => routes.recoverRoute(id, routeDetails),
        deleteItem: routes.deleteCorruptRoute,
      },
    ],
    pois: [
      {
        prefixes: [POIS_PREFIX],
        loadState: pois.loadState,
        recoverItem: (id) => readRecoveryStatus(storage, getPoiKey(id)),
        deleteItem: pois.deletePoi,
      },
    ],
    tours: [
      {
        prefixes: [TOUR_SUMMARIES_PREFIX, TOUR_DETAILS_PREFIX],
        loadState: tours.downloads.loadState,
        recoverItem: tours.downloads.recoverTour,
        deleteItem: tours.downloads.removeTour,
      },
      {
        prefixes: [RATINGS_PREFIX],
        loadState: tours.ratings.loadState,
        recoverItem: (id) => readRecoveryStatus(storage, getRatingKey(id)),
        deleteItem: (id) => tours.ratings.setRating(id, null),
      },
    ],
  };
}

function listUnreadableIds(storage: MonitoredStorage, prefixes: string[]): Set<string> {
  const names = Array.from(storage.unreadableNames.getState());
  return new Set(
    prefixes.flatMap((prefix) =>
      names.filter((name) => name.startsWith(prefix)).map((name) => name.slice(prefix.length)),
    ),
  );
}

/**
 * Reads the unreadable items again, recovers what it can, and deletes the corrupt rest once the user
 * confirms. An item for which the device fails a read or a write stays, and counts as failed.
 */
export async function repairData(
  { scope, confirmDeletion }: RepairRequest,
  dependencies: RepairDependencies,
) {
  const { storage, errorLog } = dependencies;
  const collections = describeCollections(dependencies)[scope];
  const counts = { recoveredCount: 0, failedCount: 0 };
  const deletions: (() => Promise<void>)[] = [];
  for (const { prefixes, loadState, recoverItem, deleteItem } of collections) {
    await loadState();
    for (const id of listUnreadableIds(storage, prefixes)) {
      const status = await errorLog.runBestEffort('repair.recoverItem', () => recoverItem(id));
      if (status === undefined) counts.failedCount++;
      if (status === 'recovered') counts.recoveredCount++;
      if (status === 'corrupt') deletions.push(() => deleteItem(id));
    }
  }
  if (deletions.length > 0 && (await confirmDeletion(deletions.length)))
    for (const deleteItem of deletions) await deleteItem();
  for (const { loadState } of collections) await loadState();
  return counts;
}
