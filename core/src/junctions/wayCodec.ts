import {
  ACCESS_VALUES,
  CAI_GRADES,
  SURFACES,
  TRAFFIC_LEVELS,
  TRAVEL_MODES,
  VISIBILITIES,
  WAY_KINDS,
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

const VALUES = {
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
} satisfies { [Key in keyof Way]?: readonly Way[Key][] };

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
  for (const [key, values] of Object.entries(VALUES))
    writer.writeMember<unknown>(values, way[key as keyof Way]);
  writer.writeUnsigned(FLAG_KEYS.reduce((flags, key, bit) => flags | (+way[key] << bit), 0));
  writeClosures(writer, way.closures);
}

/** One literal, in the order of the lists above: Hermes builds that several times faster than a loop. */
export function readWay(reader: TileReader): Way {
  const { readText, readMember, readUnsigned } = reader;
  let flags: number;
  return {
    name: readText(),
    hikingRouteNumber: readText(),
    cyclingRouteNumber: readText(),
    kind: readMember(VALUES.kind),
    surface: readMember(VALUES.surface),
    traffic: readMember(VALUES.traffic),
    visibility: readMember(VALUES.visibility),
    sacGrade: readMember(VALUES.sacGrade),
    caiGrade: readMember(VALUES.caiGrade),
    mtbGrade: readMember(VALUES.mtbGrade),
    mtbUphillGrade: readMember(VALUES.mtbUphillGrade),
    viaFerrataGrade: readMember(VALUES.viaFerrataGrade),
    uiaaGrade: readMember(VALUES.uiaaGrade),
    footAccess: readMember(VALUES.footAccess),
    bikeAccess: readMember(VALUES.bikeAccess),
    isTrail: ((flags = readUnsigned()) & 1) === 1,
    hasHikingWaymark: ((flags >>= 1) & 1) === 1,
    hasMtbWaymark: ((flags >>= 1) & 1) === 1,
    hasCyclingWaymark: ((flags >>= 1) & 1) === 1,
    hasSidewalk: ((flags >>= 1) & 1) === 1,
    isBridge: ((flags >>= 1) & 1) === 1,
    isTunnel: ((flags >>= 1) & 1) === 1,
    hasBarrier: ((flags >>= 1) & 1) === 1,
    hasFord: ((flags >>= 1) & 1) === 1,
    hasLadder: ((flags >>= 1) & 1) === 1,
    hasRope: ((flags >>= 1) & 1) === 1,
    isViaFerrata: ((flags >>= 1) & 1) === 1,
    isBikeTrail: ((flags >>= 1) & 1) === 1,
    isAbandoned: ((flags >> 1) & 1) === 1,
    closures: readClosures(reader),
  };
}
