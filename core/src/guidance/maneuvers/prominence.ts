import type { Way, WayKind } from '../../ways/way';

/** How large a way looks on the ground. */
export const PROMINENCE: Record<WayKind, number> = {
  road: 3,
  roundabout: 3,
  street: 2,
  service: 1,
  track: 1,
  path: 0,
  steps: 0,
  driveway: 0,
};

export function isStreet({ kind }: Way): boolean {
  return PROMINENCE[kind] >= PROMINENCE.street;
}
