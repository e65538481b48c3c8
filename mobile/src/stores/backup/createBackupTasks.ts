import type { BackupDependencies, TaskOptions } from './backupTask';
import { restoreBackup } from './restoreBackup';
import { saveBackup } from './saveBackup';

export function createBackupTasks(dependencies: BackupDependencies) {
  return {
    save: (options: TaskOptions) => saveBackup(dependencies, options),
    restore: (options: TaskOptions) => restoreBackup(dependencies, options),
  };
}
