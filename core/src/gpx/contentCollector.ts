import { normalizeName, truncateText } from '../model/name';
import { MAX_MOMENT_NOTE_LENGTH } from '../model/route';
import type { Coordinate, TrackPoint } from '../model/track';
import type { ElementFields } from './elementFields';
import type { GpxElement } from './elementReader';
import { GpxError } from './gpxError';
import {
  GPX_CREATOR,
  MAX_GPX_POINT_COUNT,
  MAX_WAYPOINT_NOTE_LENGTH,
  type GpxImport,
  type GpxWaypoint,
} from './gpxModel';
import { attachMoments, type LinkedMoment } from './moments';
import { convertHtmlToText } from './plainText';
import { createCoordinateError, parsePoint, parsePosition } from './pointValues';
import { parseTimestampMs } from './parseTime';
import { findActivity, getPoiCategory } from './vocabulary';

type TextReader = (text: string | undefined) => string;

/** What users typed into Forcella is never HTML. */
const readOwnText: TextReader = (text = '') => text.trim();
const readForeignText: TextReader = (text = '') =>
  (/[<&]/.test(text) ? convertHtmlToText(text) : text).trim();

const formatName = (text: string) => normalizeName(text.replace(/[\n\r\t]\s*/g, ' '));

function createWaypoint(
  { lat, lon }: Coordinate,
  fields: ElementFields,
  readText: TextReader,
): GpxWaypoint {
  const fullName = readText(fields.name);
  const description = readText(fields.desc);
  const comment = readText(fields.cmt);
  const isCommentRedundant = comment === description || comment === fullName;
  const note = isCommentRedundant ? description : `${description}\n${comment}`.trim();
  return {
    lat,
    lon,
    name: formatName(fullName || note.split('\n', 1)[0]),
    category: getPoiCategory(fields.type, fields.sym),
    note: truncateText(note, MAX_WAYPOINT_NOTE_LENGTH),
  };
}

/** Builds routes and waypoints from elements, with every point that has a valid position. */
export function createContentCollector() {
  const skipped = { pointCount: 0, elevationCount: 0, timeCount: 0, noisyProfileCount: 0 };
  const content: GpxImport = { routes: [], waypoints: [], skipped };
  const moments: LinkedMoment[] = [];
  /** The points that lead from the open route point to the next one. */
  const shape: ElementFields[] = [];
  let readText = readForeignText;
  let documentName = '';
  let track: TrackPoint[] = [];
  let isAfterBreak = false;
  let pointCount = 0;
  let firstInvalidFields: ElementFields | undefined;

  function skipInvalidPoint(fields: ElementFields): void {
    firstInvalidFields ??= fields;
    skipped.pointCount++;
  }

  function addPoint(fields: ElementFields): void {
    const point = parsePoint(fields, skipped);
    if (!point) return skipInvalidPoint(fields);
    if (isAfterBreak && track.length > 0) point.isAfterBreak = true;
    isAfterBreak = false;
    track.push(point);
  }

  /** Forcella writes a time for a moment, and none for a POI. */
  function addWaypoint(fields: ElementFields): void {
    const position = parsePosition(fields);
    if (!position) return skipInvalidPoint(fields);
    // A receiver with no fix writes 0,0.
    if (position.lat === 0 && position.lon === 0) return void skipped.pointCount++;
    const waypoint = createWaypoint(position, fields, readText);
    const timestampMs = readText === readOwnText ? parseTimestampMs(fields.time ?? '') : NaN;
    if (Number.isNaN(timestampMs)) return void content.waypoints.push(waypoint);
    const note = truncateText(waypoint.note, MAX_MOMENT_NOTE_LENGTH);
    const routeIndex = Number(fields.momentOfTrack) - 1;
    moments.push({ moment: { ...position, timestampMs, note }, routeIndex, waypoint });
  }

  function closeLine({ name, type, hasMeasuredTimes }: ElementFields): void {
    if (track.length === 0) return;
    content.routes.push({
      name: formatName(readText(name)),
      activity: findActivity(type),
      track,
      ...(hasMeasuredTimes === 'true' && { hasMeasuredTimes: true }),
    });
    track = [];
  }

  function countPoint(): void {
    if (++pointCount > MAX_GPX_POINT_COUNT) throw new GpxError('tooManyPoints');
  }

  function addElement({ kind, fields }: GpxElement): void {
    if (kind === 'point' || kind === 'shapePoint' || kind === 'waypoint') countPoint();
    if (kind === 'point') {
      addPoint(fields);
      if (shape.length > 0) shape.splice(0).forEach(addPoint);
    } else if (kind === 'shapePoint') shape.push(fields);
    else if (kind === 'waypoint') addWaypoint(fields);
    else if (kind === 'segment') isAfterBreak = true;
    else if (kind === 'line') closeLine(fields);
    else if (kind !== 'header') documentName ||= formatName(readText(fields.name));
    else if (fields.creator === GPX_CREATOR) readText = readOwnText;
  }

  return {
    addElement,
    /** A file in which most positions are invalid uses another notation, and is refused. */
    finishContent(): { content: GpxImport; documentName: string } {
      if (firstInvalidFields && skipped.pointCount > pointCount / 2) {
        throw createCoordinateError(firstInvalidFields);
      }
      attachMoments(content, moments);
      return { content, documentName };
    },
  };
}
