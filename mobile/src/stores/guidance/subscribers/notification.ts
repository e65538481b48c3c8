import { getReroutedRemainder } from '@forcella/core/guidance/rerouting/reroutedRemainder';
import { getDisplayState } from '@forcella/core/guidance/session/displayState';
import { isGuided, isRecorderRunning } from '@forcella/core/outing/outingStatus';
import type { Observable } from '../../../events/observable';
import { formatHeadline, formatDisplayState } from '../../../i18n/instructions/displayStateText';
import type { Localization } from '../../../i18n/localization';
import { memoizeFactory } from '../../../i18n/memoizeFactory';
import type { Services } from '../../../services/services';
import type { LocationStore } from '../../location/locationStore';
import type { OutingStore } from '../../outing/outingStore';
import type { RecordingState } from '../../recording/recordingTypes';
import type { ActiveGuidance, GuidanceState } from '../guidanceState';
import type { OutcomeReporter } from './faults';

/** Each update wakes the system's own UI, and on Android starts a background task. */
const REFRESH_INTERVAL_MS = 60_000;
/** The distance in the title is refreshed earlier, once it is wrong by this fraction. */
const MAX_DISTANCE_ERROR_FRACTION = 0.2;
const MIN_REFRESH_INTERVAL_MS = 5000;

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
  /** The distance to the maneuver in the title, or 0. */
  distanceM: number;
  /** A status, unlike a figure, can change its meaning with no new subject. */
  isStatus: boolean;
  formatText: (localization: Localization, nowMs: number) => { title: string; body: string };
}

interface ShownContent extends Content {
  title: string;
  body: string;
  refreshedAtMs: number;
}

/** One translation costs as much as recording several fixes. */
const getLabels = memoizeFactory(({ t }: Localization) => ({
  channelName: t('guidance.notification.channel'),
  recording: t('guidance.notification.recording'),
  paused: t('guidance.notification.paused'),
}));

function isOutdated(
  shown: ShownContent,
  { subject, distanceM, isStatus }: Content,
  nowMs: number,
): boolean {
  if (subject !== shown.subject) return true;
  const hasMoved = Math.abs(distanceM - shown.distanceM) > distanceM * MAX_DISTANCE_ERROR_FRACTION;
  const ageMs = Math.abs(nowMs - shown.refreshedAtMs);
  return ageMs >= (hasMoved || isStatus ? MIN_REFRESH_INTERVAL_MS : REFRESH_INTERVAL_MS);
}

function getGuidanceContent(guidance: ActiveGuidance, location: LocationStore): Content {
  const displayState = getDisplayState(guidance, location.getState().access);
  const step = 'step' in displayState ? displayState.step : displayState;
  return {
    subject: step.kind === 'instruction' ? step.maneuver : step.kind,
    distanceM: step.kind === 'instruction' ? step.distanceM : 0,
    isStatus: step.kind !== 'instruction',
    formatText({ t, formatter }, nowMs) {
      const text = formatDisplayState({ t, formatter }, displayState);
      const { distanceM, durationSec } = getReroutedRemainder(guidance);
      const body =
        text.hint ??
        t('guidance.notification.remaining', {
          distance: formatter.formatDistance(distanceM),
          time: formatter.formatArrivalTime(nowMs, durationSec),
        });
      return { title: formatHeadline(text), body };
    },
  };
}

/** It stays valid while the recording grows, since its figures are read with the text. */
function getRecordingContent(
  recording: Observable<RecordingState>,
  status: 'recording' | 'paused',
): Content {
  return {
    subject: status,
    distanceM: 0,
    isStatus: false,
    formatText(localization) {
      const { formatDistance, formatDuration } = localization.formatter;
      const { distanceM = 0, durationSec = 0 } = recording.getState().session?.statistics ?? {};
      return {
        title: getLabels(localization)[status],
        body: `${formatDistance(distanceM)} · ${formatDuration(durationSec)}`,
      };
    },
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
  let content: Content | null = null;
  let shown: ShownContent | null = null;

  function getContent(): Content | null {
    const { status } = outing.getState();
    if (!isGuided(status) && status !== 'recording' && status !== 'paused') return null;
    const state = guidance.getState();
    if (state.status === 'active') return getGuidanceContent(state, location);
    return getRecordingContent(recording, isRecorderRunning(status) ? 'recording' : 'paused');
  }

  function updateNotification(): void {
    if (!content) {
      if (shown) reportOutcome(foregroundService.stopService());
      shown = null;
      return;
    }
    // From Android 14, starting the service without the permission crashes the app in native code.
    if (!shown && location.getState().access !== 'granted') return;
    const nowMs = clock.getTimestampMs();
    if (shown && !isOutdated(shown, content, nowMs)) return;

    const { title, body } = content.formatText(localization.getState(), nowMs);
    if (title !== shown?.title || body !== shown.body) {
      const { channelName } = getLabels(localization.getState());
      reportOutcome(foregroundService.showNotification({ channelName, title, body }));
    }
    shown = { ...content, title, body, refreshedAtMs: nowMs };
  }

  function updateContent(): void {
    content = getContent();
    updateNotification();
  }

  outing.subscribe(updateContent);
  guidance.subscribe(updateContent);
  location.subscribe(updateContent);
  recording.subscribe(updateNotification);
}
