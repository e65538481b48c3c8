import { formatCoordinate } from '@forcella/core/geometry/coordinateText';
import type { Fix } from '@forcella/core/model/fix';
import type { NearestLandmark } from '@forcella/core/places/nearestLandmark';
import { formatCompassRelation } from './instructions/directionText';
import { formatRoundedDistance } from './instructions/distanceText';
import type { Localization } from './localization';

export interface PositionReport {
  fix: Fix;
  ageMs: number;
  isOld: boolean;
  altitudeM: number | null;
  nearest: NearestLandmark | null;
}

export function formatFixAge({ formatter }: Localization, ageMs: number): string {
  const ageSec = Math.floor(ageMs / 1000);
  return ageSec < 60 ? `${ageSec}\u00a0s` : formatter.formatDuration(ageSec);
}

/** Returns a phrase such as "450 m north-east of Kreuzeckhaus". */
export function formatNearestLandmark(
  { t, formatter }: Localization,
  { landmark: { name }, distanceM, bearingDeg }: NearestLandmark,
): string {
  if (bearingDeg === null) return t('position.atLandmark', { name });
  return `${formatRoundedDistance(formatter, distanceM)} ${formatCompassRelation(t, bearingDeg)} ${name}`;
}

/** The message can be delivered much later, so it gives the time of the fix and not its age. */
export function formatPositionMessage(
  localization: Localization,
  { fix, isOld, altitudeM, nearest }: PositionReport,
): string {
  const { t, formatter } = localization;
  const lines = [
    `${t(isOld ? 'position.lastKnown' : 'position.title')}: ${formatCoordinate(fix)}`,
    nearest && formatNearestLandmark(localization, nearest),
    altitudeM !== null && `${t('position.altitude')}: ${formatter.formatElevation(altitudeM)}`,
    `${t('position.accuracy')}: ±${formatter.formatDistance(fix.accuracyM)}`,
    `${formatter.formatDate(fix.timestampMs)}, ${formatter.formatTime(fix.timestampMs)}`,
  ];
  return lines.filter(Boolean).join('\n');
}
