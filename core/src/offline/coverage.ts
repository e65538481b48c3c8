import { TILE_SETS, type TileSet } from '../api/tileSets';
import { containsCoordinate, intersectsBounds } from '../geometry/bounds';
import { densifyLine } from '../geometry/densifyLine';
import { getTileBounds, type TileAddress } from '../geometry/tiles';
import type { ExtraLayerId } from '../map-style/offlineStyle';
import type { Bounds } from '../model/bounds';
import type { Coordinate, Track } from '../model/track';
import { MIN_REGION_ZOOM, type RegionDefinition } from './regionDefinition';

/** A segment is sampled every 100 m, so a narrower gap between two regions is not detected. */
const MAX_GAP_M = 100;

/** `coarse` is full coverage at zooms that leave out small paths. */
type Coverage = 'full' | 'coarse' | 'partial' | 'none';

/** Returns the parts of `area` outside `hole`, as up to four rectangles. */
function subtractRectangle(area: Bounds, hole: Bounds): Bounds[] {
  const [west, south, east, north] = area;
  const holeWest = Math.max(west, hole[0]);
  const holeSouth = Math.max(south, hole[1]);
  const holeEast = Math.min(east, hole[2]);
  const holeNorth = Math.min(north, hole[3]);
  if (holeWest >= holeEast || holeSouth >= holeNorth) return [area];
  const parts: Bounds[] = [
    [west, south, east, holeSouth],
    [west, holeNorth, east, north],
    [west, holeSouth, holeWest, holeNorth],
    [holeEast, holeSouth, east, holeNorth],
  ];
  return parts.filter((part) => part[0] < part[2] && part[1] < part[3]);
}

/** Returns the parts of `area` that no region covers, as rectangles that do not overlap. */
export function getUncoveredAreas(area: Bounds, regions: readonly Bounds[]): Bounds[] {
  return regions.reduce(
    (areas, region) => areas.flatMap((part) => subtractRectangle(part, region)),
    [area],
  );
}

function findRegion(regions: readonly Bounds[], point: Coordinate): Bounds | undefined {
  return regions.find((region) => containsCoordinate(region, point));
}

function isSegmentCovered(start: Coordinate, end: Coordinate, regions: readonly Bounds[]): boolean {
  return densifyLine([start, end], MAX_GAP_M).every((point) => findRegion(regions, point));
}

function getAreaCoverage(track: Track, regions: readonly Bounds[]): Coverage {
  if (regions.length === 0) return 'none';
  let coveredCount = 0;
  // Consecutive points mostly lie in the same region, so that one is tested first.
  let lastRegion: Bounds | undefined;
  for (let index = 0; index < track.length; index++) {
    const point = track[index];
    if (!lastRegion || !containsCoordinate(lastRegion, point)) {
      const isLeavingRegion = lastRegion !== undefined && !point.isAfterBreak;
      if (isLeavingRegion && !isSegmentCovered(track[index - 1], point, regions)) return 'partial';
      lastRegion = findRegion(regions, point);
    }
    if (lastRegion) coveredCount++;
    if (coveredCount > 0 && coveredCount <= index) return 'partial';
  }
  return coveredCount > 0 ? 'full' : 'none';
}

export function getTrackCoverage(track: Track, regions: readonly RegionDefinition[]): Coverage {
  const getCoverageAtZoom = (zoom: number) =>
    getAreaCoverage(
      track,
      regions.filter(({ maxZoom }) => maxZoom >= zoom).map(({ bounds }) => bounds),
    );
  if (getCoverageAtZoom(TILE_SETS.base.maxZoom) === 'full') return 'full';
  const coverage = getCoverageAtZoom(0);
  return coverage === 'full' ? 'coarse' : coverage;
}

/**
 * Returns the region from which a raster layer may be drawn at `point`. A region's low-zoom tiles
 * reach far beyond it, and would be stretched over a sharper region that lacks the layer.
 */
export function findLayerRegion(
  regions: readonly RegionDefinition[],
  layerId: ExtraLayerId,
  tileSet: TileSet,
  point: Coordinate,
): RegionDefinition | undefined {
  const localRegions = regions.filter(({ bounds }) => containsCoordinate(bounds, point));
  const sharpestZoom = Math.max(tileSet.minZoom, ...localRegions.map(({ maxZoom }) => maxZoom));
  const requiredZoom = Math.min(sharpestZoom, tileSet.maxZoom, TILE_SETS.base.maxZoom);
  return localRegions.find(
    ({ layerIds, maxZoom }) => layerIds.includes(layerId) && maxZoom >= requiredZoom,
  );
}

/** Whether a region holds a tile of the free maps, or of the raster layer `layerId`. */
export function isTileDownloaded(
  regions: readonly RegionDefinition[],
  address: TileAddress,
  layerId: string | null,
): boolean {
  return regions.some(
    ({ bounds, layerIds, maxZoom }) =>
      address.z >= MIN_REGION_ZOOM &&
      address.z <= maxZoom &&
      (layerId === null || layerIds.some((id) => id === layerId)) &&
      intersectsBounds(bounds, getTileBounds(address)),
  );
}
