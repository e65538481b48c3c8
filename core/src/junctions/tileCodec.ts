// The layout is described in docs/guidance.md.
import { getBoundsCenter } from '../geometry/bounds';
import { getTileBounds, type TileAddress } from '../geometry/tiles';
import type { Coordinate } from '../model/track';
import {
  HAZARDS,
  LANDMARK_KINDS,
  PATH_KINDS,
  type JunctionTile,
  type Landmark,
  type PathEdge,
} from './junctionTile';
import {
  createVarintReader,
  createVarintWriter,
  type VarintReader,
  type VarintWriter,
} from './varint';

const FORMAT_VERSION = 1;
/** One unit is at most 11 cm. */
const UNITS_PER_DEGREE = 1e6;
/** No segment of a way is this long, so a point further from the tile's center is damage. */
const MAX_OFFSET_UNITS = UNITS_PER_DEGREE / 2;
const OPTIONAL_HAZARDS = [null, ...HAZARDS];

function convertToUnits({ lat, lon }: Coordinate): Coordinate {
  return { lat: Math.round(lat * UNITS_PER_DEGREE), lon: Math.round(lon * UNITS_PER_DEGREE) };
}

function getOriginUnits(address: TileAddress): Coordinate {
  return convertToUnits(getBoundsCenter(getTileBounds(address)));
}

function createPointWriter({ writeSigned }: VarintWriter, address: TileAddress) {
  let previous = getOriginUnits(address);
  return (point: Coordinate) => {
    const units = convertToUnits(point);
    writeSigned(units.lat - previous.lat);
    writeSigned(units.lon - previous.lon);
    previous = units;
  };
}

function createPointReader({ readSigned }: VarintReader, address: TileAddress) {
  const origin = getOriginUnits(address);
  let latOffset = 0;
  let lonOffset = 0;
  return (): Coordinate => {
    latOffset += readSigned();
    lonOffset += readSigned();
    const lat = (origin.lat + latOffset) / UNITS_PER_DEGREE;
    const lon = (origin.lon + lonOffset) / UNITS_PER_DEGREE;
    if (latOffset * latOffset + lonOffset * lonOffset <= MAX_OFFSET_UNITS * MAX_OFFSET_UNITS)
      return { lat, lon };
    throw new RangeError(`A point must lie near its junction tile, received ${lat}, ${lon}`);
  };
}

function listTexts({ edges, landmarks }: JunctionTile): string[] {
  const texts = edges
    .flatMap((edge) => [edge.name, edge.hikingRouteNumber, edge.cyclingRouteNumber])
    .concat(landmarks.map(({ name }) => name));
  return Array.from(new Set(texts)).filter((text) => text !== null);
}

export function encodeJunctionTile(tile: JunctionTile): Uint8Array {
  const writer = createVarintWriter();
  const { writeUnsigned } = writer;
  const writePoint = createPointWriter(writer, tile.address);
  const texts = listTexts(tile);
  const textIndexes = new Map([null, ...texts].map((text, index) => [text, index]));
  const writeText = (text: string | null) => writeUnsigned(textIndexes.get(text) ?? 0);
  function writeList<Item>(items: readonly Item[], writeItem: (item: Item) => void): void {
    writeUnsigned(items.length);
    items.forEach(writeItem);
  }

  [FORMAT_VERSION, tile.address.z, tile.address.x, tile.address.y].forEach(writeUnsigned);
  writeList(texts, (text) =>
    writeList(text.split(''), (unit) => writeUnsigned(unit.charCodeAt(0))),
  );
  writeList(tile.edges, (edge) => {
    writeUnsigned(edge.fromNodeId);
    writeUnsigned(edge.toNodeId);
    writeUnsigned(PATH_KINDS.indexOf(edge.kind));
    writeUnsigned(OPTIONAL_HAZARDS.indexOf(edge.hazard));
    [edge.name, edge.hikingRouteNumber, edge.cyclingRouteNumber].forEach(writeText);
    writeList(edge.line, writePoint);
  });
  writeList(tile.landmarks, (landmark) => {
    writeUnsigned(LANDMARK_KINDS.indexOf(landmark.kind));
    writeText(landmark.name);
    writePoint(landmark);
  });
  return writer.getBytes();
}

function readList<Item>(reader: VarintReader, readItem: () => Item, minCount = 0): Item[] {
  const count = reader.readUnsigned();
  if (!(count >= minCount))
    throw new RangeError(`count must be at least ${minCount}, received ${count}`);
  const items: Item[] = [];
  for (let index = 0; index < count; index++) items[index] = readItem();
  return items;
}

function readMember<Value>(reader: VarintReader, values: readonly Value[]): Value {
  const index = reader.readUnsigned();
  if (index < values.length) return values[index];
  throw new RangeError(`index must be below ${values.length}, received ${index}`);
}

/** Throws a `RangeError` unless `bytes` are exactly one junction tile. */
export function decodeJunctionTile(bytes: Uint8Array): JunctionTile {
  const reader = createVarintReader(bytes);
  const { readUnsigned } = reader;
  const version = readUnsigned();
  if (version !== FORMAT_VERSION) {
    throw new RangeError(`Junction tile version must be ${FORMAT_VERSION}, received ${version}`);
  }
  const address = { z: readUnsigned(), x: readUnsigned(), y: readUnsigned() };
  const readPoint = createPointReader(reader, address);
  const readText = () => readList(reader, () => String.fromCharCode(readUnsigned())).join('');
  const texts = [null, ...readList(reader, readText)];
  const readEdge = (): PathEdge => ({
    fromNodeId: readUnsigned(),
    toNodeId: readUnsigned(),
    kind: readMember(reader, PATH_KINDS),
    hazard: readMember(reader, OPTIONAL_HAZARDS),
    name: readMember(reader, texts),
    hikingRouteNumber: readMember(reader, texts),
    cyclingRouteNumber: readMember(reader, texts),
    line: readList(reader, readPoint, 2),
  });
  const readLandmark = (): Landmark => ({
    kind: readMember(reader, LANDMARK_KINDS),
    name: readMember(reader, texts) ?? '',
    ...readPoint(),
  });

  const tile = {
    address,
    edges: readList(reader, readEdge),
    landmarks: readList(reader, readLandmark),
  };
  const excessByteCount = reader.getRemainingByteCount();
  if (excessByteCount === 0) return tile;
  throw new RangeError(`bytes must end with the junction tile, received ${excessByteCount} more`);
}
