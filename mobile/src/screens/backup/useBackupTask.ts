import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices, useStores } from '../../context/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { BackupError } from '../../stores/backup/backupError';
import type { RestoreResult } from '../../stores/backup/restoreBackup';
import type { BackupResult } from '../../stores/backup/saveBackup';

export type TaskKind = 'save' | 'restore';

export type SettledTask = { kind: TaskKind } & (
  | { status: 'finished'; result: BackupResult | RestoreResult }
  | { status: 'failed'; error: unknown }
);
type Task = SettledTask | { kind: TaskKind; status: 'running'; progress: number };

/** Runs one backup or restore at a time. `task` is `null` again after a cancellation. */
export function useBackupTask() {
  const { t } = useTranslation();
  const { errorLog } = useServices();
  const { backup, prompts } = useStores();
  const [task, setTask] = useState<Task | null>(null);
  const abortControllerRef = useRef<AbortController>(null);

  const start = useAsyncAction(async (kind: TaskKind) => {
    const onProgress = (progress: number) => setTask({ kind, status: 'running', progress });
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    onProgress(0);
    try {
      const runTask = kind === 'save' ? backup.saveBackup : backup.restoreBackup;
      const result = await runTask({ onProgress, signal });
      setTask(result && { kind, status: 'finished', result });
    } catch (error) {
      if (signal.aborted) return setTask(null);
      const cause = error instanceof BackupError ? error.details.cause : undefined;
      errorLog.logError('backup.run', cause ?? error);
      setTask({ kind, status: 'failed', error });
    }
  });

  // A task can run for minutes, so a tap beside the sheet aborts it only after a confirmation.
  const cancel = useAsyncAction(async () => {
    const isConfirmed = await prompts.showConfirmDialog({
      title: t('backup.stop.title'),
      message: t('backup.stop.message'),
      confirmLabel: t('backup.stop.action'),
    });
    if (isConfirmed) abortControllerRef.current?.abort();
  });

  return {
    task,
    startTask: start.runAction,
    cancelTask: cancel.runAction,
    dismissTask: () => setTask(null),
  };
}
