/** Each signal has a distinct vibration pattern. */
export type VibrationSignal = 'left' | 'right' | 'offRoute' | 'signalLost' | 'notice';

export interface VibrationService {
  /** Plays the signal's pattern, also with the screen off and no JavaScript timer firing. */
  playPattern: (signal: VibrationSignal) => void;
}
