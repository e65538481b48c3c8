import { fileURLToPath } from 'node:url';
import type { PremiumMap } from '@forcella/core/api/serverInfo';
import type { Coordinate } from '@forcella/core/model/track';
import type { WayAttributes } from '@forcella/server/routing/wayRules';
import type { TileSource } from '@forcella/server/tiles/tileSource';
import type { PlaceId } from './network/places';
import { getSquareBounds, MAPPED_RADIUS_M } from './plane';

function getDataPath(fileName: string): string {
  return fileURLToPath(new URL(`data/${fileName}`, import.meta.url));
}

/** What `npm run generate-sample-region` writes and the fake server reads. */
export const SAMPLE_FILES = {
  elevation: getDataPath('elevation.tif'),
  /** A `SampleNetwork`. */
  network: getDataPath('network.json'),
  /** The coordinate of each `PlaceId`. */
  places: getDataPath('places.json'),
  /** Entries are named `<tile set>/<z>/<x>/<y>`. */
  tiles: getDataPath('tiles.zip'),
  track: getDataPath('sample-track.gpx'),
};

export type SampleTileSources = Record<'base' | 'junctions' | 'premium', TileSource>;

export interface SampleNetwork {
  places: Record<PlaceId, Coordinate>;
  ways: { attributes: WayAttributes; positions: [lon: number, lat: number][] }[];
}

export const SAMPLE_PREMIUM_MAP: PremiumMap = {
  id: 'publisher',
  name: 'Larchtal 1:50,000 (sample)',
  attribution: 'Generated sample map',
  bounds: getSquareBounds(MAPPED_RADIUS_M),
  minZoom: 8,
  maxZoom: 13,
};
