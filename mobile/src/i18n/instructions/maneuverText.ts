import {
  isDecision,
  type Decision,
  type Notice,
} from '@forcella/core/guidance/announcements/announcement';
import type { Maneuver } from '@forcella/core/guidance/maneuvers/maneuver';
import type { TFunction } from 'i18next';

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns a clause such as "turn left". */
export function formatAction(t: TFunction, decision: Decision): string {
  if (decision.type === 'turn')
    return t(`guidance.action.turn.${decision.sharpness}.${decision.side}`);
  if (decision.type === 'keep') return t(`guidance.action.keep.${decision.side}`);
  return t(`guidance.action.${decision.type}`);
}

/** Adds what the signs at the junction show: a street's name, or else a trail's number. */
export function formatActionWithPath(t: TFunction, decision: Decision): string {
  const action = formatAction(t, decision);
  if (decision.type === 'turnaround' || !decision.junction) return action;
  const { pathName: name, routeNumber: number, branches } = decision.junction;
  const isStreet = branches.some(
    ({ isTaken, kind }) => isTaken && (kind === 'road' || kind === 'street'),
  );
  if (name && (isStreet || !number)) return t('guidance.action.ontoPath', { action, name });
  return number ? t('guidance.action.ontoRoute', { action, number }) : action;
}

function formatNotice(t: TFunction, notice: Notice): string {
  if (notice.type === 'landmark') return notice.name;
  if (notice.type === 'warning') return t(`guidance.notice.hazard.${notice.hazard}`);
  if (notice.type === 'switchbacks')
    return t('guidance.notice.switchbacks', { count: notice.count });
  return t(`guidance.notice.${notice.type}`);
}

/** Returns the written instruction for the banner, the list and the notification. */
export function formatManeuver(t: TFunction, maneuver: Maneuver): string {
  return capitalizeText(
    isDecision(maneuver) ? formatActionWithPath(t, maneuver) : formatNotice(t, maneuver),
  );
}
