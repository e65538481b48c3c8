import { z } from 'zod';
import type { Maneuver } from '../maneuvers/maneuver';
import type { GuidedRoute } from '../session/guidedRoute';

/** The direction along the route changes after this distance, which exceeds the GPS jitter. */
const DIRECTION_HYSTERESIS_M = 15;
/** After going back this far, the user hears the maneuvers ahead again. Drift stays below it. */
const REWIND_DISTANCE_M = 50;
/** A turn from geometry and the same turn at its junction lie at most this far apart. */
const MAX_MANEUVER_SHIFT_M = 25;

/** Positions along the route. They stay valid when the maneuver list is replaced. */
export const announcementCursorSchema = z.object({
  /** The last decision that was announced ahead, chained to another, and on the spot. */
  aheadM: z.number(),
  chainedM: z.number(),
  reachedM: z.number(),
  /** The last notice that was announced. */
  noticeM: z.number(),
  isAdvancing: z.boolean(),
  /** The last extremum: a maximum while advancing, a minimum otherwise. */
  extremumM: z.number(),
  furthestM: z.number(),
});
export type AnnouncementCursor = z.infer<typeof announcementCursorSchema>;

/** Creates a cursor at `distanceAlongM` for which nothing has been announced. */
export function createAnnouncementCursor(distanceAlongM: number): AnnouncementCursor {
  const beforeStartM = -1;
  return {
    aheadM: beforeStartM,
    chainedM: beforeStartM,
    reachedM: beforeStartM,
    noticeM: beforeStartM,
    isAdvancing: true,
    extremumM: distanceAlongM,
    furthestM: distanceAlongM,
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
    return createAnnouncementCursor(distanceAlongM);
  }
  return { ...cursor, furthestM, extremumM: distanceAlongM, isAdvancing: !isAdvancing };
}

function getSideOrType(maneuver: Maneuver): string {
  return 'side' in maneuver ? maneuver.side : maneuver.type;
}

/** Carries `cursor` over to new maneuvers, so that it repeats no turn and skips no new one. */
export function transferCursor(
  cursor: AnnouncementCursor,
  previousRoute: GuidedRoute,
  route: GuidedRoute,
): AnnouncementCursor {
  const emptyCursor = createAnnouncementCursor(0);
  function transferPositionM(field: 'aheadM' | 'chainedM' | 'reachedM' | 'noticeM'): number {
    const list = field === 'noticeM' ? 'notices' : 'decisions';
    const announced = previousRoute[list].find((old) => old.distanceAlongM === cursor[field]);
    const equivalent = route[list].find(
      (maneuver) =>
        announced !== undefined &&
        getSideOrType(maneuver) === getSideOrType(announced) &&
        Math.abs(maneuver.distanceAlongM - announced.distanceAlongM) <= MAX_MANEUVER_SHIFT_M,
    );
    return announced ? (equivalent?.distanceAlongM ?? emptyCursor[field]) : cursor[field];
  }
  return {
    ...cursor,
    aheadM: transferPositionM('aheadM'),
    chainedM: transferPositionM('chainedM'),
    reachedM: transferPositionM('reachedM'),
    noticeM: transferPositionM('noticeM'),
  };
}
