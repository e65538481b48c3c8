import {
  ACCESS_VALUES,
  CAI_GRADES,
  SURFACES,
  TRAFFIC_LEVELS,
  TRAVEL_MODES,
  VISIBILITIES,
  WAY_KINDS,
  DEFAULT_WAY,
  type Closure,
  type Way,
} from '../ways/way';
import type { TileReader, TileWriter } from './tileValues';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

function listGrades(minGrade: number, maxGrade: number): (number | null)[] {
  return [null, ...Array.from({ length: maxGrade - minGrade + 1 }, (_, index) => minGrade + index)];
}

// Stored tiles depend on the order of these keys and values.

const TEXT_KEYS = ['name', 'hikingRouteNumber', 'cyclingRouteNumber'] as const;

const VALUES_BY_KEY = Object.entries({
  kind: WAY_KINDS,
  surface: [null, ...SURFACES],
  traffic: TRAFFIC_LEVELS,
  visibility: [null, ...VISIBILITIES],
  sacGrade: listGrades(1, 6),
  caiGrade: [null, ...CAI_GRADES],
  mtbGrade: listGrades(0, 6),
  mtbUphillGrade: listGrades(0, 5),
  viaFerrataGrade: listGrades(0, 6),
  uiaaGrade: listGrades(1, 12),
  footAccess: ACCESS_VALUES,
  bikeAccess: ACCESS_VALUES,
} satisfies { [Key in keyof Way]?: readonly Way[Key][] }) as [keyof Way, readonly unknown[]][];

const FLAG_KEYS = [
  'isTrail',
  'hasHikingWaymark',
  'hasMtbWaymark',
  'hasCyclingWaymark',
  'hasSidewalk',
  'isBridge',
  'isTunnel',
  'hasBarrier',
  'hasFord',
  'hasLadder',
  'hasRope',
  'isViaFerrata',
  'isBikeTrail',
  'isAbandoned',
] as const;

export function listClosureTexts(closures: readonly Closure[]): string[] {
  return closures.flatMap(({ firstDay, lastDay }) => [firstDay, lastDay]);
}

export function listWayTexts(way: Way): (string | null)[] {
  return [...TEXT_KEYS.map((key) => way[key]), ...listClosureTexts(way.closures)];
}

export function writeClosures(writer: TileWriter, closures: readonly Closure[]): void {
  writer.writeList(closures, ({ mode, firstDay, lastDay, weekdays }) => {
    writer.writeMember(TRAVEL_MODES, mode);
    writer.writeText(firstDay);
    writer.writeText(lastDay);
    writer.writeList(weekdays ?? [], writer.writeUnsigned);
  });
}

export function readClosures({ readList, readMember, readText }: TileReader): Closure[] {
  return readList(() => {
    const mode = readMember(TRAVEL_MODES);
    const firstDay = readText() ?? '';
    const lastDay = readText() ?? '';
    const weekdays = readList(() => readMember(WEEKDAYS));
    return { mode, firstDay, lastDay, weekdays: weekdays.length > 0 ? weekdays : null };
  });
}

export function writeWay(writer: TileWriter, way: Way): void {
  for (const key of TEXT_KEYS) writer.writeText(way[key]);
  for (const [key, values] of VALUES_BY_KEY) writer.writeMember(values, way[key]);
  writer.writeUnsigned(FLAG_KEYS.reduce((flags, key, bit) => flags | (+way[key] << bit), 0));
  writeClosures(writer, way.closures);
}

export function readWay(reader: TileReader): Way {
  const way: Record<keyof Way, unknown> = { ...DEFAULT_WAY };
  for (const key of TEXT_KEYS) way[key] = reader.readText();
  for (const entry of VALUES_BY_KEY) way[entry[0]] = reader.readMember(entry[1]);
  const flags = reader.readUnsigned();
  for (let bit = 0; bit < FLAG_KEYS.length; bit++) way[FLAG_KEYS[bit]] = (flags & (1 << bit)) !== 0;
  way.closures = readClosures(reader);
  return way as Way;
}
