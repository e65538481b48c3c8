import type { IncomingFile, OutgoingFiles } from '@forcella/mobile/src/services/files/fileService';
import { createEmitter } from '@forcella/mobile/src/stores/observable';

export function createIncomingFile(name: string, text: string): IncomingFile {
  const bytes = new TextEncoder().encode(text);
  return {
    name,
    sizeBytes: bytes.length,
    readBytes: () => Promise.resolve(bytes),
    release: () => Promise.resolve(),
  };
}

export function createFakeFiles() {
  const openedFiles = createEmitter<IncomingFile>();
  const files = {
    /** What the next call of `pickFiles` returns. */
    filesToPick: [] as IncomingFile[],
    sharedFiles: [] as { name: string; text: string }[],
    freeSpaceBytes: 32e9,
    /** Hands `file` over as another app would. */
    openFile: openedFiles.emit,
    watchOpenedFiles: openedFiles.subscribe,
    pickFiles: (): Promise<IncomingFile[]> => Promise.resolve(files.filesToPick.splice(0)),
    getFreeSpaceBytes: (): Promise<number> => Promise.resolve(files.freeSpaceBytes),
    async shareFiles(outgoingFiles: OutgoingFiles) {
      for await (const { name, parts } of outgoingFiles)
        files.sharedFiles.push({ name, text: parts.join('') });
    },
  };
  return files;
}
