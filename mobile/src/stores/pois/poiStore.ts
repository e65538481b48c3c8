import { coordinateSchema } from '@forcella/core/geometry/schemas';
import { normalizeName } from '@forcella/core/model/name';
import { POI_CATEGORIES, type Poi } from '@forcella/core/model/poi';
import type { SlicedTask } from '@forcella/core/tasks/slicedTask';
import { z } from 'zod';
import { createObservable, type Observable } from '../../events/observable';
import type { Services } from '../../services/services';
import { createCollectionLoader } from '../../storage/collectionLoader';
import { encodeDocument, type DocumentKey, type PendingInsert } from '../../storage/documentKey';
import type { DocumentStorage } from '../../storage/documentStorage';
import { sortNewestFirst } from '../sortNewestFirst';

export const POIS_PREFIX = 'pois/';

export const poiSchema = coordinateSchema.extend({
  id: z.string().min(1),
  name: z.string().min(1),
  category: z.enum(POI_CATEGORIES),
  note: z.string(),
  createdAtMs: z.number(),
});

interface PoiState {
  isLoaded: boolean;
  /** Newest first. */
  pois: readonly Poi[];
  /** Number of stored POIs that cannot be read. They stay in storage. */
  corruptCount: number;
}

export type PoiInput = Omit<Poi, 'id' | 'createdAtMs'> & { id?: string };

/** A change reaches the state once it is stored. When it rejects, nothing has changed. */
export interface PoiStore extends Observable<PoiState> {
  /** A later call reads only the POIs that were corrupt. */
  loadState: () => Promise<void>;
  /** Adds a POI, or replaces the one with `input.id`. */
  savePoi: (input: PoiInput) => Promise<Poi>;
  deletePoi: (id: string) => Promise<void>;
  prepareInsert: (pois: readonly Poi[]) => SlicedTask<PendingInsert>;
}

interface PoiStoreDependencies extends Pick<Services, 'clock' | 'createId'> {
  storage: DocumentStorage;
}

export function getPoiKey(id: string): DocumentKey<Poi> {
  return { name: POIS_PREFIX + id, schema: poiSchema };
}

export function createPoiStore({ storage, clock, createId }: PoiStoreDependencies): PoiStore {
  const { getState, setState, subscribe } = createObservable<PoiState>({
    isLoaded: false,
    pois: [],
    corruptCount: 0,
  });

  const loadPois = createCollectionLoader(storage, POIS_PREFIX, poiSchema);

  function publishPois(added: readonly Poi[], removedId?: string): void {
    const kept = getState().pois.filter(({ id }) => id !== removedId);
    setState({ ...getState(), pois: sortNewestFirst(kept.concat(added)) });
  }

  return {
    getState,
    subscribe,
    async loadState() {
      if (getState().isLoaded && getState().corruptCount === 0) return;
      const { values, corruptNames } = await loadPois();
      const poiById = new Map(values.concat(getState().pois).map((poi) => [poi.id, poi]));
      const pois = sortNewestFirst(Array.from(poiById.values()));
      setState({ isLoaded: true, pois, corruptCount: corruptNames.length });
    },
    async savePoi({ id = createId(), name, category, note, lat, lon }) {
      const previous = getState().pois.find((poi) => poi.id === id);
      const createdAtMs = previous?.createdAtMs ?? clock.getTimestampMs();
      const poi = { id, name: normalizeName(name), category, note, lat, lon, createdAtMs };
      await storage.writeDocument(getPoiKey(id), poi);
      publishPois([poi], id);
      return poi;
    },
    async deletePoi(id) {
      await storage.removeDocument(getPoiKey(id));
      publishPois([], id);
    },
    *prepareInsert(pois) {
      const documents = [];
      for (const poi of pois) {
        yield documents.length / pois.length;
        documents.push(encodeDocument(getPoiKey(poi.id), poi));
      }
      return { documents, publishInsert: () => publishPois(pois) };
    },
  };
}
