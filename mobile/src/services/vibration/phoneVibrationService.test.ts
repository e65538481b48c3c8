import { phone } from '../../../jest/nativeModules';
import { phoneVibrationService } from './phoneVibrationService';

const IOS_PULSE_MS = 400;

it('plays patterns that differ even with the fixed pulse length of iOS', () => {
  const signals = ['left', 'right', 'offRoute', 'signalLost', 'notice'];
  signals.forEach(phoneVibrationService.playPattern);
  const pulseCounts = phone.vibrations.map((patternMs) =>
    patternMs.map((durationMs) => Math.ceil(durationMs / IOS_PULSE_MS)).join(),
  );
  expect(new Set(pulseCounts).size).toBe(signals.length);
});
