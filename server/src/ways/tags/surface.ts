import { SURFACES, type Surface } from '@forcella/core/ways/way';
import { listValues, type Tags } from './tags';

const SURFACE_PATTERNS: Record<Surface, RegExp> = {
  paved:
    /^(paved|asphalt|chipseal|concrete(:plates)?|paving_stones|bricks?|sett|metal|steel|wood)$/,
  cobbles: /cobblestone|^(concrete:lanes|grass_paver|metal_grid)$/,
  gravel: /^(compacted|(fine_)?gravel|pebblestone)$/,
  ground: /^(ground|unpaved|dirt|earth|soil|grass|mud|clay|sand|woodchips|roots)$/,
  rock: /^((bare_)?rock[sy]?|stones?|stepping_stones|scree)$/,
};
const SURFACES_BY_TRACK_GRADE: Surface[] = ['paved', 'gravel', 'gravel', 'ground', 'ground'];
/** These need a vehicle with high clearance, at least. */
const OFF_ROAD_SMOOTHNESS = /^(very_bad|(very_)?horrible|impassable)$/;
/** In Europe, these are paved unless a tag says otherwise. */
const PAVED_HIGHWAY =
  /^(motorway|trunk|primary|secondary|tertiary|residential|living_street|pedestrian|cycleway)/;

/** Returns the roughest surface that the tags name. */
export function parseSurface(tags: Tags): Surface | null {
  const { surface, tracktype = '', smoothness = '', highway = '' } = tags;
  const values = listValues(surface);
  const mappedSurface = SURFACES.findLast((candidate) =>
    values.some((value) => SURFACE_PATTERNS[candidate].test(value)),
  );
  return (
    mappedSurface ??
    SURFACES_BY_TRACK_GRADE.findLast((_, index) => tracktype.includes(`grade${index + 1}`)) ??
    (OFF_ROAD_SMOOTHNESS.test(smoothness) ? 'ground' : null) ??
    (surface === undefined && PAVED_HIGHWAY.test(highway) ? 'paved' : null)
  );
}
