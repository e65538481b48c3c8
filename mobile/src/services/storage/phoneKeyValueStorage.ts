import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from './keyValueStorage';

/** A named SQLite database. The library's default export is limited to 6 MB on Android. */
export const phoneKeyValueStorage: KeyValueStorage = createAsyncStorage('forcella');
