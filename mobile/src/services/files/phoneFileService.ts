import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import {
  errorCodes,
  isErrorWithCode,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import { Linking } from 'react-native';
import RNFS from 'react-native-fs';
import Share from 'react-native-share';
import { clearExportDirectory, EXPORT_DIRECTORY } from './exportDirectory';
import type { FileService, OutgoingFile } from './fileService';
import { createLocalCopy, openIncomingFile } from './openIncomingFile';
import {
  appendBytes,
  deletePath,
  getFileName,
  openSeekableFile,
  writeInChunks,
} from './phoneFileSystem';

/** Resolves to `null` when the user cancels the system's dialog. */
function allowCancellation<Result>(dialog: Promise<Result>): Promise<Result | null> {
  return dialog.catch((error: unknown) => {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  });
}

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
    // GPX has no dependable MIME type.
    const files = await allowCancellation(
      pick({ type: types.allFiles, allowMultiSelection: true }),
    );
    return Promise.all((files ?? []).map(({ uri }) => openIncomingFile(uri)));
  },

  async pickArchive() {
    // Cloud providers give a ZIP file several MIME types.
    const files = await allowCancellation(pick({ type: types.allFiles }));
    if (!files) return null;
    await clearExportDirectory();
    // A content provider may serve a pipe, in which a reader cannot seek.
    const copy = await createLocalCopy(files[0].uri);
    // With a fixed path, the next attempt deletes the copy that a kill has left.
    const path = `${EXPORT_DIRECTORY}/picked.zip`;
    await RNFS.moveFile(copy.path, path).finally(copy.releaseFile);
    return { ...(await openSeekableFile(path)), releaseFile: () => deletePath(path) };
  },

  async saveArchive(fileName, writeContent) {
    const path = `${EXPORT_DIRECTORY}/${fileName}`;
    await clearExportDirectory();
    try {
      await writeInChunks(path, writeContent);
      const options = { sourceUris: [`file://${path}`], fileName, mimeType: 'application/zip' };
      const results = await allowCancellation(saveDocuments({ ...options, copy: true }));
      if (results?.[0].error) throw new Error(`Saving ${fileName} failed: ${results[0].error}`);
      return results !== null;
    } finally {
      await deletePath(path);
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
    await clearExportDirectory();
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
