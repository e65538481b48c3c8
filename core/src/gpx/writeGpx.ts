import { XMLBuilder } from 'fast-xml-parser';
import { normalizeName } from '../model/name';
import type { Coordinate, TrackPoint } from '../model/track';
import type { SlicedTask } from '../tasks/slicedTask';
import { GPX_CREATOR, type GpxContent, type GpxRoute, type GpxWaypoint } from './gpxModel';
import { SYMBOL_BY_CATEGORY } from './vocabulary';

const HEADER =
  '<?xml version="1.0" encoding="UTF-8"?>\n' +
  `<gpx version="1.1" creator="${GPX_CREATOR}" xmlns="http://www.topografix.com/GPX/1/1"` +
  ' xmlns:forcella="urn:forcella:gpx:1">\n';
const MEASURED_TIMES_XML =
  '<extensions><forcella:hasMeasuredTimes>true</forcella:hasMeasuredTimes></extensions>';
const PART_LENGTH = 65_536;

/** Control characters, noncharacters and lone surrogates have no form in XML 1.0. */
const NON_XML_CHARACTERS_PATTERN = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

const builder = new XMLBuilder();

/** Omits empty values. The order of `fields` is the order that the GPX schema prescribes. */
function formatTextFields(fields: Record<string, string | undefined>): string {
  const entries = Object.entries(fields).flatMap(([name, text]) =>
    text ? [[name, text.replace(NON_XML_CHARACTERS_PATTERN, '')]] : [],
  );
  return builder.build(Object.fromEntries(entries));
}

function formatTime(timestampMs: number): string {
  const time = new Date(timestampMs).toISOString();
  return timestampMs % 1000 === 0 ? `${time.slice(0, -'.000Z'.length)}Z` : time;
}

/** The schema allows no exponent, and a longitude of -180 but not of 180. */
function formatPosition({ lat, lon }: Coordinate): string {
  const lonText = lon.toFixed(7);
  return `lat="${lat.toFixed(7)}" lon="${lonText === '180.0000000' ? '-180' : lonText}"`;
}

function formatTrackPoint(point: TrackPoint): string {
  const { ele, timestampMs } = point;
  const eleXml = ele === undefined ? '' : `<ele>${ele.toFixed(2)}</ele>`;
  const timeXml = timestampMs === undefined ? '' : `<time>${formatTime(timestampMs)}</time>`;
  return `<trkpt ${formatPosition(point)}>${eleXml}${timeXml}</trkpt>\n`;
}

function formatWaypoint(waypoint: GpxWaypoint): string {
  const { name, note, category } = waypoint;
  const fields = { name, desc: note, sym: SYMBOL_BY_CATEGORY[category], type: category };
  return `<wpt ${formatPosition(waypoint)}>${formatTextFields(fields)}</wpt>\n`;
}

/** Other apps see waypoints. `trackNumber` counts the file's tracks from 1. */
function formatMoments({ name, moments = [] }: GpxRoute, trackNumber: number): string[] {
  const linkXml = `<extensions><forcella:momentOfTrack>${trackNumber}</forcella:momentOfTrack></extensions>`;
  return moments.map((moment, index) => {
    const fieldsXml = formatTextFields({
      time: formatTime(moment.timestampMs),
      name: normalizeName(moment.note.trim().split('\n', 1)[0]) || `${name} ${index + 1}`,
      desc: moment.note,
    });
    return `<wpt ${formatPosition(moment)}>${fieldsXml}${linkXml}</wpt>\n`;
  });
}

function* formatRoute({ name, activity, track, hasMeasuredTimes }: GpxRoute): Generator<string> {
  const extensionsXml = hasMeasuredTimes ? MEASURED_TIMES_XML : '';
  yield `<trk>${formatTextFields({ name, type: activity })}${extensionsXml}<trkseg>\n`;
  for (let index = 0; index < track.length; index++) {
    const isNewSegment = index > 0 && track[index].isAfterBreak;
    yield (isNewSegment ? '</trkseg><trkseg>\n' : '') + formatTrackPoint(track[index]);
  }
  yield '</trkseg></trk>\n';
}

function* formatContent({ routes, waypoints }: GpxContent): Generator<string> {
  for (const waypoint of waypoints) yield formatWaypoint(waypoint);
  for (let index = 0; index < routes.length; index++)
    yield* formatMoments(routes[index], index + 1);
  for (const route of routes) yield* formatRoute(route);
}

/** Returns a GPX 1.1 document in parts of whole lines. */
export function* writeGpx(content: GpxContent): SlicedTask<string[]> {
  const lineCount = content.routes.reduce(
    (count, { track, moments = [] }) => count + track.length + moments.length + 2,
    content.waypoints.length,
  );
  const parts: string[] = [];
  const lines = [HEADER];
  let partLength = 0;
  let writtenLineCount = 0;
  for (const line of formatContent(content)) {
    lines.push(line);
    partLength += line.length;
    writtenLineCount++;
    if (partLength < PART_LENGTH) continue;
    parts.push(lines.splice(0).join(''));
    partLength = 0;
    yield writtenLineCount / lineCount;
  }
  return [...parts, `${lines.join('')}</gpx>\n`];
}
