import NativeBackground from '../../specs/NativeBackground';
import type { VibrationService, VibrationSignal } from './vibrationService';

/** Pulses are multiples of 400 ms, the only length that iOS plays in the background. */
const SHORT_MS = 400;
const LONG_MS = 1600;
const PAUSE_MS = 350;

const PATTERNS_MS: Record<VibrationSignal, number[]> = {
  notice: [SHORT_MS],
  left: [SHORT_MS, PAUSE_MS, SHORT_MS],
  right: [SHORT_MS, PAUSE_MS, SHORT_MS, PAUSE_MS, SHORT_MS],
  offRoute: [LONG_MS, PAUSE_MS, LONG_MS],
  signalLost: [LONG_MS, PAUSE_MS, SHORT_MS],
};

export const phoneVibrationService: VibrationService = {
  playPattern: (signal) => NativeBackground.vibrate(PATTERNS_MS[signal]),
};
