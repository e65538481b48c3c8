import { createHttpClient } from '../api/httpClient';
import { createObservable } from '../events/observable';
import type { Services } from '../services/services';
import { createMonitoredStorage } from '../storage/monitoredStorage';
import { createBackupTasks } from './backup/createBackupTasks';
import { createEntitlementStore } from './entitlement/entitlementStore';
import { createPremiumTokenStore } from './entitlement/premiumTokenStore';
import { createImportStore } from './import/importStore';
import { createLocalizationStore } from './localization/localizationStore';
import { createLocationStore } from './location/locationStore';
import { createMapStore } from './map/mapStore';
import { createMapTileStore } from './map/mapTileStore';
import { createVisibleRouteStore } from './map/visibleRouteStore';
import { createOuting } from './outing/createOuting';
import { deleteOrphanedPhotos } from './photos/deleteOrphanedPhotos';
import { createPlaceStore } from './places/placeStore';
import { createPlannerStore } from './planner/plannerStore';
import { createPoiStore } from './pois/poiStore';
import { createPromptStore } from './prompts/promptStore';
import { createRegionStore } from './regions/regionStore';
import { repairData, type RepairRequest } from './repair/repairData';
import { createElevationRepair } from './routes/elevationRepair';
import { createRouteStore } from './routes/routeStore';
import { createRouter } from './routing/router';
import { createServerInfoStore } from './server-info/serverInfoStore';
import { createSettingsStore } from './settings/settingsStore';
import { measureStorageUse } from './storage-use/measureStorageUse';
import { createHeightSource } from './terrain/heightSource';
import { createTileOwners } from './tiles/tileOwners';
import { createTileStore } from './tiles/tileStore';
import { createTourCatalog } from './tours/tourCatalog';

export type Stores = ReturnType<typeof createStores>;

/** Creates the app's state, outside React, and starts loading it from storage. */
export function createStores(services: Services) {
  const { clock, createId, errorLog, photos } = services;
  const storage = createMonitoredStorage(services.storage, errorLog);
  const http = createHttpClient(services);
  const tileStore = createTileStore(services, storage, http);
  const heights = createHeightSource(tileStore);
  const router = createRouter(tileStore);

  const settings = createSettingsStore(storage);
  const localization = createLocalizationStore(settings, services.device);
  const prompts = createPromptStore(localization);
  const entitlement = createEntitlementStore(services, storage, () =>
    prompts.showError(localization.getState().t('pro.ended')),
  );
  const serverInfo = createServerInfoStore(services, storage, http);
  const map = createMapStore(services, storage);
  const premiumToken = createPremiumTokenStore({
    services,
    http,
    entitlement,
    serverInfo,
    map,
    prompts,
    localization,
  });
  const mapTiles = createMapTileStore(services, http, serverInfo);
  const location = createLocationStore(services, settings);

  const routes = createRouteStore({ storage, clock, createId, errorLog, photos });
  const visibleRoutes = createVisibleRouteStore(routes);
  const pois = createPoiStore({ storage, clock, createId });
  const { outing, guidance, recording, rerouting } = createOuting({
    services,
    storage,
    tileStore,
    router,
    settings,
    localization,
    location,
    routes,
    pois,
    entitlement,
  });
  const gpxImport = createImportStore({ ...services, storage, settings, routes, pois });
  const elevationRepair = createElevationRepair({ services, routes, heights, tileStore });
  const tours = createTourCatalog({
    services,
    storage,
    http,
    tileStore,
    localization,
    location,
    map,
  });
  const regions = createRegionStore({
    services,
    storage,
    http,
    tiles: tileStore,
    entitlement,
    premiumToken,
  });
  const backup = createBackupTasks({
    ...services,
    storage,
    routes,
    pois,
    settings,
    map,
    regions,
    ratings: tours.ratings,
    tours: tours.downloads,
  });
  const listOfflineRegions = () =>
    entitlement.getState().pro ? regions.getState().completeRegions : [];
  const places = createPlaceStore({
    services,
    http,
    tileStore,
    pois,
    localization,
    listOfflineRegions,
  });
  const planner = createPlannerStore({
    services,
    storage,
    http,
    heights,
    router,
    routes,
    settings,
    listOfflineRegions,
  });
  const tileOwners = createTileOwners({
    services,
    storage,
    tileStore,
    guidance,
    recording,
    routes,
    tours: tours.downloads,
    regions,
  });

  const isLoaded = createObservable(false);

  /** A store that fails to load keeps its initial state and does not block the others. */
  async function loadStores(): Promise<void> {
    const { runBestEffort } = errorLog;
    await Promise.all([
      runBestEffort('settings.load', settings.loadState),
      runBestEffort('entitlement.load', entitlement.loadState),
      runBestEffort('serverInfo.load', serverInfo.loadState),
      runBestEffort('map.load', map.loadState),
      runBestEffort('location.load', location.loadState),
      runBestEffort('routes.load', routes.loadState),
      runBestEffort('pois.load', pois.loadState),
      runBestEffort('tours.load', tours.loadState),
      runBestEffort('rerouting.load', rerouting.loadState),
    ]);
    await Promise.all([
      runBestEffort('outing.load', outing.loadState),
      runBestEffort('regions.load', regions.loadState),
    ]);
    await runBestEffort('photos.deleteOrphans', () =>
      deleteOrphanedPhotos(photos, storage, routes),
    );
    gpxImport.watchOpenedFiles();
    isLoaded.setState(true);
    tileOwners.watchSources();
    await runBestEffort('tours.removeOrphanedDetails', tours.downloads.removeOrphanedDetails);
    await runBestEffort('storage.collectGarbage', storage.collectGarbage);
    await routes.upgradeMoments();
  }

  /** A read can fail temporarily, and the process can then live for days. */
  async function reloadUnreadableData(): Promise<void> {
    if (storage.unreadableNames.getState().size === 0) return;
    const loaders = [settings, map, routes, pois, tours, regions].map((store) => store.loadState);
    for (const loadState of [entitlement.reloadCache, serverInfo.reloadCache, ...loaders])
      await errorLog.runBestEffort('stores.reload', loadState);
    tileOwners.updateOwners();
  }

  services.visibility.subscribe((isVisible) => {
    if (isVisible && isLoaded.getState()) void reloadUnreadableData();
  });

  return {
    isLoaded,
    loading: loadStores(),
    unreadableNames: storage.unreadableNames,
    repairData: (request: RepairRequest) =>
      repairData(request, { storage, errorLog, settings, localization, routes, pois, tours }),
    measureStorageUse: () =>
      measureStorageUse({ services, storage, regions, tileOwners, tileStore }),
    tileStore,
    tileOwners,
    heights,
    router,
    settings,
    localization,
    prompts,
    entitlement,
    premiumToken,
    serverInfo,
    map,
    mapTiles,
    location,
    routes,
    elevationRepair,
    visibleRoutes,
    pois,
    outing,
    recording,
    guidance,
    rerouting,
    gpxImport,
    backup,
    tours,
    places,
    planner,
    regions,
  };
}
