import type { HardestSection } from '@forcella/core/guidance/announcements/hardestSection';
import type { LastExitManeuver, WarningManeuver } from '@forcella/core/guidance/maneuvers/maneuver';
import type { Localization } from '../localizationStore';
import { formatSpokenDistance, prependDistance } from './distanceText';

/** A hazard that starts closer than this is announced with no distance. */
const MIN_HAZARD_DISTANCE_M = 15;

function prependFarDistance(localization: Localization, distanceM: number, text: string): string {
  return distanceM < MIN_HAZARD_DISTANCE_M ? text : prependDistance(localization, distanceM, text);
}

export function formatWarning(
  localization: Localization,
  { hazard, lengthM, isAtLastExit }: WarningManeuver,
  distanceM: number,
): string {
  const { t } = localization;
  const sentence = t('hazards.speech.warning', {
    hazard: prependFarDistance(localization, distanceM, t(`hazards.names.${hazard}`)),
    distance: formatSpokenDistance(localization, lengthM),
  });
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
  { hazard }: LastExitManeuver,
  distanceM: number,
): string {
  const { t } = localization;
  return t('hazards.speech.lastExit', {
    junction: prependFarDistance(localization, distanceM, t('hazards.speech.lastJunction')),
    hazard: t(`hazards.names.${hazard}`),
  });
}

export function formatHardestSection(
  localization: Localization,
  { hazard, distanceM }: HardestSection,
): string {
  const { t } = localization;
  const sentence = t('hazards.speech.hardest', { hazard: t(`hazards.names.${hazard}`) });
  if (distanceM < MIN_HAZARD_DISTANCE_M) return sentence;
  const distance = formatSpokenDistance(localization, distanceM);
  return `${sentence} ${t('hazards.speech.distance', { distance })}`;
}
