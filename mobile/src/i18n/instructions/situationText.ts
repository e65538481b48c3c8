import type { Situation } from '../../stores/guidance/situation';
import type { Localization } from '../localizationStore';
import { formatCompassPoint } from './directionText';
import { formatRoundedDistance } from './distanceText';
import { formatManeuver } from './maneuverText';

/** A maneuver closer than this is shown as due now. */
const MIN_SHOWN_DISTANCE_M = 8;

export interface SituationText {
  /** Where the maneuver or the route is, in the largest type. */
  distance?: string;
  title: string;
  hint?: string;
}

export function formatSituation(
  { t, formatter }: Pick<Localization, 't' | 'formatter'>,
  situation: Situation,
): SituationText {
  switch (situation.kind) {
    case 'instruction': {
      const { maneuver, distanceM } = situation;
      const distance =
        distanceM < MIN_SHOWN_DISTANCE_M
          ? t('guidance.status.now')
          : formatRoundedDistance(formatter, distanceM);
      return { distance, title: formatManeuver(t, maneuver) };
    }
    case 'approaching':
    case 'offRoute':
      return {
        distance: formatRoundedDistance(formatter, situation.distanceM),
        title: t(`guidance.status.${situation.kind}`),
        hint: t(`guidance.status.${situation.kind}Hint`, {
          compass: formatCompassPoint(t, situation.bearingDeg),
        }),
      };
    case 'accessLost':
      return {
        title: t(`common.location.title.${situation.access}`),
        hint: t('guidance.status.accessLostHint'),
      };
    case 'arrived':
      return { title: t('guidance.status.arrived'), hint: situation.name };
    default:
      return {
        title: t(`guidance.status.${situation.kind}`),
        hint: t(`guidance.status.${situation.kind}Hint`),
      };
  }
}

/** Returns the distance and the title on one line. */
export function formatHeadline({ distance, title }: SituationText): string {
  return distance ? `${distance} · ${title}` : title;
}
