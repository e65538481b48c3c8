import type { Announcement } from '@forcella/core/guidance/announcements/announcement';
import type { Observable } from '../../../events/observable';
import type {
  VibrationService,
  VibrationSignal,
} from '../../../services/vibration/vibrationService';
import type { GuidanceMode, Settings } from '../../settings/settingsStore';
import type { GuidanceStore } from '../guidanceStore';
import { isWarning } from './isWarning';

/** A new pattern cancels the running one, so a step plays only its most important signal. */
const SIGNALS_BY_PRIORITY: VibrationSignal[] = [
  'offRoute',
  'signalLost',
  'left',
  'right',
  'notice',
];

function getSignal(announcement: Announcement, mode: GuidanceMode): VibrationSignal | null {
  if (mode === 'warnings' && !isWarning(announcement)) return null;
  switch (announcement.type) {
    case 'decisionReached':
      return 'side' in announcement.decision ? announcement.decision.side : 'notice';
    case 'offRoute':
    case 'wrongDirection':
      return 'offRoute';
    case 'offRouteReminder':
      return mode === 'vibration' ? 'offRoute' : null;
    // A search ends right after the off-route warning, whose pattern must not be cut off.
    case 'connector':
      return mode === 'vibration' && announcement.isRepeated ? 'offRoute' : null;
    case 'noConnector':
      return null;
    case 'signalLost':
    case 'accessLost':
    case 'powerRestricted':
      return 'signalLost';
    default:
      return isWarning(announcement) ? 'notice' : null;
  }
}

export function connectVibration(
  guidance: GuidanceStore,
  vibration: VibrationService,
  settings: Observable<Settings>,
): void {
  guidance.watchAnnouncements((announcements) => {
    const { guidanceMode } = settings.getState();
    const signals = announcements.map((announcement) => getSignal(announcement, guidanceMode));
    const signal = SIGNALS_BY_PRIORITY.find((candidate) => signals.includes(candidate));
    if (signal) vibration.playPattern(signal);
  });
}
