import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { errorCodes, isErrorWithCode, pick, types } from '@react-native-documents/picker';
import { Linking } from 'react-native';
import RNFS from 'react-native-fs';
import Share from 'react-native-share';
import type { FileService, OutgoingFile } from './fileService';
import { openIncomingFile } from './openIncomingFile';
import { appendBytes, deletePath, getFileName } from './phoneFileSystem';

/** react-native-share gives other apps access to the cache directory only. */
const EXPORT_DIRECTORY = `${RNFS.CachesDirectoryPath}/exports`;

/** Returns the URL of the written file. */
async function writeExportFile({ name, parts }: OutgoingFile): Promise<string> {
  // On Android, react-native-fs parses the path of a write as a URI, which `#` or `%` would break.
  const temporaryPath = `${EXPORT_DIRECTORY}/.partial`;
  for (const part of parts) await appendBytes(temporaryPath, utf8fromStringLoose(part));
  const fileName = getFileName(name);
  await RNFS.moveFile(temporaryPath, `${EXPORT_DIRECTORY}/${fileName}`);
  return `file://${EXPORT_DIRECTORY}/${encodeURIComponent(fileName)}`;
}

export const phoneFileService: FileService = {
  async pickFiles() {
    try {
      // GPX has no dependable MIME type.
      const files = await pick({ type: types.allFiles, allowMultiSelection: true });
      return await Promise.all(files.map(({ uri }) => openIncomingFile(uri)));
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return [];
      throw error;
    }
  },

  watchOpenedFiles(onFile, onFailure) {
    function openUrl(url: string | null) {
      if (url && /^(content|file):/.test(url)) openIncomingFile(url).then(onFile, onFailure);
    }
    Linking.getInitialURL().then(openUrl, onFailure);
    const subscription = Linking.addEventListener('url', ({ url }) => openUrl(url));
    return () => subscription.remove();
  },

  async shareFiles(files) {
    // The receiving app reads the files after the sheet has closed, so the next export deletes them.
    await deletePath(EXPORT_DIRECTORY);
    await RNFS.mkdir(EXPORT_DIRECTORY);
    const urls: string[] = [];
    let type: string | undefined;
    for await (const file of files) {
      urls.push(await writeExportFile(file));
      type = file.mimeType;
    }
    // On Android, `urls` is offered only to apps that accept several files.
    const content = urls.length === 1 ? { url: urls[0] } : { urls };
    await Share.open({ ...content, type, failOnCancel: false });
  },

  getFreeSpaceBytes: async () => (await RNFS.getFSInfo()).freeSpace,
};
