import type { HardestSection } from '@forcella/core/guidance/announcements/announcement';
import type {
  HazardLabel,
  LastExitManeuver,
  RestrictionManeuver,
  SlopeManeuver,
  WarningManeuver,
} from '@forcella/core/guidance/maneuvers/maneuver';
import type { TFunction } from 'i18next';
import type { Localization } from '../localization';
import { formatSpokenDistance, prependDistance } from './distanceText';

/** A hazard that starts closer than 15 m is announced with no distance. */
const MIN_HAZARD_DISTANCE_M = 15;
/** Beyond 300 m, the distance follows in a second sentence, which can use kilometres or miles. */
const MAX_PREFIX_DISTANCE_M = 300;

function prependFarDistance(localization: Localization, distanceM: number, text: string): string {
  return distanceM < MIN_HAZARD_DISTANCE_M ? text : prependDistance(localization, distanceM, text);
}

function appendDistance(localization: Localization, distanceM: number, sentence: string): string {
  if (distanceM < MIN_HAZARD_DISTANCE_M) return sentence;
  const distance = formatSpokenDistance(localization, distanceM);
  return `${sentence} ${localization.t('hazards.speech.distance', { distance })}`;
}

export function formatHazardName(
  t: TFunction,
  section: HazardLabel | RestrictionManeuver | SlopeManeuver,
): string {
  if ('classDeg' in section) {
    const degrees = section.classDeg;
    return degrees ? t('hazards.speech.slope', { degrees }) : t('hazards.names.verySteepSlope');
  }
  if ('kind' in section) return t(`hazards.names.${section.kind}`);
  return t(`hazards.names.${section.isForExperts ? 'EE' : section.hazard}`);
}

export function formatWarning(
  localization: Localization,
  warning: WarningManeuver | RestrictionManeuver | SlopeManeuver,
  distanceM: number,
): string {
  const { t } = localization;
  const hazard = formatHazardName(t, warning);
  const distance = formatSpokenDistance(localization, warning.lengthM);
  const sentence =
    distanceM > MAX_PREFIX_DISTANCE_M
      ? appendDistance(
          localization,
          distanceM,
          t('hazards.speech.laterWarning', { hazard, distance }),
        )
      : t('hazards.speech.warning', {
          hazard: prependFarDistance(localization, distanceM, hazard),
          distance,
        });
  const isAtLastExit = warning.type === 'warning' && warning.isAtLastExit;
  return isAtLastExit ? `${sentence} ${t('hazards.speech.atLastExit')}` : sentence;
}

export function formatDangerPoi(
  localization: Localization,
  name: string,
  distanceM: number,
): string {
  return localization.t('hazards.speech.poi', {
    name: prependFarDistance(localization, distanceM, name),
  });
}

export function formatLastExit(
  localization: Localization,
  lastExit: LastExitManeuver,
  distanceM: number,
): string {
  const { t } = localization;
  return t('hazards.speech.lastExit', {
    junction: prependFarDistance(localization, distanceM, t('hazards.speech.lastJunction')),
    hazard: formatHazardName(t, lastExit),
  });
}

export function formatHardestSection(
  localization: Localization,
  { distanceM, isOnConnector, lookaheadM, ...label }: HardestSection,
): string {
  const { t } = localization;
  const hazard = formatHazardName(t, label);
  const sentence = lookaheadM
    ? t('hazards.speech.hardestWithin', {
        hazard,
        distance: formatSpokenDistance(localization, lookaheadM),
      })
    : t(`hazards.speech.${isOnConnector ? 'hardestOnConnector' : 'hardest'}`, { hazard });
  return appendDistance(localization, distanceM, sentence);
}
