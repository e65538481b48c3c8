import type { Reception } from '@forcella/core/location/availability';
import type { Announcement } from '@forcella/core/guidance/announcements/announcement';
import type { ActiveGuidance } from './guidanceState';

/** Returns what to say when the reception of `guidance` becomes `reception`. */
export function announceReception(guidance: ActiveGuidance, reception: Reception): Announcement[] {
  if (reception === guidance.reception || guidance.session.progress.status === 'arrived') return [];
  if (reception === 'available') return [{ type: 'signalRegained' }];
  // Once access is back, the first fixes are only seconds away.
  return guidance.reception === 'accessLost' ? [] : [{ type: reception }];
}
