import { encodeDocument, type EncodedDocument } from '../../storage/documentKey';
import { DEFAULT_MAP_STATE, MAP_KEY } from '../map/mapStore';
import {
  getRegionKey,
  NO_PROGRESS,
  type OfflineRegion,
  offlineRegionSchema,
  REGIONS_PREFIX,
} from '../regions/offlineRegion';
import { DEFAULT_SETTINGS, SETTINGS_KEY } from '../settings/settingsStore';
import { getRatingKey, RATINGS_PREFIX, ratingSchema } from '../tours/ratingStore';
import type { Manifest } from './backupFormat';
import { listOccupiedIds, type BackupDependencies } from './backupTask';

type PreferencePlan = Awaited<ReturnType<typeof planPreferences>>;

const isEqual = (first: unknown, second: unknown) =>
  JSON.stringify(first) === JSON.stringify(second);

const hasFields = (changes: object) => Object.keys(changes).length > 0;

/** Returns the fields of `archived` that differ from `current`, where that still has its default. */
function selectChanges<State extends object>(
  archived: Partial<State>,
  current: State,
  defaults: State,
): Partial<State> {
  const changes: Partial<State> = {};
  for (const key of Object.keys(archived) as (keyof State)[]) {
    if (isEqual(current[key], defaults[key]) && !isEqual(current[key], archived[key])) {
      changes[key] = archived[key];
    }
  }
  return changes;
}

/** A region is restored without its map, and paused: the user decides when to download it. */
async function planRegions(manifest: Manifest, { storage, regions }: BackupDependencies) {
  const readableIds = new Set(regions.getState().regions.map(({ id }) => id));
  const storedIds = await listOccupiedIds(
    storage,
    REGIONS_PREFIX,
    offlineRegionSchema,
    readableIds,
  );
  const storedBounds = new Set(regions.getState().regions.map(({ bounds }) => bounds.join()));
  return manifest.regions
    .filter(({ id, bounds }) => !storedIds.has(id) && !storedBounds.has(bounds.join()))
    .map((region): OfflineRegion => ({ ...region, ...NO_PROGRESS, state: 'paused' }));
}

/** Finds the settings, map layers, ratings and regions of `manifest` that this phone lacks. */
export async function planPreferences(manifest: Manifest, dependencies: BackupDependencies) {
  const { storage, settings, map, ratings } = dependencies;
  const ratedTourIds = await listOccupiedIds(
    storage,
    RATINGS_PREFIX,
    ratingSchema,
    ratings.getState(),
  );
  // Some layers exclude each other, so they are restored together or not at all.
  const hasDefaultLayers = !hasFields(
    selectChanges({ ...map.getState(), viewport: null }, DEFAULT_MAP_STATE, DEFAULT_MAP_STATE),
  );
  const mapLayers = hasDefaultLayers ? manifest.mapLayers : undefined;
  return {
    settings: selectChanges(manifest.settings, settings.getState(), DEFAULT_SETTINGS),
    mapLayers: selectChanges(mapLayers ?? {}, map.getState(), DEFAULT_MAP_STATE),
    ratings: manifest.ratings.filter(({ tourId }) => !ratedTourIds.has(tourId)),
    regions: await planRegions(manifest, dependencies),
  };
}

export function encodePreferences(
  plan: PreferencePlan,
  { settings, map }: BackupDependencies,
): EncodedDocument[] {
  const documents = [
    ...plan.ratings.map((rating) => encodeDocument(getRatingKey(rating.tourId), rating)),
    ...plan.regions.map((region) => encodeDocument(getRegionKey(region.id), region)),
  ];
  if (hasFields(plan.settings)) {
    documents.push(encodeDocument(SETTINGS_KEY, { ...settings.getState(), ...plan.settings }));
  }
  if (hasFields(plan.mapLayers)) {
    documents.push(encodeDocument(MAP_KEY, { ...map.getState(), ...plan.mapLayers }));
  }
  return documents;
}

/** Updates the stores, once the documents of `plan` are committed. */
export async function publishPreferences(
  plan: PreferencePlan,
  { settings, map, ratings, regions }: BackupDependencies,
): Promise<void> {
  regions.publishRegions(plan.regions);
  // A write of the viewport or of a setting can be waiting for the commit, with the earlier values.
  if (hasFields(plan.mapLayers)) map.updateState(plan.mapLayers);
  await ratings.loadState();
  const settingChanges = selectChanges(plan.settings, settings.getState(), DEFAULT_SETTINGS);
  if (hasFields(settingChanges)) await settings.updateState(settingChanges);
}
