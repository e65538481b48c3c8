import type {
  IncomingFile,
  OutgoingFile,
  OutgoingFiles,
} from '@forcella/mobile/src/services/files/fileService';
import { createFakeFiles } from '@forcella/test/fakes/fakeFiles';
import { openFileDialog } from './openFileDialog';

function toIncomingFile(file: File): IncomingFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    release: () => Promise.resolve(),
  };
}

function downloadFile({ name, mimeType, parts }: OutgoingFile): void {
  const href = URL.createObjectURL(new File([...parts], name, { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

/** Picks with the browser's file dialog, and shares by downloading. */
export function createBrowserFiles() {
  const files = createFakeFiles();
  const recordSharedFiles = files.shareFiles.bind(files);
  return Object.assign(files, {
    pickFiles: async () => (await openFileDialog({ multiple: true })).map(toIncomingFile),
    async shareFiles(outgoingFiles: OutgoingFiles) {
      for await (const file of outgoingFiles) {
        downloadFile(file);
        await recordSharedFiles([file]);
      }
    },
  });
}
