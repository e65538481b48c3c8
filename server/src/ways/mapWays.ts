// The table `map_ways` holds the base map's layer `ways`. tileSchema.ts describes its columns.
import { TILE_SETS } from '@forcella/core/api/tileSets';
import type { TileWayKind } from '@forcella/core/map-style/tileSchema';
import { getHikeGrade, GRADE_LEVELS } from '@forcella/core/ways/difficulty';
import type { Way } from '@forcella/core/ways/way';
import type { MarkedRoute } from './classifyWay';
import type { Tags } from './tags/tags';

export const MAP_WAY_COLUMNS = `
  kind text, name text, sac_grade int2, mtb_grade int2,
  is_tunnel bool, is_walking_banned bool, is_cycling_banned bool,
  hiking_rank int2, hiking_ref text, cycling_rank int2, cycling_ref text,
  min_zoom int2 NOT NULL, geom geometry(LineString, 3857) NOT NULL`;

export interface RankedRoute extends MarkedRoute {
  /** 1 is local, 2 regional and 3 national. */
  rank: 1 | 2 | 3;
}

type WayStyle = [kind: TileWayKind, minZoom: number];

const STYLES_BY_HIGHWAY = new Map<string | undefined, WayStyle>([
  ['motorway', ['motorway', 5]],
  ['motorway_link', ['secondaryRoad', 12]],
  ['trunk', ['mainRoad', 6]],
  ['trunk_link', ['secondaryRoad', 12]],
  ['primary', ['mainRoad', 8]],
  ['primary_link', ['secondaryRoad', 12]],
  ['secondary', ['secondaryRoad', 9]],
  ['secondary_link', ['street', 12]],
  ['tertiary', ['secondaryRoad', 10]],
  ['tertiary_link', ['street', 12]],
  ['unclassified', ['street', 11]],
  ['residential', ['street', 12]],
  ['living_street', ['street', 12]],
  ['road', ['street', 12]],
  ['pedestrian', ['serviceRoad', 13]],
  ['service', ['serviceRoad', 13]],
  ['track', ['track', 12]],
  ['cycleway', ['cycleway', 12]],
  ['footway', ['footway', 13]],
  ['steps', ['footway', 13]],
  ['path', ['path', 12]],
  ['bridleway', ['path', 12]],
  ['ladder', ['path', 12]],
  ['scramble', ['path', 12]],
  ['via_ferrata', ['viaFerrata', 11]],
]);

const PAVED_SURFACE = /^(asphalt|concrete|paved|paving_stones)$/;
const MINOR_SERVICE = /^(driveway|parking_aisle|drive-through)$/;
const ROADSIDE_FOOTWAY = /^(sidewalk|crossing|traffic_island)$/;

const MINOR_SERVICE_ZOOM = 14;
const GRADED_WAY_ZOOM = 11;
const ZOOMS_BY_ROUTE_RANK = { 1: 11, 2: 10, 3: 9 };

function findStyle(tags: Tags): WayStyle | undefined {
  const style = STYLES_BY_HIGHWAY.get(tags.highway);
  if (!style || tags.area === 'yes' || tags.indoor === 'yes') return undefined;
  const [kind] = style;
  // Such a way is drawn only if it has a grade or a marked route.
  if (ROADSIDE_FOOTWAY.test(tags.footway ?? '')) return [kind, Infinity];
  if (MINOR_SERVICE.test(tags.service ?? '')) return [kind, MINOR_SERVICE_ZOOM];
  const isCycleway =
    kind === 'path' && tags.bicycle === 'designated' && PAVED_SURFACE.test(tags.surface ?? '');
  return isCycleway ? STYLES_BY_HIGHWAY.get('cycleway') : style;
}

/** `routes` are sorted by rising rank. The most local number is the one on the signposts. */
function summarizeRoutes(routes: readonly RankedRoute[]) {
  return { rank: routes.at(-1)?.rank, ref: routes.find(({ ref }) => ref)?.ref };
}

/** Returns `MAP_WAY_COLUMNS` before `geom`, in order, or `undefined` if the way is not drawn. */
export function getMapWayValues(tags: Tags, way: Way, routes: readonly RankedRoute[]) {
  const style = findStyle(tags);
  if (!style) return undefined;
  const [highwayKind, highwayZoom] = style;
  const hikeGrade = getHikeGrade(way);
  const isGraded = hikeGrade !== null || way.mtbGrade !== null;
  const minZoom = Math.min(
    highwayZoom,
    isGraded ? GRADED_WAY_ZOOM : Infinity,
    ...routes.map(({ rank }) => ZOOMS_BY_ROUTE_RANK[rank]),
  );
  if (minZoom > TILE_SETS.base.maxZoom) return undefined;
  const isViaFerrata = hikeGrade === 'viaFerrata';
  const kind = isGraded && highwayKind === 'footway' ? 'path' : highwayKind;
  const hiking = summarizeRoutes(routes.filter(({ activity }) => activity === 'hiking'));
  const cycling = summarizeRoutes(routes.filter(({ activity }) => activity !== 'hiking'));
  // A flag is NULL instead of false, which keeps it out of the tiles.
  return Object.values({
    kind: isViaFerrata ? 'viaFerrata' : kind,
    name: way.name,
    sac_grade: hikeGrade && !isViaFerrata ? GRADE_LEVELS[hikeGrade] : null,
    mtb_grade: way.mtbGrade,
    is_tunnel: way.isTunnel || null,
    is_walking_banned: way.footAccess === 'none' || null,
    is_cycling_banned: way.bikeAccess === 'none' || null,
    hiking_rank: hiking.rank,
    hiking_ref: hiking.ref,
    cycling_rank: cycling.rank,
    cycling_ref: cycling.ref,
    min_zoom: minZoom,
  });
}
