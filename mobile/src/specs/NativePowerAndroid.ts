import { TurboModuleRegistry, type TurboModule } from 'react-native';

type PowerSettings = {
  /** One of PowerManager's `LOCATION_MODE_` constants. It is 0 while battery saver is off. */
  locationPowerSaveMode: number;
  isBackgroundRestricted: boolean;
};

export interface Spec extends TurboModule {
  getSettings(): Promise<PowerSettings>;
}

export default TurboModuleRegistry.get<Spec>('PowerAndroid');
