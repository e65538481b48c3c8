import type { ElementFields } from './elementFields';

const POSITION = String.raw`(?:lat="([^"<&]*)"\s+lon="([^"<&]*)"|lon="([^"<&]*)"\s+lat="([^"<&]*)")\s*`;
const ELEVATION = String.raw`(?:<ele>([^<&]*)</ele>\s*)?`;
const TIME = String.raw`(?:<time>([^<&]*)</time>\s*)?`;
const UNUSED_FIELDS = String.raw`(?:<(?!ele>|time>)(\w+)>[^<]*</\8>\s*)*`;
const EXTENSION_VALUES = String.raw`\s*(?:<([\w:]+)>[^<]*</\10>\s*)+`;
const EXTENSIONS = String.raw`(?:<extensions>\s*(?:<([\w:]+)>(?:${EXTENSION_VALUES}|[^<]*)</\9>\s*)+</extensions>\s*)?`;

const PLAIN_POINT_PATTERN = new RegExp(
  String.raw`<(trkpt|rtept)\s+${POSITION}(?:/>|>\s*${ELEVATION}${TIME}${UNUSED_FIELDS}${EXTENSIONS}</\1>)\s*`,
  'y',
);

/**
 * Reads the run of points at `offset` that have the form which nearly all devices write, several
 * times faster than the XML parser, and returns the offset after it. A point with a prefix, an
 * entity, a comment or another field order ends the run and is left to the parser.
 */
export function readPlainPoints(
  text: string,
  offset: number,
  onPoint: (fields: ElementFields) => void,
): number {
  let endOffset = offset;
  PLAIN_POINT_PATTERN.lastIndex = offset;
  for (let match; (match = PLAIN_POINT_PATTERN.exec(text));) {
    endOffset = PLAIN_POINT_PATTERN.lastIndex;
    onPoint({
      lat: match[2] ?? match[5],
      lon: match[3] ?? match[4],
      ele: match[6],
      time: match[7],
    });
  }
  return endOffset;
}
