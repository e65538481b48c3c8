import RNFS from 'react-native-fs';
import { deletePath } from './phoneFileSystem';

/** react-native-share gives other apps access to the cache directory only. */
export const EXPORT_DIRECTORY = `${RNFS.CachesDirectoryPath}/exports`;

/** The receiving app reads a file after the share sheet has closed, so the next export deletes it. */
export async function clearExportDirectory(): Promise<void> {
  await deletePath(EXPORT_DIRECTORY);
  await RNFS.mkdir(EXPORT_DIRECTORY);
}
