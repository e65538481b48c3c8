import type {
  IncomingFile,
  OutgoingFiles,
  PickedArchive,
  WriteContent,
} from '@forcella/mobile/src/services/files/fileService';
import { createFakeFiles } from '@forcella/test/fakes/fakeFiles';
import { collectBytes } from '@forcella/mobile/src/services/files/memoryFile';
import { createSeekableFile, downloadFile } from './blobs';
import { openFileDialog } from './openFileDialog';

function toIncomingFile(file: File): IncomingFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    releaseFile: () => Promise.resolve(),
  };
}

/** Picks with the browser's file dialog, and shares by downloading. */
export function createBrowserFiles() {
  const files = createFakeFiles();
  const recordSharedFiles = files.shareFiles.bind(files);
  return Object.assign(files, {
    pickFiles: async () => (await openFileDialog({ multiple: true })).map(toIncomingFile),
    async pickArchive(): Promise<PickedArchive | null> {
      const file = (await openFileDialog({})).at(0);
      if (!file) return null;
      return {
        ...toIncomingFile(file),
        ...createSeekableFile(file),
      };
    },
    async saveArchive(name: string, writeContent: WriteContent) {
      downloadFile(new File([await collectBytes(writeContent)], name));
      return true;
    },
    async shareFiles(outgoingFiles: OutgoingFiles) {
      for await (const file of outgoingFiles) {
        downloadFile(new File([...file.parts], file.name, { type: file.mimeType }));
        await recordSharedFiles([file]);
      }
    },
  });
}
