// Reads and writes the values that a junction tile consists of.
import { getBoundsCenter } from '../geometry/bounds';
import { getTileBounds, type TileAddress } from '../geometry/tiles';
import type { Coordinate } from '../model/track';
import type { VarintReader, VarintWriter } from './varint';

/** One unit is at most 11 cm. */
const UNITS_PER_DEGREE = 1e6;
/** No segment of a way spans 0.5°, so a larger offset from the tile's center means corrupt data. */
const MAX_OFFSET_UNITS = UNITS_PER_DEGREE / 2;

function convertToUnits({ lat, lon }: Coordinate): Coordinate {
  return { lat: Math.round(lat * UNITS_PER_DEGREE), lon: Math.round(lon * UNITS_PER_DEGREE) };
}

function getOriginUnits(address: TileAddress): Coordinate {
  return convertToUnits(getBoundsCenter(getTileBounds(address)));
}

/** Writes the table of `texts`, which must hold every text that `writeText` will receive. */
export function createTileWriter(writer: VarintWriter, address: TileAddress, texts: string[]) {
  const { writeUnsigned, writeSigned } = writer;
  const textIndexes = new Map([null, ...texts].map((text, index) => [text, index]));
  let previous = getOriginUnits(address);

  function writeList<Item>(items: readonly Item[], writeItem: (item: Item) => void): void {
    writeUnsigned(items.length);
    items.forEach(writeItem);
  }

  function writePoint(point: Coordinate): void {
    const units = convertToUnits(point);
    writeSigned(units.lat - previous.lat);
    writeSigned(units.lon - previous.lon);
    previous = units;
  }

  writeList(texts, (text) =>
    writeList(text.split(''), (unit) => writeUnsigned(unit.charCodeAt(0))),
  );
  return {
    writeUnsigned,
    writeSigned,
    writeList,
    writePoint,
    writeText: (text: string | null) => writeUnsigned(textIndexes.get(text) ?? 0),
    writeMember: <Value>(values: readonly Value[], value: Value) =>
      writeUnsigned(values.indexOf(value)),
  };
}
export type TileWriter = ReturnType<typeof createTileWriter>;

/** Reads the table of texts. */
export function createTileReader({ readUnsigned, readSigned }: VarintReader, address: TileAddress) {
  const origin = getOriginUnits(address);
  let latOffset = 0;
  let lonOffset = 0;

  function readList<Item>(readItem: () => Item, minCount = 0): Item[] {
    const count = readUnsigned();
    if (!(count >= minCount))
      throw new RangeError(`count must be at least ${minCount}, received ${count}`);
    const items: Item[] = [];
    for (let index = 0; index < count; index++) items[index] = readItem();
    return items;
  }

  function readMember<Value>(values: readonly Value[]): Value {
    const index = readUnsigned();
    if (index < values.length) return values[index];
    throw new RangeError(`index must be below ${values.length}, received ${index}`);
  }

  function readPoint(): Coordinate {
    latOffset += readSigned();
    lonOffset += readSigned();
    const lat = (origin.lat + latOffset) / UNITS_PER_DEGREE;
    const lon = (origin.lon + lonOffset) / UNITS_PER_DEGREE;
    if (latOffset * latOffset + lonOffset * lonOffset <= MAX_OFFSET_UNITS * MAX_OFFSET_UNITS)
      return { lat, lon };
    throw new RangeError(
      `point must lie within ${MAX_OFFSET_UNITS / UNITS_PER_DEGREE}° of its junction tile, received ${lat}, ${lon}`,
    );
  }

  const readCharacter = () => String.fromCharCode(readUnsigned());
  const texts = [null, ...readList(() => readList(readCharacter).join(''))];
  const readText = () => readMember(texts);
  return { readUnsigned, readSigned, readList, readMember, readPoint, readText };
}
export type TileReader = ReturnType<typeof createTileReader>;
