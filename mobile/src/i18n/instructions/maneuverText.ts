import {
  isDecision,
  type Decision,
  type Notice,
  type PathLabel,
} from '@forcella/core/guidance/announcements/announcement';
import { getPathLabel } from '@forcella/core/guidance/announcements/pathLabel';
import type { Maneuver } from '@forcella/core/guidance/maneuvers/maneuver';
import type { TFunction } from 'i18next';
import { formatHazardName } from './hazardText';

/** A written instruction has to fit the banner of a small phone. */
type OutputMode = 'spoken' | 'written';

const EXIT_ORDINALS = ['first', 'second', 'third', 'fourth', 'fifth', 'sixth'] as const;

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function formatMovement(t: TFunction, decision: Decision): string {
  if (decision.type === 'turn')
    return t(`guidance.action.turn.${decision.sharpness}.${decision.side}`);
  if (decision.type === 'keep') return t(`guidance.action.keep.${decision.side}`);
  return t(`guidance.action.${decision.type}`);
}

function formatRoundabout(
  t: TFunction,
  exitNumber: number | null,
  movement: string,
  outputMode: OutputMode,
): string {
  const ordinal = exitNumber === null ? undefined : EXIT_ORDINALS.at(exitNumber - 1);
  return ordinal
    ? t(`guidance.action.takeExit.${outputMode}`, { exit: t(`guidance.action.exit.${ordinal}`) })
    : t('guidance.action.atRoundabout', { action: movement });
}

/** Returns a clause such as "turn left onto route 401". */
export function formatAction(
  t: TFunction,
  decision: Decision,
  pathLabel: PathLabel | null,
  outputMode: OutputMode = 'spoken',
): string {
  const movement = formatMovement(t, decision);
  const junction = decision.type === 'turnaround' ? null : decision.junction;
  const action = junction?.isRoundabout
    ? formatRoundabout(t, junction.exitNumber, movement, outputMode)
    : movement;
  return pathLabel
    ? t(`guidance.action.onto.${pathLabel.kind}`, { action, text: pathLabel.text })
    : action;
}

function formatNotice(t: TFunction, notice: Notice): string {
  if (notice.type === 'poi' && notice.category === 'danger')
    return t('hazards.poi', { name: notice.name });
  if (notice.type === 'landmark' || notice.type === 'poi') return notice.name;
  if (notice.type === 'slope' && notice.classDeg)
    return t('hazards.slope', { degrees: notice.classDeg });
  if ('lengthM' in notice) return formatHazardName(t, notice);
  if (notice.type === 'lastExit') {
    return notice.hazard === 'viaFerrata'
      ? t('hazards.lastExit.viaFerrata')
      : t('hazards.lastExit.grade', { grade: notice.isForExperts ? 'EE' : notice.hazard });
  }
  if (notice.type === 'switchbacks')
    return t('guidance.notice.switchbacks', { count: notice.count });
  return t(`guidance.notice.${notice.type}`);
}

/** Returns the written instruction for the banner, the list and the notification. */
export function formatManeuver(t: TFunction, maneuver: Maneuver): string {
  return capitalizeText(
    isDecision(maneuver)
      ? formatAction(t, maneuver, getPathLabel(maneuver), 'written')
      : formatNotice(t, maneuver),
  );
}
