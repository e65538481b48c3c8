import type { SkippedValues } from '@forcella/core/gpx/gpxModel';
import { createEmitter, createObservable } from '../../events/observable';
import type { IncomingFile } from '../../services/files/fileService';
import type { Services } from '../../services/services';
import { createSerialQueue } from '../../tasks/serialQueue';
import type { Duplicates } from './findDuplicates';
import {
  importFile,
  type DuplicateChoice,
  type ImportDependencies,
  type ImportFailure,
} from './importFile';

/** Smaller changes of the progress cause no render. */
const MIN_PROGRESS_STEP = 0.02;

export interface DuplicatePrompt {
  duplicates: Duplicates;
  submitChoice: (choice: DuplicateChoice) => void;
}

interface RunningImport {
  fileName: string;
  /** The finished fraction of all files, from 0 to 1. */
  progress: number;
  /** Set while the import waits for the user's choice. */
  prompt?: DuplicatePrompt;
}

export type FailedFile = ImportFailure & { fileName: string };

interface ImportState {
  running: RunningImport | null;
  /** Failures that the user has not dismissed yet. */
  failedFiles: readonly FailedFile[];
  /** Kept until it is shown: a file that launches the app is imported before any screen mounts. */
  importedItems: ImportedItems | null;
  /** The faulty values of the imported files, until the user dismisses them. */
  skipped: SkippedValues | null;
}

/** What one call of `importFiles` has added. */
export interface ImportedItems {
  routeIds: string[];
  poiCount: number;
}

/** Imports GPX files one after another. A file that fails does not stop the others. */
export function createImportStore(dependencies: ImportDependencies & Pick<Services, 'files'>) {
  const { getState, setState, subscribe } = createObservable<ImportState>({
    running: null,
    failedFiles: [],
    importedItems: null,
    skipped: null,
  });
  const importedItems = createEmitter<ImportedItems>();
  const queue = createSerialQueue();
  let isCancelled = false;

  const setRunning = (running: RunningImport | null) => setState({ ...getState(), running });
  const addFailure = (failedFile: FailedFile) =>
    setState({ ...getState(), failedFiles: [...getState().failedFiles, failedFile] });

  function addSkippedValues(added: SkippedValues): void {
    const keys = Object.keys(added) as (keyof SkippedValues)[];
    if (keys.every((key) => added[key] === 0)) return;
    const skipped = { ...added };
    for (const key of keys) skipped[key] += getState().skipped?.[key] ?? 0;
    setState({ ...getState(), skipped });
  }

  function runImport(file: IncomingFile, fileIndex: number, fileCount: number) {
    let running = { fileName: file.name, progress: fileIndex / fileCount };
    setRunning(running);
    return importFile(file, dependencies, {
      onProgress(progressFraction) {
        if (isCancelled) throw new Error(`import of ${file.name} was cancelled`);
        const progress = (fileIndex + progressFraction) / fileCount;
        if (progress - running.progress < MIN_PROGRESS_STEP) return;
        running = { ...running, progress };
        setRunning(running);
      },
      chooseForDuplicates: (duplicates) =>
        new Promise<DuplicateChoice>((submitChoice) =>
          setRunning({ ...running, prompt: { duplicates, submitChoice } }),
        ).finally(() => setRunning(running)),
    });
  }

  async function runImports(files: readonly IncomingFile[]): Promise<void> {
    const items: ImportedItems = { routeIds: [], poiCount: 0 };
    isCancelled = false;
    for (let index = 0; index < files.length && !isCancelled; index++) {
      const outcome = await runImport(files[index], index, files.length);
      if (outcome.status === 'imported') {
        items.routeIds = items.routeIds.concat(outcome.routeIds);
        items.poiCount += outcome.poiCount;
        if (outcome.routeIds.length + outcome.poiCount > 0) addSkippedValues(outcome.skipped);
      } else if (!isCancelled) {
        addFailure({ ...outcome, fileName: files[index].name });
      }
    }
    // A temporary copy that cannot be deleted is left to the system's cache clean-up.
    for (const file of files)
      await dependencies.errorLog.runBestEffort('import.release', file.releaseFile);
    setRunning(null);
    if (items.routeIds.length + items.poiCount === 0) return;
    setState({ ...getState(), importedItems: items });
    importedItems.emit(items);
  }

  const importFiles = (files: readonly IncomingFile[]) =>
    queue.enqueue('import', () => runImports(files));
  const reportUnreadableFile = (error: unknown) => {
    dependencies.errorLog.logError('import.open', error);
    addFailure({ status: 'failed', cause: 'unreadable', received: '', fileName: '' });
  };

  return {
    getState,
    subscribe,
    subscribeToImportedItems: importedItems.subscribe,
    importFiles,
    /** Opens the file picker and imports what the user picks. Never rejects. */
    pickFiles: () => dependencies.files.pickFiles().then(importFiles, reportUnreadableFile),
    /** Imports what other apps hand over. */
    watchOpenedFiles: () =>
      dependencies.files.watchOpenedFiles((file) => void importFiles([file]), reportUnreadableFile),
    /** Stops at the current file, which adds nothing. Files before it stay imported. */
    cancelImport: () => {
      isCancelled = true;
      getState().running?.prompt?.submitChoice('skip');
    },
    dismissImportedItems: () => setState({ ...getState(), importedItems: null }),
    dismissSkippedValues: () => setState({ ...getState(), skipped: null }),
    dismissFailures: () => setState({ ...getState(), failedFiles: [] }),
  };
}
