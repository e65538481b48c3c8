import type { Language } from '@forcella/core/model/language';
import type { Observable } from '@forcella/mobile/src/events/observable';
import type { TrackingNotification } from '@forcella/mobile/src/services/foreground/foregroundService';
import type { VibrationSignal } from '@forcella/mobile/src/services/vibration/vibrationService';

export function createFakeSpeech() {
  const utterances: { text: string; language: Language }[] = [];
  return {
    utterances,
    speakText(text: string, language: Language) {
      utterances.push({ text, language });
      return Promise.resolve();
    },
    stopSpeech: () => Promise.resolve(),
  };
}

export function createFakeVibration() {
  const signals: VibrationSignal[] = [];
  return { signals, playPattern: (signal: VibrationSignal) => void signals.push(signal) };
}

export function createFakeForegroundService(
  visibility: Observable<boolean>,
  hasLocationPermission: () => boolean,
) {
  let currentNotification: TrackingNotification | null = null;
  return {
    getNotification: () => currentNotification,
    isStoppedBySystem: () => false,
    setWakeLock() {},
    showNotification(notification: TrackingNotification) {
      if (!currentNotification && !visibility.getState()) {
        return Promise.reject(new Error('ForegroundServiceStartNotAllowedException'));
      }
      if (!currentNotification && !hasLocationPermission()) {
        // Android 14 crashes here, so this is no rejection that the app could handle.
        throw new Error('SecurityException: Starting FGS with type location');
      }
      currentNotification = notification;
      return Promise.resolve();
    },
    stopService() {
      currentNotification = null;
      return Promise.resolve();
    },
  };
}
