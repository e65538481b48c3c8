import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

/** Its number rises whenever the server can no longer read what an earlier import wrote. */
const MARKER_FILE_NAME = 'format-2';

export function markImportFormat(directory: string): Promise<void> {
  return writeFile(join(directory, MARKER_FILE_NAME), '');
}

export function assertImportReadable(directory: string): void {
  if (!existsSync(directory)) {
    throw new Error(`${directory} is missing: DATA_DIRECTORY must be the one that the import used`);
  }
  if (!existsSync(join(directory, MARKER_FILE_NAME))) {
    throw new Error('This version needs a new import of the region: run npm run import-region');
  }
}
