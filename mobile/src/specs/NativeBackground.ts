import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** What tracking needs with the screen off, and React Native's own modules do not provide. */
export interface Spec extends TurboModule {
  /** Resolves after `delayMs`. On Android, JavaScript timers depend on display frames. */
  waitFor(delayMs: number): Promise<void>;
  /** Keeps the Android CPU running while no fix arrives. On iOS, location updates do that. */
  setWakeLock(isHeld: boolean): void;
  /**
   * Plays alternating pulse and pause durations. React Native's `Vibration` is ignored under
   * Android's battery saver, and on iOS it has one pulse length and runs on JavaScript timers.
   */
  vibrate(patternMs: number[]): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Background');
