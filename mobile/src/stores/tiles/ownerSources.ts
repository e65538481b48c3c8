import type { Track } from '@forcella/core/model/track';
import {
  CORRIDOR_MARGIN_M,
  DATA_TILE_KINDS,
  listCorridorTileKeys,
  listRegionTileKeys,
} from '@forcella/core/offline/dataTiles';
import type { GrowingCorridor } from '@forcella/core/offline/growingCorridor';
import { getTourTrack } from '@forcella/core/tours/tourRecord';
import type { Observable } from '../../events/observable';
import { runInSlices } from '../../tasks/runInSlices';
import type { GuidanceState } from '../guidance/guidanceState';
import type { RecordingState, RecordingStore } from '../recording/recordingTypes';
import { REGIONS_PREFIX } from '../regions/offlineRegion';
import type { RegionStore } from '../regions/regionStore';
import { SUMMARY_PREFIX } from '../routes/routeDocuments';
import type { RouteStore } from '../routes/routeStore';
import { type DownloadedTourStore, TOUR_SUMMARIES_PREFIX } from '../tours/downloadedTourStore';
import { selectAutomaticDownloads, sortByLatestUpdate } from './meteredLimit';

/** An owner's id is the name of its document, which exists even while it cannot be read. */
export const OWNER_DOCUMENT_PREFIXES = [SUMMARY_PREFIX, TOUR_SUMMARIES_PREFIX, REGIONS_PREFIX];
export const OUTING_OWNER_ID = 'outing';
/** A recording's corridor is extended after this distance, which is well within its margin. */
const RECORDING_STEP_M = 500;

export interface OwnerSources {
  guidance: Observable<GuidanceState>;
  recording: RecordingStore;
  routes: RouteStore;
  tours: DownloadedTourStore;
  regions: RegionStore;
}

/** An owner whose tiles have not been listed yet, since that can mean reading a long track. */
export interface OwnerDescription {
  id: string;
  /** Changes with the tiles. With a string, the list of tiles is stored for the next launch. */
  revision: string | number | object;
  /** Resolves to `undefined` when the owner cannot be read. */
  listTileKeys: () => Promise<string[] | undefined>;
  isPrefetched: boolean;
}

export const getTourOwnerId = (tourId: string) => TOUR_SUMMARIES_PREFIX + tourId;

const listCorridor = (track: Track) => runInSlices(listCorridorTileKeys(track));

/** A further kind of tile or another margin outdates every stored list. */
const getCorridorRevision = (trackRevision: string | number) =>
  [trackRevision, CORRIDOR_MARGIN_M, ...DATA_TILE_KINDS].join();

const getGuidedTrack = (state: GuidanceState) => ('target' in state ? state.target.track : null);

/** Differs between recordings, and rises with each `RECORDING_STEP_M` of one. */
function getRecordingRevision({ session }: RecordingState): number | null {
  if (!session?.pointCount) return null;
  return session.startedAtMs + Math.floor(session.statistics.distanceM / RECORDING_STEP_M);
}

/** With no route, the corridor follows the recording, so that a way back is found with no signal. */
function describeOuting(
  { guidance, recording }: OwnerSources,
  corridor: GrowingCorridor,
): OwnerDescription[] {
  const guidedTrack = getGuidedTrack(guidance.getState());
  const revision = guidedTrack ?? getRecordingRevision(recording.getState());
  if (!revision) return [];
  return [
    {
      id: OUTING_OWNER_ID,
      revision,
      isPrefetched: true,
      listTileKeys: () => runInSlices(corridor.listTileKeys(guidedTrack ?? recording.getTrack())),
    },
  ];
}

const collectIds = (lines: readonly { id: string }[]) => new Set(lines.map(({ id }) => id));

function describeTours(tours: DownloadedTourStore, isMetered: boolean): OwnerDescription[] {
  const latestFirst = tours.getState().slice().reverse();
  const prefetchedIds = collectIds(selectAutomaticDownloads(latestFirst, isMetered));
  return tours.getState().map(({ id, distanceM }) => ({
    id: getTourOwnerId(id),
    revision: getCorridorRevision(distanceM),
    isPrefetched: prefetchedIds.has(id),
    async listTileKeys() {
      const download = await tours.readTour(id);
      return download && listCorridor(getTourTrack(download.tour));
    },
  }));
}

function describeRoutes(routes: RouteStore, isMetered: boolean): OwnerDescription[] {
  const latestFirst = sortByLatestUpdate(routes.getState().summaries);
  const prefetchedIds = collectIds(selectAutomaticDownloads(latestFirst, isMetered));
  return latestFirst.map(({ id, trackHash }) => ({
    id: SUMMARY_PREFIX + id,
    revision: getCorridorRevision(trackHash),
    isPrefetched: prefetchedIds.has(id),
    async listTileKeys() {
      const route = await routes.getRoute(id);
      return route.status === 'found' ? listCorridor(route.value.track) : undefined;
    },
  }));
}

function describeRegions(regions: RegionStore, isMetered: boolean): OwnerDescription[] {
  return regions.getState().regions.map(({ id, bounds, state }) => ({
    id: REGIONS_PREFIX + id,
    revision: bounds,
    // An unfinished region has its own download, which the user can pause.
    isPrefetched: state === 'complete' && !isMetered,
    listTileKeys: () => Promise.resolve(listRegionTileKeys(bounds)),
  }));
}

/** Lists the readable owners, the most urgent first. */
export function describeOwners(
  sources: OwnerSources,
  outingCorridor: GrowingCorridor,
  isMetered: boolean,
): OwnerDescription[] {
  const { tours, routes, regions } = sources;
  return describeOuting(sources, outingCorridor).concat(
    describeTours(tours, isMetered),
    describeRoutes(routes, isMetered),
    describeRegions(regions, isMetered),
  );
}

/** Calls `onChange` when the owners may have changed, but not for a fix or a download's progress. */
export function watchOwners(sources: OwnerSources, onChange: (source: unknown) => void): void {
  function watchSelection<State>(store: Observable<State>, select: (state: State) => unknown) {
    let selection = select(store.getState());
    store.subscribe((state) => {
      if (select(state) === selection) return;
      selection = select(state);
      onChange(store);
    });
  }
  watchSelection(sources.guidance, getGuidedTrack);
  watchSelection(sources.recording, getRecordingRevision);
  watchSelection(sources.tours, (tours) => tours);
  watchSelection(sources.routes, ({ summaries }) => summaries);
  watchSelection(sources.regions, ({ regions }) => regions.length);
  watchSelection(sources.regions, ({ corruptIds }) => corruptIds.length);
  watchSelection(sources.regions, ({ completeRegions }) => completeRegions);
}
