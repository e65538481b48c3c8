import { createEmitter } from '@forcella/mobile/src/events/observable';
import type {
  IncomingFile,
  OutgoingFiles,
  PickedArchive,
  WriteContent,
} from '@forcella/mobile/src/services/files/fileService';
import { collectBytes, createMemoryFile } from '@forcella/mobile/src/services/files/memoryFile';

export function createIncomingFile(name: string, text: string): IncomingFile {
  const bytes = new TextEncoder().encode(text);
  return {
    name,
    sizeBytes: bytes.length,
    readBytes: () => Promise.resolve(bytes),
    releaseFile: () => Promise.resolve(),
  };
}

export function createFakeFiles() {
  const openedFiles = createEmitter<IncomingFile>();
  const files = {
    /** What the next call of `pickFiles` returns. */
    filesToPick: [] as IncomingFile[],
    sharedFiles: [] as { name: string; text: string }[],
    /** What `pickArchive` returns. `null` cancels. */
    archiveToPick: null as Uint8Array | null,
    savedArchives: [] as { name: string; bytes: Uint8Array }[],
    freeSpaceBytes: 32e9,
    /** Hands `file` over as another app would. */
    openFile: openedFiles.emit,
    watchOpenedFiles: openedFiles.subscribe,
    pickFiles: (): Promise<IncomingFile[]> => Promise.resolve(files.filesToPick.splice(0)),
    pickArchive: (): Promise<PickedArchive | null> =>
      Promise.resolve(
        files.archiveToPick && {
          ...createMemoryFile(files.archiveToPick),
          releaseFile: () => Promise.resolve(),
        },
      ),
    async saveArchive(name: string, writeContent: WriteContent) {
      files.savedArchives.push({ name, bytes: await collectBytes(writeContent) });
      return true;
    },
    getFreeSpaceBytes: (): Promise<number> => Promise.resolve(files.freeSpaceBytes),
    async shareFiles(outgoingFiles: OutgoingFiles) {
      for await (const { name, parts } of outgoingFiles)
        files.sharedFiles.push({ name, text: parts.join('') });
    },
  };
  return files;
}
