// Little-endian base-128 integers. Arithmetic replaces bit shifts, because OSM ids exceed 32 bits.
const BASE = 128;

export interface VarintWriter {
  writeUnsigned: (value: number) => void;
  writeSigned: (value: number) => void;
  getBytes: () => Uint8Array;
}

export interface VarintReader {
  readUnsigned: () => number;
  readSigned: () => number;
  getRemainingByteCount: () => number;
}

export function createVarintWriter(): VarintWriter {
  const bytes: number[] = [];
  function writeUnsigned(value: number): void {
    let rest = value;
    for (; rest >= BASE; rest = Math.floor(rest / BASE)) bytes.push(BASE + (rest % BASE));
    bytes.push(rest);
  }
  return {
    writeUnsigned,
    writeSigned: (value) => writeUnsigned(value < 0 ? -2 * value - 1 : 2 * value),
    getBytes: () => new Uint8Array(bytes),
  };
}

export function createVarintReader(bytes: Uint8Array): VarintReader {
  const byteCount = bytes.length;
  let offset = 0;
  function readUnsigned(): number {
    let value = 0;
    for (let factor = 1; offset < byteCount; factor *= BASE) {
      const byte = bytes[offset++];
      if (byte < BASE) return value + byte * factor;
      value += (byte - BASE) * factor;
    }
    throw new RangeError(`bytes must not end within a value, received ${byteCount} bytes`);
  }
  return {
    readUnsigned,
    readSigned() {
      const value = readUnsigned();
      return value & 1 ? -(value + 1) / 2 : value / 2;
    },
    getRemainingByteCount: () => byteCount - offset,
  };
}
