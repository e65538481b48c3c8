import { fileURLToPath } from 'node:url';
import type { PremiumMap } from '@forcella/core/api/serverInfo';
import type { TileSource } from '@forcella/server/tiles/tileSource';
import { getSquareBounds, MAPPED_RADIUS_M } from './plane';

function getDataPath(fileName: string): string {
  return fileURLToPath(new URL(`data/${fileName}`, import.meta.url));
}

/** What `npm run generate-sample-region` writes and the fake server reads. */
export const SAMPLE_FILES = {
  elevation: getDataPath('elevation.tif'),
  /** The coordinate of each `PlaceId`. */
  places: getDataPath('places.json'),
  /** Entries are named `<tile set>/<z>/<x>/<y>`. */
  tiles: getDataPath('tiles.zip'),
  track: getDataPath('sample-track.gpx'),
};

export type SampleTileSources = Record<'base' | 'junctions' | 'places' | 'premium', TileSource>;

export const SAMPLE_PREMIUM_MAP: PremiumMap = {
  id: 'publisher',
  name: 'Larchtal 1:50,000 (sample)',
  attribution: 'Generated sample map',
  bounds: getSquareBounds(MAPPED_RADIUS_M),
  minZoom: 8,
  maxZoom: 13,
};
