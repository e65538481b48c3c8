import type { ConnectorStep } from '@forcella/core/guidance/rerouting/awayDisplayState';
import type { GuidanceDisplayState } from '@forcella/core/guidance/session/displayState';
import type { TextFormatters } from '../localization';
import { formatCompassPoint } from './directionText';
import { formatRoundedDistance } from './distanceText';
import { formatManeuver } from './maneuverText';
import { listAlternativeWarnings } from './reroutingText';

/** A maneuver closer than 8 m is shown as due now. */
const MIN_SHOWN_DISTANCE_M = 8;

interface DisplayStateText {
  /** Where the maneuver or the route is, in the largest type. */
  distance?: string;
  title: string;
  hint?: string;
}

function formatStep({ t, formatter }: TextFormatters, step: ConnectorStep): DisplayStateText {
  const now = t('guidance.status.now');
  if (step.kind === 'turnBack') return { distance: now, title: t('rerouting.status.turnBack') };
  if (step.kind === 'departure') {
    return {
      distance: now,
      title: t('rerouting.status.departure', { compass: formatCompassPoint(t, step.bearingDeg) }),
    };
  }
  const distance =
    step.distanceM < MIN_SHOWN_DISTANCE_M ? now : formatRoundedDistance(formatter, step.distanceM);
  return {
    distance,
    title: step.kind === 'join' ? t('rerouting.status.join') : formatManeuver(t, step.maneuver),
  };
}

export function formatDisplayState(
  { t, formatter }: TextFormatters,
  displayState: GuidanceDisplayState,
): DisplayStateText {
  switch (displayState.kind) {
    case 'instruction':
      return formatStep({ t, formatter }, displayState);
    case 'connecting':
    case 'returning': {
      const distance = formatRoundedDistance(formatter, displayState.distanceM);
      const lines = [
        t(`rerouting.status.${displayState.kind}`, { distance }),
        ...listAlternativeWarnings(t, displayState),
      ];
      return { ...formatStep({ t, formatter }, displayState.step), hint: lines.join('\n') };
    }
    case 'approaching':
    case 'offRoute': {
      const { kind, distanceM, bearingDeg, problem } = displayState;
      const direction = t('rerouting.status.straightLine', {
        compass: formatCompassPoint(t, bearingDeg),
      });
      return {
        distance: formatRoundedDistance(formatter, distanceM),
        title: t(`guidance.status.${kind}`),
        hint: problem ? `${direction} ${t(`rerouting.problem.${problem}`)}` : direction,
      };
    }
    case 'distant':
      return {
        distance: formatRoundedDistance(formatter, displayState.distanceM),
        title: t('rerouting.status.distant'),
        hint: t('rerouting.status.distantHint'),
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
