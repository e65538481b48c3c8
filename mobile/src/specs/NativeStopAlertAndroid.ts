import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** A notification with sound that an alarm shows, also after the process has died. */
export interface Spec extends TurboModule {
  /**
   * Replaces the alert. With `isSleepAllowed`, the alarm reschedules itself while the service
   * runs, because JavaScript cannot postpone it while the CPU sleeps.
   */
  schedule(
    channelName: string,
    title: string,
    body: string,
    delayMs: number,
    isSleepAllowed: boolean,
  ): void;
  /** Also removes an alert that is on display. */
  cancel(): void;
  hasForegroundService(): boolean;
}

export default TurboModuleRegistry.get<Spec>('StopAlertAndroid');
