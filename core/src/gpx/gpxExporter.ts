import { truncateText } from '../model/name';
import { MAX_MOMENT_NOTE_LENGTH, MAX_NAME_LENGTH } from '../model/route';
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
const MAX_MOMENT_TEXT_LENGTH = 2 * MAX_NAME_LENGTH + MAX_MOMENT_NOTE_LENGTH;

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

/** Returns a name, without extension, that is valid on every file system. */
export function createBaseName(title: string): string {
  const safeTitle = truncateText(title, MAX_BASE_NAME_LENGTH).replace(
    RESERVED_CHARACTERS_PATTERN,
    '_',
  );
  return safeTitle.replace(/^[\s.]+|[\s.]+$/g, '') || DEFAULT_BASE_NAME;
}

/** Consecutive pieces share one point, so that no distance is lost. The first has the moments. */
function splitRoute(route: GpxRoute): GpxRoute[] {
  const stride = Math.max(1, MAX_GPX_POINT_COUNT - 1 - (route.moments?.length ?? 0));
  const pieceCount = Math.max(1, Math.ceil((route.track.length - 1) / stride));
  return Array.from({ length: pieceCount }, (_, index) => ({
    ...route,
    moments: index === 0 ? route.moments : [],
    track: route.track.slice(index * stride, (index + 1) * stride + 1),
  }));
}

/**
 * Collects content into files named after `title`. It starts another file when one would be too
 * large to import again, and so holds at most one file's content.
 */
export function createGpxExporter(title: string) {
  const fullContents: GpxContent[] = [];
  let openContent: GpxContent = { routes: [], waypoints: [] };
  let pointCount = 0;
  let sizeBytes = MAX_BYTES_PER_ELEMENT;
  let fileCount = 0;

  function reserveSpace(addedPointCount: number, textLength: number): GpxContent {
    const addedBytes =
      MAX_BYTES_PER_ELEMENT +
      addedPointCount * MAX_BYTES_PER_TRACK_POINT +
      textLength * MAX_BYTES_PER_CHARACTER;
    pointCount += addedPointCount;
    sizeBytes += addedBytes;
    if (pointCount > MAX_GPX_POINT_COUNT || sizeBytes > MAX_GPX_SIZE_BYTES) {
      fullContents.push(openContent);
      openContent = { routes: [], waypoints: [] };
      pointCount = addedPointCount;
      sizeBytes = MAX_BYTES_PER_ELEMENT + addedBytes;
    }
    return openContent;
  }

  function* writeFile(content: GpxContent, isOnlyFile: boolean): SlicedTask<GpxFile> {
    fileCount++;
    const name = `${createBaseName(title)}${isOnlyFile ? '' : ` ${fileCount}`}.gpx`;
    return { name, mimeType: 'application/gpx+xml', parts: yield* writeGpx(content) };
  }

  return {
    /** Returns the files that have become full. */
    *addContent({ routes, waypoints }: GpxContent): SlicedTask<GpxFile[]> {
      for (const route of routes.flatMap(splitRoute)) {
        const { name, track, moments = [] } = route;
        const textLength = name.length + moments.length * MAX_MOMENT_TEXT_LENGTH;
        reserveSpace(track.length + moments.length, textLength).routes.push(route);
      }
      for (const waypoint of waypoints) {
        reserveSpace(1, waypoint.name.length + waypoint.note.length).waypoints.push(waypoint);
      }
      const files: GpxFile[] = [];
      for (const content of fullContents.splice(0)) files.push(yield* writeFile(content, false));
      return files;
    },
    writeLastFile: () => writeFile(openContent, fileCount === 0),
  };
}
