import { normalizeName, truncateText } from '../model/name';
import { MAX_NAME_LENGTH } from '../model/route';
import type { TrackPoint } from '../model/track';
import type { ElementFields } from './elementFields';
import type { GpxElement } from './elementReader';
import { GpxError } from './gpxError';
import {
  MAX_GPX_POINT_COUNT,
  MAX_WAYPOINT_NOTE_LENGTH,
  type GpxContent,
  type GpxWaypoint,
} from './gpxModel';
import { parsePoint } from './pointValues';
import { findActivity, getPoiCategory } from './vocabulary';

const MIN_ROUTE_POINT_COUNT = 2;

export interface GpxImport extends GpxContent {
  /** Points of tracks and routes that are too short to be a line. */
  skippedPointCount: number;
}

function createWaypoint(fields: ElementFields): GpxWaypoint {
  const { lat, lon, timestampMs } = parsePoint(fields);
  const fullName = fields.name?.trim() ?? '';
  const description = fields.desc?.trim() ?? '';
  const comment = fields.cmt?.trim() ?? '';
  const isCommentRedundant = comment === description || comment === fullName;
  const note = isCommentRedundant ? description : `${description}\n${comment}`.trim();
  return {
    lat,
    lon,
    name: normalizeName(fullName || note.split('\n', 1)[0]),
    category: getPoiCategory(fields.type, fields.sym),
    note: truncateText(note, MAX_WAYPOINT_NOTE_LENGTH),
    ...(timestampMs !== undefined && { timestampMs }),
  };
}

/** Gives `baseName` to the items that have no name, with a number when there are several. */
function assignMissingNames(items: { name: string }[], baseName: string): void {
  const unnamedItems = items.filter(({ name }) => name === '');
  unnamedItems.forEach((item, index) => {
    const suffix = unnamedItems.length > 1 ? ` ${index + 1}` : '';
    item.name = truncateText(baseName, MAX_NAME_LENGTH - suffix.length) + suffix;
  });
}

/** Builds routes and waypoints from elements in the order in which they close. */
export function createContentCollector() {
  const content: GpxImport = { routes: [], waypoints: [], skippedPointCount: 0 };
  let documentName = '';
  let track: TrackPoint[] = [];
  let isAfterBreak = false;
  let pointCount = 0;

  function countPoint(): void {
    if (++pointCount > MAX_GPX_POINT_COUNT) throw new GpxError('tooManyPoints');
  }

  function addPoint(fields: ElementFields): void {
    const point = parsePoint(fields);
    if (isAfterBreak && track.length > 0) point.isAfterBreak = true;
    isAfterBreak = false;
    track.push(point);
  }

  function closeLine({ name = '', type }: ElementFields): void {
    if (track.length < MIN_ROUTE_POINT_COUNT) content.skippedPointCount += track.length;
    else content.routes.push({ name: normalizeName(name), activity: findActivity(type), track });
    track = [];
  }

  return {
    addElement({ kind, fields }: GpxElement): void {
      if (kind === 'point' || kind === 'waypoint') countPoint();
      if (kind === 'point') addPoint(fields);
      else if (kind === 'waypoint') content.waypoints.push(createWaypoint(fields));
      else if (kind === 'segment') isAfterBreak = true;
      else if (kind === 'line') closeLine(fields);
      else documentName ||= normalizeName(fields.name ?? '');
    },
    finishContent(fallbackName: string): GpxImport {
      if (content.routes.length + content.waypoints.length === 0) throw new GpxError('empty');
      assignMissingNames(content.routes, documentName || fallbackName);
      assignMissingNames(content.waypoints, documentName || fallbackName);
      return content;
    },
  };
}
