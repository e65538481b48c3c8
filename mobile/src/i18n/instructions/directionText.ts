import { normalizeBearingDeg } from '@forcella/core/geometry/angles';
import type { AnnouncedDirection } from '@forcella/core/guidance/announcements/announcement';
import type { TFunction } from 'i18next';

/** Sectors of equal width, clockwise from 0°. */
const COMPASS_POINTS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
] as const;
const SIDES = [
  'ahead',
  'aheadRight',
  'right',
  'behindRight',
  'behind',
  'behindLeft',
  'left',
  'aheadLeft',
] as const;
const COURSES = ['ahead', 'right', 'behind', 'left'] as const;

function getSector<Sector>(sectors: readonly Sector[], angleDeg: number): Sector {
  return sectors[
    Math.round((normalizeBearingDeg(angleDeg) / 360) * sectors.length) % sectors.length
  ];
}

export function formatCompassPoint(t: TFunction, bearingDeg: number): string {
  return t(`guidance.compass.${getSector(COMPASS_POINTS, bearingDeg)}`);
}

/** Returns a phrase such as "north-east of". */
export function formatCompassRelation(t: TFunction, bearingDeg: number): string {
  return t(`position.relation.${getSector(COMPASS_POINTS, bearingDeg)}`);
}

/** In fog, "behind you" helps more than a compass point, so it comes first when it is known. */
export function formatRoutePosition(
  t: TFunction,
  distance: string,
  { bearingDeg, relativeDeg }: AnnouncedDirection,
): string {
  const compass = formatCompassPoint(t, bearingDeg);
  if (relativeDeg === null) return t('guidance.speech.routePosition', { distance, compass });
  const side = t(`guidance.speech.side.${getSector(SIDES, relativeDeg)}`);
  return t('guidance.speech.relativeRoutePosition', { distance, side, compass });
}

export function getCourse(relativeDeg: number): (typeof COURSES)[number] {
  return getSector(COURSES, relativeDeg);
}

export function formatRouteCourse(
  t: TFunction,
  { bearingDeg, relativeDeg }: AnnouncedDirection,
): string {
  const compass = formatCompassPoint(t, bearingDeg);
  if (relativeDeg === null) return t('guidance.speech.routeCourse', { compass });
  const course = t(`guidance.speech.course.${getCourse(relativeDeg)}`);
  return t('guidance.speech.relativeRouteCourse', { course, compass });
}
