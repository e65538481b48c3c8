import { normalizeName, truncateText } from '../model/name';
import { MAX_NAME_LENGTH } from '../model/route';
import { scaleProgress } from '../tasks/scaleProgress';
import type { SlicedTask } from '../tasks/slicedTask';
import { cleanElevations } from './cleanElevations';
import { cleanPositions } from './cleanPositions';
import { cleanTimes } from './cleanTimes';
import { createContentCollector } from './contentCollector';
import { GpxError } from './gpxError';
import { isLine, MAX_GPX_SIZE_BYTES, type GpxImport } from './gpxModel';
import { readElements } from './readElements';

const DEFAULT_NAME = 'GPX';

/** Lets a caller refuse a file before it reads the bytes. */
export function checkGpxSize(sizeBytes: number): void {
  if (sizeBytes > MAX_GPX_SIZE_BYTES) throw new GpxError('tooLarge', String(sizeBytes));
}

/** Gives `baseName` to the items that have no name, with a number when there are several. */
function assignMissingNames(items: { name: string }[], baseName: string): void {
  const unnamedItems = items.filter(({ name }) => name === '');
  unnamedItems.forEach((item, index) => {
    const suffix = unnamedItems.length > 1 ? ` ${index + 1}` : '';
    item.name = truncateText(baseName, MAX_NAME_LENGTH - suffix.length) + suffix;
  });
}

/** Removes faulty values from the routes of `content`, and the routes that are no line then. */
function* cleanRoutes(content: GpxImport): SlicedTask<void> {
  for (const route of content.routes) {
    const pointCount = route.track.length;
    // Elevations are judged by positions and times.
    const times = yield* cleanTimes(yield* cleanPositions(route.track));
    const elevations = yield* cleanElevations(times.track);
    route.track = elevations.track;
    if (elevations.isSmoothed) content.skipped.noisyProfileCount++;
    content.skipped.pointCount += pointCount - (isLine(route) ? route.track.length : 0);
    content.skipped.elevationCount += elevations.faultyCount;
    content.skipped.timeCount += times.faultyCount;
  }
  content.routes = content.routes.filter(isLine);
}

/**
 * Reads the tracks, routes and waypoints of a GPX 1.0 or 1.1 file, or throws a `GpxError`. An item
 * with no name takes the name in the file's metadata, or else `fileName`.
 */
export function* importGpx(bytes: Uint8Array, fileName: string): SlicedTask<GpxImport> {
  checkGpxSize(bytes.length);
  if (bytes.length === 0) throw new GpxError('empty');
  const collector = createContentCollector();
  yield* readElements(bytes, collector.addElement);
  const { content, documentName } = collector.finishContent();
  yield* scaleProgress(cleanRoutes(content), 1, 1);
  if (content.routes.length + content.waypoints.length === 0) throw new GpxError('empty');
  const baseName =
    documentName || normalizeName(fileName.replace(/(\.gpx|\.xml)+$/i, '')) || DEFAULT_NAME;
  assignMissingNames(content.routes, baseName);
  assignMissingNames(content.waypoints, baseName);
  return content;
}
