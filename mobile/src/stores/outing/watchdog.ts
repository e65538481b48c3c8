import { type BackgroundTask, getBackgroundTask } from '@forcella/core/outing/outingStatus';
import type { Observable, Unsubscribe } from '../../events/observable';
import type { Localization } from '../../i18n/localization';
import type { StopAlert } from '../../services/foreground/stopAlertService';
import type { Services } from '../../services/services';
import type { Settings } from '../settings/settingsStore';
import type { OutingStore } from './outingStore';

const ALERT_DELAY_MS = 3 * 60_000;
const RENEWAL_INTERVAL_MS = 60_000;

interface WatchdogDependencies {
  services: Pick<Services, 'clock' | 'errorLog' | 'foregroundService' | 'stopAlert' | 'visibility'>;
  localization: Observable<Localization>;
  settings: Observable<Settings>;
  outing: OutingStore;
}

/**
 * Reports the end of the process or its service: an alert stays scheduled a few minutes ahead, so it sounds only
 * once nothing reschedules it. Guidance also holds the wake lock, to detect a signal loss.
 */
export function connectWatchdog({
  services: { clock, errorLog, foregroundService, stopAlert, visibility },
  localization,
  settings,
  outing,
}: WatchdogDependencies): void {
  let task: BackgroundTask | null = null;
  let alert: StopAlert | null = null;
  let stopTicker: Unsubscribe | null = null;

  function updateAlert(): void {
    void errorLog.runBestEffort('watchdog.updateAlert', () =>
      alert ? stopAlert.scheduleAlert(alert) : stopAlert.cancelAlert(),
    );
  }

  function translateAlert(): void {
    const { t } = localization.getState();
    alert = task && {
      channelName: t('power.stopAlert.channel'),
      title: t(`power.stopAlert.${task}.title`),
      body: t(`power.stopAlert.${task}.body`),
      delayMs: ALERT_DELAY_MS,
      isSleepAllowed: task !== 'guidance',
    };
  }

  function renewAlert(): void {
    if (visibility.getState() || !foregroundService.isStoppedBySystem()) updateAlert();
  }

  function updateTask(): void {
    // With background location off, the user has chosen that everything stops with the screen.
    const nextTask = settings.getState().backgroundLocation
      ? getBackgroundTask(outing.getState().status)
      : null;
    if (nextTask === task) return;
    task = nextTask;
    translateAlert();
    foregroundService.setWakeLock(task === 'guidance');
    stopTicker?.();
    stopTicker = task && clock.startTicker(RENEWAL_INTERVAL_MS, renewAlert);
    updateAlert();
  }

  // The alert of a killed process stays until the app is seen: Android can launch it unseen.
  function updateAlertIfVisible(): void {
    if (visibility.getState()) updateAlert();
  }

  localization.subscribe(translateAlert);
  outing.subscribe(updateTask);
  settings.subscribe(updateTask);
  visibility.subscribe(updateAlertIfVisible);
  updateAlertIfVisible();
}
