import type { BackupDependencies, TaskOptions } from './backupTask';
import { restoreBackup } from './restoreBackup';
import { saveBackup } from './saveBackup';

export function createBackupTasks(dependencies: BackupDependencies) {
  return {
    saveBackup: (options: TaskOptions) => saveBackup(dependencies, options),
    restoreBackup: (options: TaskOptions) => restoreBackup(dependencies, options),
  };
}
