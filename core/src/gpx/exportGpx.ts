import { truncateText } from '../model/name';
import { scaleProgress } from '../tasks/scaleProgress';
import type { SlicedTask } from '../tasks/slicedTask';
import {
  MAX_GPX_POINT_COUNT,
  MAX_GPX_SIZE_BYTES,
  type GpxContent,
  type GpxRoute,
} from './gpxModel';
import { writeGpx } from './writeGpx';

/** Upper bounds of what `writeGpx` writes. The longest form of a character is `&quot;`. */
const MAX_BYTES_PER_TRACK_POINT = 140;
const MAX_BYTES_PER_ELEMENT = 200;
const MAX_BYTES_PER_CHARACTER = 6;

/** File systems allow 255 bytes, and a code point takes up to 4. */
const MAX_BASE_NAME_LENGTH = 48;
const DEFAULT_BASE_NAME = 'Forcella';
/** Control characters, lone surrogates, and what a file system or a file URL reserves. */
const RESERVED_CHARACTERS_PATTERN =
  /[<>:"/\\|?*#%]|[^\u0020-\u007e\u00a0-\ud7ff\ue000-\u{10ffff}]/gu;

export interface GpxFile {
  name: string;
  mimeType: string;
  parts: string[];
}

function createBaseName(title: string): string {
  const safeTitle = truncateText(title, MAX_BASE_NAME_LENGTH).replace(
    RESERVED_CHARACTERS_PATTERN,
    '_',
  );
  return safeTitle.replace(/^[\s.]+|[\s.]+$/g, '') || DEFAULT_BASE_NAME;
}

/** Consecutive pieces share one point, so that no distance is lost. */
function splitRoute(route: GpxRoute): GpxRoute[] {
  const stride = MAX_GPX_POINT_COUNT - 1;
  const pieceCount = Math.max(1, Math.ceil((route.track.length - 1) / stride));
  return Array.from({ length: pieceCount }, (_, index) => ({
    ...route,
    track: route.track.slice(index * stride, index * stride + MAX_GPX_POINT_COUNT),
  }));
}

function splitAtImportLimits({ routes, waypoints }: GpxContent): GpxContent[] {
  const contents: GpxContent[] = [];
  let freePointCount = 0;
  let freeBytes = 0;

  function reserveSpace(pointCount: number, textLength: number): GpxContent {
    const sizeBytes =
      MAX_BYTES_PER_ELEMENT +
      pointCount * MAX_BYTES_PER_TRACK_POINT +
      textLength * MAX_BYTES_PER_CHARACTER;
    if (pointCount > freePointCount || sizeBytes > freeBytes) {
      contents.push({ routes: [], waypoints: [] });
      freePointCount = MAX_GPX_POINT_COUNT;
      freeBytes = MAX_GPX_SIZE_BYTES - MAX_BYTES_PER_ELEMENT;
    }
    freePointCount -= pointCount;
    freeBytes -= sizeBytes;
    return contents[contents.length - 1];
  }

  for (const route of routes.flatMap(splitRoute)) {
    reserveSpace(route.track.length, route.name.length).routes.push(route);
  }
  for (const waypoint of waypoints) {
    reserveSpace(1, waypoint.name.length + waypoint.note.length).waypoints.push(waypoint);
  }
  return contents;
}

/** Returns one file named after `title`, or several when one would be too large to import again. */
export function* exportGpx(content: GpxContent, title: string): SlicedTask<GpxFile[]> {
  const contents = splitAtImportLimits(content);
  const fileCount = contents.length;
  const files: GpxFile[] = [];
  for (let index = 0; index < fileCount; index++) {
    const task = writeGpx(contents[index]);
    const parts = yield* scaleProgress(task, index / fileCount, (index + 1) / fileCount);
    const suffix = fileCount > 1 ? ` ${index + 1}` : '';
    const name = `${createBaseName(title)}${suffix}.gpx`;
    files.push({ name, mimeType: 'application/gpx+xml', parts });
  }
  return files;
}
