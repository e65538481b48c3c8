import { isSilent, type Announcement } from '@forcella/core/guidance/announcements/announcement';
import type { Observable } from '../../../events/observable';
import { formatAnnouncement } from '../../../i18n/instructions/announcementText';
import type { Localization } from '../../../i18n/localization';
import type { SpeechService } from '../../../services/speech/speechService';
import type { GuidanceMode, Settings } from '../../settings/settingsStore';
import type { GuidanceStore } from '../guidanceStore';
import type { OutcomeReporter } from './faults';
import { isWarning } from './isWarning';

interface SpeechDependencies {
  speech: SpeechService;
  localization: Observable<Localization>;
  settings: Observable<Settings>;
}

function isSpoken(announcement: Announcement, mode: GuidanceMode): boolean {
  return mode === 'voice' || (mode === 'warnings' && isWarning(announcement));
}

/** An urgent announcement would be late, or would follow outdated ones, at the end of the queue. */
function isUrgent({ type }: Announcement): boolean {
  return type === 'decisionReached' || type === 'offRoute' || type === 'reversed';
}

/** Nothing repeats these later, so they are queued again when an urgent announcement cuts them off. */
function shouldRequeue(announcement: Announcement): boolean {
  return (
    announcement.type === 'arrivalAfterSunset' ||
    announcement.type === 'powerRestricted' ||
    announcement.type === 'batteryInsufficient' ||
    announcement.type === 'hardestSection' ||
    (announcement.type === 'noticeAhead' && isWarning(announcement))
  );
}

export function connectSpeech(
  guidance: GuidanceStore,
  { speech, localization, settings }: SpeechDependencies,
  reportOutcome: OutcomeReporter,
): void {
  const pendingUtterances = new Set<readonly Announcement[]>();

  function stopSpeech(): void {
    if (pendingUtterances.size === 0) return;
    pendingUtterances.clear();
    reportOutcome(speech.stopSpeech());
  }

  function speakAnnouncements(utterance: readonly Announcement[]): void {
    const current = localization.getState();
    const text = utterance
      .map((announcement) => formatAnnouncement(current, announcement))
      .join(' ');
    pendingUtterances.add(utterance);
    reportOutcome(
      speech.speakText(text, current.language).finally(() => pendingUtterances.delete(utterance)),
    );
  }

  /** A turn has not been heard while its utterance waits behind the first, which is being spoken. */
  function isRedundant(announcement: Announcement): boolean {
    const waiting = [...pendingUtterances].slice(1).flat();
    return isSilent(announcement) && !waiting.some((pending) => 'decision' in pending);
  }

  guidance.watchAnnouncements((announcements) => {
    const { guidanceMode } = settings.getState();
    const utterance = announcements.filter(
      (announcement) => isSpoken(announcement, guidanceMode) && !isRedundant(announcement),
    );
    if (utterance.some(isUrgent)) {
      utterance.push(...[...pendingUtterances].flat().filter(shouldRequeue));
      stopSpeech();
    }
    if (utterance.length > 0) speakAnnouncements(utterance);
  });
  guidance.subscribe(({ status }) => {
    if (status === 'idle') stopSpeech();
  });
  settings.subscribe(({ guidanceMode }) => {
    if (guidanceMode === 'vibration') stopSpeech();
  });
}
