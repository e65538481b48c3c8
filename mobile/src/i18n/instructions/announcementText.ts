import type {
  Announcement,
  DecisionAhead,
  DecisionReached,
  Notice,
} from '@forcella/core/guidance/announcements/announcement';
import { getJunctionOrdinal } from '@forcella/core/guidance/announcements/timing';
import { isDanger } from '@forcella/core/guidance/maneuvers/maneuver';
import type { TFunction } from 'i18next';
import type { Localization } from '../localization';
import { formatRouteCourse, formatRoutePosition } from './directionText';
import { formatSpokenAscent, formatSpokenDistance, prependDistance } from './distanceText';
import { formatDangerPoi, formatHardestSection, formatLastExit, formatWarning } from './hazardText';
import { capitalizeText, formatAction } from './maneuverText';
import { formatConnector } from './reroutingText';

const MIN_SPOKEN_ASCENT_M = 50;

function formatSentence(clause: string): string {
  return `${capitalizeText(clause)}.`;
}

function prependJunctionOrdinal(t: TFunction, ordinal: number, action: string): string {
  if (ordinal === 2) return t('guidance.action.atSecondJunction', { action });
  return ordinal === 3 ? t('guidance.action.atThirdJunction', { action }) : action;
}

function appendChainedDecision(
  t: TFunction,
  action: string,
  { decision, chainedDecision, chainedPathLabel }: DecisionAhead | DecisionReached,
): string {
  if (!chainedDecision) return action;
  const ordinal = getJunctionOrdinal(chainedDecision, decision.distanceAlongM);
  const next = prependJunctionOrdinal(
    t,
    ordinal,
    formatAction(t, chainedDecision, chainedPathLabel),
  );
  return t('guidance.action.chain', { action, next });
}

function appendContinuation(
  localization: Localization,
  clause: string,
  continuationM: number | null,
): string {
  const sentence = formatSentence(clause);
  if (continuationM === null) return sentence;
  const distance = formatSpokenDistance(localization, continuationM);
  return `${sentence} ${localization.t('guidance.speech.continuation', { distance })}`;
}

function formatDecisionAhead(localization: Localization, announcement: DecisionAhead): string {
  const { t } = localization;
  const { decision, pathLabel, distanceM, junctionOrdinal, continuationM } = announcement;
  const action = prependJunctionOrdinal(t, junctionOrdinal, formatAction(t, decision, pathLabel));
  const clause = prependDistance(
    localization,
    distanceM,
    appendChainedDecision(t, action, announcement),
  );
  return appendContinuation(localization, clause, continuationM);
}

function formatDecisionReached(localization: Localization, announcement: DecisionReached): string {
  const { t } = localization;
  const { decision, pathLabel, continuationM } = announcement;
  const action = formatAction(t, decision, pathLabel);
  const clause = appendChainedDecision(t, t('guidance.speech.now', { action }), announcement);
  return appendContinuation(localization, clause, continuationM);
}

function formatNoticeAhead(localization: Localization, notice: Notice, distanceM: number): string {
  const { t } = localization;
  switch (notice.type) {
    case 'switchbacks':
      return t('guidance.speech.switchbacks', { count: notice.count });
    case 'landmark':
    case 'poi':
      return isDanger(notice)
        ? formatDangerPoi(localization, notice.name, distanceM)
        : t('guidance.speech.landmark', { name: notice.name });
    case 'warning':
    case 'restriction':
    case 'slope':
      return formatWarning(localization, notice, distanceM);
    case 'lastExit':
      return formatLastExit(localization, notice, distanceM);
    case 'gap': {
      const distance = formatSpokenDistance(localization, notice.gapDistanceM);
      return formatSentence(
        prependDistance(localization, distanceM, t('guidance.speech.gap', { distance })),
      );
    }
    case 'arrival':
      return formatSentence(prependDistance(localization, distanceM, t('guidance.speech.arrival')));
  }
}

function formatRemainder(
  localization: Localization,
  { distanceM, ascentM, isAscentMinimum }: Extract<Announcement, { type: 'remainder' }>,
): string {
  const { t } = localization;
  const distance = formatSpokenDistance(localization, distanceM);
  if (ascentM < MIN_SPOKEN_ASCENT_M) return t('guidance.speech.remaining', { distance });
  const ascent = formatSpokenAscent(localization, ascentM);
  return t('guidance.speech.remainingWithAscent', {
    distance,
    ascent: isAscentMinimum ? t('guidance.speech.minimumAscent', { ascent }) : ascent,
  });
}

/** Returns the sentences that the voice says. */
export function formatAnnouncement(localization: Localization, announcement: Announcement): string {
  const { t } = localization;
  switch (announcement.type) {
    case 'decisionAhead':
      return formatDecisionAhead(localization, announcement);
    case 'decisionReached':
      return formatDecisionReached(localization, announcement);
    case 'noticeAhead':
      return formatNoticeAhead(localization, announcement.notice, announcement.distanceM);
    case 'hardestSection':
      return formatHardestSection(localization, announcement);
    case 'remainder':
      return formatRemainder(localization, announcement);
    case 'connector':
      return formatConnector(localization, announcement);
    case 'approaching':
    case 'noConnector':
    case 'offRouteReminder': {
      const { distanceM, direction } = announcement;
      const position = formatRoutePosition(
        t,
        formatSpokenDistance(localization, distanceM),
        direction,
      );
      if (announcement.type === 'noConnector')
        return t(`rerouting.speech.${announcement.reason}`, { position });
      return announcement.type === 'approaching'
        ? position
        : `${t('guidance.speech.offRouteReminder')} ${position}`;
    }
    case 'joined':
    case 'rejoined':
      return `${t(`guidance.speech.${announcement.type}`)} ${formatRouteCourse(t, announcement.direction)}`;
    case 'powerRestricted':
      return t(`power.${announcement.restriction}.speech`);
    case 'batteryInsufficient':
      return t('power.batteryInsufficient', { percent: Math.round(announcement.level * 100) });
    case 'arrivalAfterSunset':
      return t('guidance.speech.arrivalAfterSunset', {
        time: localization.formatter.formatTime(announcement.sunsetMs),
      });
    default:
      return t(`guidance.speech.${announcement.type}`);
  }
}
