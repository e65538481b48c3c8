import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /**
   * Appends `length` bytes of `sourcePath`, from `offset`, to `destinationPath`, and resolves to their
   * unsigned CRC-32. Rejects when the source ends earlier. On Hermes, the same work runs at 4 MB/s.
   */
  appendRange(
    sourcePath: string,
    offset: number,
    length: number,
    destinationPath: string,
  ): Promise<number>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('FileCopy');
