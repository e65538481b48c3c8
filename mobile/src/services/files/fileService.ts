import type { Unsubscribe } from '../../stores/observable';

/** A file that the user picked, or that another app handed over. */
export interface IncomingFile {
  name: string;
  sizeBytes: number;
  readBytes: () => Promise<Uint8Array>;
  /** Deletes the app's temporary copy. */
  release: () => Promise<void>;
}

export interface OutgoingFile {
  name: string;
  mimeType: string;
  /** The text, in parts that are written one after another as UTF-8. */
  parts: readonly string[];
}

export type OutgoingFiles = AsyncIterable<OutgoingFile> | Iterable<OutgoingFile>;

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
  getFreeSpaceBytes: () => Promise<number>;
}
