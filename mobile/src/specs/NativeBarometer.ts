import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** The pressure sensor. JavaScript polls it with each fix, so that no reading has to wake it. */
export interface Spec extends TurboModule {
  /** Does nothing on a phone with no barometer. */
  startReadings(): void;
  stopReadings(): void;
  /** Returns the pressure since the last call, or `null` if there has been no reading. */
  takePressureHpa(): number | null;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Barometer');
