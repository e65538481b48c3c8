import type { Unsubscribe } from '../../events/observable';

/** A file that the user picked, or that another app handed over. */
export interface IncomingFile {
  name: string;
  sizeBytes: number;
  readBytes: () => Promise<Uint8Array>;
  /** Deletes the app's temporary copy. */
  releaseFile: () => Promise<void>;
}

export interface OutgoingFile {
  name: string;
  mimeType: string;
  /** The text, in parts that are written one after another as UTF-8. */
  parts: readonly string[];
}

export type OutgoingFiles = AsyncIterable<OutgoingFile> | Iterable<OutgoingFile>;

/** A file of any size, read in chunks. */
export interface SeekableFile {
  sizeBytes: number;
  /** The range must not be empty, and must lie within the file. */
  readRange: (offset: number, length: number) => Promise<Uint8Array>;
}

export type PickedArchive = SeekableFile & Pick<IncomingFile, 'releaseFile'>;

export type AppendBytes = (bytes: Uint8Array) => Promise<void>;
/** Produces the content of a file in chunks. */
export type WriteContent = (append: AppendBytes) => Promise<void>;

export interface FileService {
  /** Opens the file picker. Resolves to an empty array when the user cancels. */
  pickFiles: () => Promise<IncomingFile[]>;
  /** Reports files opened from other apps, including the one that launched the app. */
  watchOpenedFiles: (
    onFile: (file: IncomingFile) => void,
    onFailure: (error: unknown) => void,
  ) => Unsubscribe;
  /** Writes `files` one at a time, then opens the share sheet. Cancelling it is not an error. */
  shareFiles: (files: OutgoingFiles) => Promise<void>;
  /** Opens the file picker for one file. Resolves to `null` when the user cancels. */
  pickArchive: () => Promise<PickedArchive | null>;
  /**
   * Writes a ZIP file, then lets the user choose where to keep it. Resolves to false when the user
   * cancels. `fileName` must need no escaping in a URI.
   */
  saveArchive: (fileName: string, writeContent: WriteContent) => Promise<boolean>;
  getFreeSpaceBytes: () => Promise<number>;
}
