import { Platform } from 'react-native';
import { PERMISSIONS, request } from 'react-native-permissions';
import type { Unsubscribe } from '../../events/observable';
import NativeBarometer from '../../specs/NativeBarometer';
import type { ErrorLog } from '../error-log/errorLog';

/** From above the highest summit to below the lowest shore. */
const MIN_PRESSURE_HPA = 300;
const MAX_PRESSURE_HPA = 1100;

/** From iOS 17.4 on, the barometer is silent without this permission, and may not ask for it. */
async function requestAccess(): Promise<boolean> {
  return Platform.OS !== 'ios' || (await request(PERMISSIONS.IOS.MOTION)) === 'granted';
}

export function startBarometer(errorLog: ErrorLog): Unsubscribe {
  let isStopped = false;
  void errorLog.runBestEffort('barometer.start', async () => {
    if ((await requestAccess()) && !isStopped) NativeBarometer.startReadings();
  });
  return function stopBarometer() {
    isStopped = true;
    NativeBarometer.stopReadings();
  };
}

/** Returns the pressure since the last call, if there has been a plausible reading. */
export function takePressureHpa(): number | undefined {
  const pressureHpa = NativeBarometer.takePressureHpa() ?? NaN;
  return pressureHpa >= MIN_PRESSURE_HPA && pressureHpa <= MAX_PRESSURE_HPA
    ? pressureHpa
    : undefined;
}
