import type { Announcement } from '@forcella/core/guidance/announcements/announcement';
import { isDanger } from '@forcella/core/guidance/maneuvers/maneuver';

const WARNING_TYPES: readonly Announcement['type'][] = [
  'offRoute',
  'offRouteReminder',
  'connector',
  'noConnector',
  'rejoined',
  'wrongDirection',
  'directionCorrected',
  'turnedAround',
  'jumpedAhead',
  'jumpedBack',
  'joinedAtEnd',
  'signalLost',
  'accessLost',
  'signalRegained',
  'hardestSection',
  'arrivalAfterSunset',
  'powerRestricted',
  'batteryInsufficient',
  'arrived',
];

/** Whether `announcement` is a warning, the end of one, or the end of all warnings at the arrival. */
export function isWarning(announcement: Announcement): boolean {
  if (announcement.type !== 'noticeAhead') return WARNING_TYPES.includes(announcement.type);
  return isDanger(announcement.notice) || ['lastExit', 'gap'].includes(announcement.notice.type);
}
