// The layout is described in docs/ways.md.
import { runToCompletion, type SlicedTask } from '../tasks/slicedTask';
import type { Way } from '../ways/way';
import { createFormat1Readers } from './format1';
import {
  LANDMARK_KINDS,
  type JunctionTile,
  type Landmark,
  type PathEdge,
  type Sanctuary,
} from './junctionTile';
import { createTileReader, createTileWriter, type TileReader } from './tileValues';
import { createVarintReader, createVarintWriter } from './varint';
import {
  listClosureTexts,
  listWayTexts,
  readClosures,
  readWay,
  writeClosures,
  writeWay,
} from './wayCodec';

export const FORMAT_VERSION = 2;
const EDGES_PER_SLICE = 250;

/** Lists each distinct way of `edges` once, and gives every way object its index in that list. */
function indexWays(edges: readonly PathEdge[]) {
  const ways: Way[] = [];
  const indexesByContent = new Map<string, number>();
  const wayIndexes = new Map<Way, number>();
  for (const way of new Set(edges.map((edge) => edge.way))) {
    const content = JSON.stringify(way);
    const index = indexesByContent.get(content) ?? ways.push(way) - 1;
    indexesByContent.set(content, index);
    wayIndexes.set(way, index);
  }
  return { ways, wayIndexes };
}

function listTexts(ways: Way[], { landmarks, sanctuaries }: JunctionTile): string[] {
  const texts = ways.flatMap(listWayTexts).concat(
    landmarks.map(({ name }) => name),
    sanctuaries.flatMap(({ name, closures }) => [name, ...listClosureTexts(closures)]),
  );
  return Array.from(new Set(texts)).filter((text) => text !== null);
}

export function encodeJunctionTile(tile: JunctionTile): Uint8Array {
  const { address } = tile;
  const varintWriter = createVarintWriter();
  [FORMAT_VERSION, address.z, address.x, address.y].forEach(varintWriter.writeUnsigned);
  const { ways, wayIndexes } = indexWays(tile.edges);
  const writer = createTileWriter(varintWriter, address, listTexts(ways, tile));
  const { writeUnsigned, writeSigned, writeList, writeMember, writePoint, writeText } = writer;

  writeList(ways, (way) => writeWay(writer, way));
  let previousNodeId = 0;
  writeList(tile.edges, ({ way, fromNodeId, toNodeId, line }) => {
    writeUnsigned(wayIndexes.get(way) ?? 0);
    writeSigned(fromNodeId - previousNodeId);
    writeSigned(toNodeId - fromNodeId);
    previousNodeId = toNodeId;
    writeList(line, writePoint);
  });
  writeList(tile.landmarks, (landmark) => {
    writeMember(LANDMARK_KINDS, landmark.kind);
    writeText(landmark.name);
    writeList(landmark.ele === null ? [] : [landmark.ele], writeSigned);
    writePoint(landmark);
  });
  writeList(tile.sanctuaries, ({ name, rings, closures }) => {
    writeText(name);
    writeList(rings, (ring) => writeList(ring, writePoint));
    writeClosures(writer, closures);
  });
  return varintWriter.getBytes();
}

function createFormat2Readers(reader: TileReader) {
  const { readSigned, readList, readMember, readPoint, readText } = reader;
  const ways = readList(() => readWay(reader));
  let nodeId = 0;
  const readSanctuary = (): Sanctuary => ({
    name: readText(),
    rings: readList(() => readList(readPoint)),
    closures: readClosures(reader),
  });
  return {
    readEdge: (): PathEdge => ({
      way: readMember(ways),
      fromNodeId: (nodeId += readSigned()),
      toNodeId: (nodeId += readSigned()),
      line: readList(readPoint, 2),
    }),
    readLandmark: (): Landmark => ({
      kind: readMember(LANDMARK_KINDS),
      name: readText(),
      ele: readList(readSigned).at(0) ?? null,
      ...readPoint(),
    }),
    readSanctuaries: () => readList(readSanctuary),
  };
}

/** Throws a `RangeError` unless `bytes` are exactly one junction tile. */
export function* decodeJunctionTileInSlices(bytes: Uint8Array): SlicedTask<JunctionTile> {
  const varintReader = createVarintReader(bytes);
  const { readUnsigned } = varintReader;
  const version = readUnsigned();
  if (version !== 1 && version !== FORMAT_VERSION) {
    throw new RangeError(
      `Junction tile version must be 1 or ${FORMAT_VERSION}, received ${version}`,
    );
  }
  const address = { z: readUnsigned(), x: readUnsigned(), y: readUnsigned() };
  const reader = createTileReader(varintReader, address);
  const { readEdge, readLandmark, readSanctuaries } =
    version === 1 ? createFormat1Readers(reader) : createFormat2Readers(reader);

  const edgeCount = readUnsigned();
  const edges: PathEdge[] = [];
  const readEdges = (endIndex: number) => {
    for (let index = edges.length; index < endIndex; index++) edges[index] = readEdge();
  };
  while (edges.length < edgeCount) {
    yield edges.length / edgeCount;
    readEdges(Math.min(edgeCount, edges.length + EDGES_PER_SLICE));
  }
  const landmarks = reader.readList(readLandmark);
  const tile = { address, edges, landmarks, sanctuaries: readSanctuaries() };
  const excessByteCount = varintReader.getRemainingByteCount();
  if (excessByteCount === 0) return tile;
  throw new RangeError(`bytes must end with the junction tile, received ${excessByteCount} more`);
}

export function decodeJunctionTile(bytes: Uint8Array): JunctionTile {
  return runToCompletion(decodeJunctionTileInSlices(bytes));
}

/** Skips the tiles of zero bytes, in which nothing is mapped. */
export function* decodeJunctionTiles(
  encodedTiles: Iterable<Uint8Array>,
): SlicedTask<JunctionTile[]> {
  const tiles: JunctionTile[] = [];
  for (const bytes of encodedTiles) {
    if (bytes.length > 0) tiles.push(yield* decodeJunctionTileInSlices(bytes));
  }
  return tiles;
}

/** `bytes` must be a valid junction tile, or empty. */
export function hasEarlierFormat(bytes: Uint8Array): boolean {
  return bytes.length > 0 && createVarintReader(bytes).readUnsigned() < FORMAT_VERSION;
}
