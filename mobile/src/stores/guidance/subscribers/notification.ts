import { getReroutedRemainder } from '@forcella/core/guidance/rerouting/reroutedRemainder';
import { getDisplayState } from '@forcella/core/guidance/session/displayState';
import { isGuided, isRecorderRunning } from '@forcella/core/outing/outingStatus';
import { formatHeadline, formatDisplayState } from '../../../i18n/instructions/displayStateText';
import type { Localization } from '../../../i18n/localizationStore';
import type { Services } from '../../../services/services';
import type { LocationStore } from '../../location/locationStore';
import type { Observable } from '../../observable';
import type { OutingStore } from '../../outing/outingStore';
import type { RecordingSession, RecordingState } from '../../recording/recordingTypes';
import type { ActiveGuidance, GuidanceState } from '../guidanceState';
import type { OutcomeReporter } from './faults';

/** Figures are refreshed at most this often. A new subject is shown at once. */
const REFRESH_INTERVAL_MS = 5000;

interface NotificationDependencies {
  services: Pick<Services, 'clock' | 'foregroundService'>;
  localization: Observable<Localization>;
  location: LocationStore;
  outing: OutingStore;
  guidance: Observable<GuidanceState>;
  recording: Observable<RecordingState>;
}

interface Content {
  /** Compared by identity: a maneuver, or the name of a status. */
  subject: unknown;
  formatText: (localization: Localization, nowMs: number) => { title: string; body: string };
}

function getGuidanceContent(guidance: ActiveGuidance, location: LocationStore): Content {
  const displayState = getDisplayState(guidance, location.getState().access);
  const step = 'step' in displayState ? displayState.step : displayState;
  return {
    subject: step.kind === 'instruction' ? step.maneuver : step.kind,
    formatText({ t, formatter }, nowMs) {
      const text = formatDisplayState({ t, formatter }, displayState);
      const { distanceM, durationSec } = getReroutedRemainder(guidance);
      const body =
        text.hint ??
        t('guidance.notification.remaining', {
          distance: formatter.formatDistance(distanceM),
          time: formatter.formatTime(nowMs + durationSec * 1000),
        });
      return { title: formatHeadline(text), body };
    },
  };
}

function getRecordingContent(
  { statistics }: RecordingSession,
  status: 'recording' | 'paused',
): Content {
  return {
    subject: status,
    formatText: ({ t, formatter }) => ({
      title: t(`guidance.notification.${status}`),
      body: `${formatter.formatDistance(statistics.distanceM)} · ${formatter.formatDuration(statistics.durationSec)}`,
    }),
  };
}

/** Runs the one foreground service while an outing is under way. Guidance has precedence. */
export function connectNotification(
  {
    services: { clock, foregroundService },
    localization,
    location,
    outing,
    guidance,
    recording,
  }: NotificationDependencies,
  reportOutcome: OutcomeReporter,
): void {
  let shown: { subject: unknown; title: string; body: string; refreshedAtMs: number } | null = null;

  function getContent(): Content | null {
    const { status } = outing.getState();
    if (!isGuided(status) && status !== 'recording' && status !== 'paused') return null;
    const state = guidance.getState();
    if (state.status === 'active') return getGuidanceContent(state, location);
    const { session } = recording.getState();
    return (
      session && getRecordingContent(session, isRecorderRunning(status) ? 'recording' : 'paused')
    );
  }

  function updateNotification(): void {
    const content = getContent();
    if (!content) {
      if (shown) reportOutcome(foregroundService.stop());
      shown = null;
      return;
    }
    // From Android 14, starting the service without the permission crashes the app in native code.
    if (!shown && location.getState().access !== 'granted') return;
    const nowMs = clock.getTimestampMs();
    if (
      shown &&
      shown.subject === content.subject &&
      Math.abs(nowMs - shown.refreshedAtMs) < REFRESH_INTERVAL_MS
    )
      return;

    const { title, body } = content.formatText(localization.getState(), nowMs);
    if (title !== shown?.title || body !== shown.body) {
      const channelName = localization.getState().t('guidance.notification.channel');
      reportOutcome(foregroundService.showNotification({ channelName, title, body }));
    }
    shown = { subject: content.subject, title, body, refreshedAtMs: nowMs };
  }

  outing.subscribe(updateNotification);
  guidance.subscribe(updateNotification);
  recording.subscribe(updateNotification);
  location.subscribe(updateNotification);
}
