import type { HardestSection } from '@forcella/core/guidance/announcements/hardestSection';
import type {
  HazardLabel,
  LastExitManeuver,
  RestrictionManeuver,
  WarningManeuver,
} from '@forcella/core/guidance/maneuvers/maneuver';
import type { TFunction } from 'i18next';
import type { Localization } from '../localization';
import { formatSpokenDistance, prependDistance } from './distanceText';

/** A hazard that starts closer than this is announced with no distance. */
const MIN_HAZARD_DISTANCE_M = 15;

function prependFarDistance(localization: Localization, distanceM: number, text: string): string {
  return distanceM < MIN_HAZARD_DISTANCE_M ? text : prependDistance(localization, distanceM, text);
}

export function formatHazardName(t: TFunction, section: HazardLabel | RestrictionManeuver): string {
  if ('kind' in section) return t(`hazards.names.${section.kind}`);
  return t(`hazards.names.${section.isForExperts ? 'EE' : section.hazard}`);
}

export function formatWarning(
  localization: Localization,
  warning: WarningManeuver | RestrictionManeuver,
  distanceM: number,
): string {
  const { t } = localization;
  const sentence = t('hazards.speech.warning', {
    hazard: prependFarDistance(localization, distanceM, formatHazardName(t, warning)),
    distance: formatSpokenDistance(localization, warning.lengthM),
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
  { distanceM, isOnConnector, ...label }: HardestSection,
): string {
  const { t } = localization;
  const sentence = t(`hazards.speech.${isOnConnector ? 'hardestOnConnector' : 'hardest'}`, {
    hazard: formatHazardName(t, label),
  });
  if (distanceM < MIN_HAZARD_DISTANCE_M) return sentence;
  const distance = formatSpokenDistance(localization, distanceM);
  return `${sentence} ${t('hazards.speech.distance', { distance })}`;
}
