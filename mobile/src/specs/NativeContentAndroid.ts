import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** A value that the content provider does not give is `null`. */
type ContentMetadata = { name: string | null; size: number | null };

export interface Spec extends TurboModule {
  /** Queries the display name and the size in bytes of a `content://` URI. */
  getMetadata(uri: string): Promise<ContentMetadata>;
}

export default TurboModuleRegistry.get<Spec>('ContentAndroid');
