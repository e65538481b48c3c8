import type { GuidanceDisplayState } from '@forcella/core/guidance/session/displayState';
import type { Localization } from '../localizationStore';
import { formatCompassPoint } from './directionText';
import { formatRoundedDistance } from './distanceText';
import { formatManeuver } from './maneuverText';

/** A maneuver closer than this is shown as due now. */
const MIN_SHOWN_DISTANCE_M = 8;

export interface DisplayStateText {
  /** Where the maneuver or the route is, in the largest type. */
  distance?: string;
  title: string;
  hint?: string;
}

export function formatDisplayState(
  { t, formatter }: Pick<Localization, 't' | 'formatter'>,
  displayState: GuidanceDisplayState,
): DisplayStateText {
  switch (displayState.kind) {
    case 'instruction': {
      const { maneuver, distanceM } = displayState;
      const distance =
        distanceM < MIN_SHOWN_DISTANCE_M
          ? t('guidance.status.now')
          : formatRoundedDistance(formatter, distanceM);
      return { distance, title: formatManeuver(t, maneuver) };
    }
    case 'approaching':
    case 'offRoute':
      return {
        distance: formatRoundedDistance(formatter, displayState.distanceM),
        title: t(`guidance.status.${displayState.kind}`),
        hint: t(`guidance.status.${displayState.kind}Hint`, {
          compass: formatCompassPoint(t, displayState.bearingDeg),
        }),
      };
    case 'accessLost':
      return {
        title: t(`common.location.title.${displayState.access}`),
        hint: t('guidance.status.accessLostHint'),
      };
    case 'arrived':
      return { title: t('guidance.status.arrived'), hint: displayState.name };
    default:
      return {
        title: t(`guidance.status.${displayState.kind}`),
        hint: t(`guidance.status.${displayState.kind}Hint`),
      };
  }
}

/** Returns the distance and the title on one line. */
export function formatHeadline({ distance, title }: DisplayStateText): string {
  return distance ? `${distance} · ${title}` : title;
}
