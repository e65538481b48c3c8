import type { Announcement } from '@forcella/core/guidance/announcements/announcement';

const WARNING_TYPES: readonly Announcement['type'][] = [
  'offRoute',
  'offRouteReminder',
  'connector',
  'noConnector',
  'rejoined',
  'wrongDirection',
  'directionCorrected',
  'turnedAround',
  'joinedAtEnd',
  'signalLost',
  'accessLost',
  'signalRegained',
  'hardestSection',
  'arrivalAfterSunset',
  'arrived',
];

/** Whether `announcement` is a warning, the end of one, or the end of all warnings at the arrival. */
export function isWarning(announcement: Announcement): boolean {
  if (announcement.type !== 'noticeAhead') return WARNING_TYPES.includes(announcement.type);
  return ['warning', 'lastExit', 'gap'].includes(announcement.notice.type);
}
