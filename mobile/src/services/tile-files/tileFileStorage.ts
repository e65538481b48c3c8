/**
 * Persistent files for the junction and height tiles that the app downloads itself. Paths are
 * relative and use `/`, such as `heights/12-2156-1438`.
 */
export interface TileFileStorage {
  /** Resolves to `null` when the file does not exist. */
  readFile: (path: string) => Promise<Uint8Array | null>;
  /** Creates missing directories. A kill never leaves a partly written file at `path`. */
  writeFile: (path: string, bytes: Uint8Array) => Promise<void>;
  /** Deletes a file. A missing file is not an error. */
  deleteFile: (path: string) => Promise<void>;
  /** Lists the files directly in `directory`, which need not exist. */
  listFiles: (directory: string) => Promise<{ name: string; sizeBytes: number }[]>;
}
