import { z } from 'zod';
import type { Maneuver } from '../maneuvers/maneuver';
import type { GuidedRoute } from '../session/guidedRoute';

/** The direction along the route changes after 15 m, which exceeds the GPS jitter. */
const DIRECTION_HYSTERESIS_M = 15;
/** After going back 50 m, the user hears the maneuvers ahead again. Drift stays below it. */
const REWIND_DISTANCE_M = 50;
/** Between switchbacks, the position along the route can be corrected by 200 m. */
const MAX_CORRECTION_M = 200;
/** A turn from geometry and the same turn at its junction lie at most 25 m apart. */
const MAX_MANEUVER_SHIFT_M = 25;

/** Identifies an announced maneuver, also in a list that was built anew. */
const markSchema = z.object({ distanceAlongM: z.number(), kind: z.string() });
type ManeuverMark = z.infer<typeof markSchema>;

const EMPTY_MARK: ManeuverMark = { distanceAlongM: -1, kind: 'none' };

export const announcementCursorSchema = z.object({
  /** The last decision that was announced ahead, chained to another, and on the spot. */
  ahead: markSchema,
  chained: markSchema,
  reached: markSchema,
  /** The decisions of a walker's last instruction. They are not repeated before `expiresAtMs`. */
  heard: z.object({ expiresAtMs: z.number(), decisionsM: z.array(z.number()) }).optional(),
  /** The last hazard warning, and the last other notice. */
  warnings: markSchema,
  notices: markSchema,
  isAdvancing: z.boolean(),
  /** The last extremum: a maximum while advancing, a minimum otherwise. */
  extremumM: z.number(),
  furthestM: z.number(),
});
export type AnnouncementCursor = z.infer<typeof announcementCursorSchema>;

/** Creates a cursor at `distanceAlongM` for which nothing has been announced. */
export function createAnnouncementCursor(distanceAlongM: number): AnnouncementCursor {
  return {
    ahead: EMPTY_MARK,
    chained: EMPTY_MARK,
    reached: EMPTY_MARK,
    warnings: EMPTY_MARK,
    notices: EMPTY_MARK,
    isAdvancing: true,
    extremumM: distanceAlongM,
    furthestM: distanceAlongM,
  };
}

/** Makes the decisions ahead due again. A notice that was announced close by is not repeated. */
export function rearmCursor(
  cursor: AnnouncementCursor,
  distanceAlongM: number,
): AnnouncementCursor {
  const retainMark = (mark: ManeuverMark) =>
    mark.distanceAlongM - distanceAlongM <= MAX_CORRECTION_M ? mark : EMPTY_MARK;
  return {
    ...createAnnouncementCursor(distanceAlongM),
    heard: cursor.heard,
    warnings: retainMark(cursor.warnings),
    notices: retainMark(cursor.notices),
  };
}

/** Follows the user along the route. Maneuvers that are passed backwards stay silent. */
export function moveCursor(cursor: AnnouncementCursor, distanceAlongM: number): AnnouncementCursor {
  const { isAdvancing } = cursor;
  const furthestM = Math.max(cursor.furthestM, distanceAlongM);
  const extremumM = (isAdvancing ? Math.max : Math.min)(cursor.extremumM, distanceAlongM);
  if (Math.abs(distanceAlongM - extremumM) < DIRECTION_HYSTERESIS_M) {
    return { ...cursor, furthestM, extremumM };
  }
  if (!isAdvancing && furthestM - extremumM >= REWIND_DISTANCE_M) {
    return rearmCursor(cursor, distanceAlongM);
  }
  return { ...cursor, furthestM, extremumM: distanceAlongM, isAdvancing: !isAdvancing };
}

export function createMark(maneuver: Maneuver): ManeuverMark {
  return {
    distanceAlongM: maneuver.distanceAlongM,
    kind: 'side' in maneuver ? maneuver.side : maneuver.type,
  };
}

function alignMark(
  mark: ManeuverMark,
  maneuvers: readonly Maneuver[],
  positionM: number,
): ManeuverMark {
  const getShiftM = ({ distanceAlongM }: ManeuverMark) =>
    Math.abs(distanceAlongM - mark.distanceAlongM);
  const equivalent = maneuvers
    .map(createMark)
    .filter((other) => other.kind === mark.kind && getShiftM(other) <= MAX_MANEUVER_SHIFT_M)
    .sort((first, second) => getShiftM(first) - getShiftM(second))
    .at(0);
  return equivalent ?? { ...mark, distanceAlongM: Math.min(mark.distanceAlongM, positionM) };
}

/** Carries `cursor` over to rebuilt maneuvers, so that it repeats no turn and skips no new one. */
export function alignCursor(
  cursor: AnnouncementCursor,
  route: GuidedRoute,
  positionM: number,
): AnnouncementCursor {
  return {
    ...cursor,
    heard: undefined,
    ahead: alignMark(cursor.ahead, route.decisions, positionM),
    chained: alignMark(cursor.chained, route.decisions, positionM),
    reached: alignMark(cursor.reached, route.decisions, positionM),
    warnings: alignMark(cursor.warnings, route.warnings, positionM),
    notices: alignMark(cursor.notices, route.notices, positionM),
  };
}
