import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { useFormatter } from '../../hooks/useFormatter';
import { BackupError } from '../../stores/backup/backupError';
import type { RestoreResult } from '../../stores/backup/restoreBackup';
import type { BackupResult } from '../../stores/backup/saveBackup';
import { CountCard } from './CountCard';
import type { SettledTask, TaskKind } from './useBackupTask';

export function OutcomeSheet({ task, onClose }: { task: SettledTask; onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t(`backup.${task.kind}.${task.status}`)}
      onClose={onClose}
      footer={<Button label={t('common.ok')} onPress={onClose} />}
    >
      {task.status === 'failed' ? <Failure error={task.error} /> : <Result {...task} />}
    </Sheet>
  );
}

function Result({ kind, result }: { kind: TaskKind; result: BackupResult | RestoreResult }) {
  const { t } = useTranslation();
  if (kind === 'restore' && Object.values(result).every((count) => count === 0)) {
    return <AppText>{t('backup.restore.nothingNew')}</AppText>;
  }
  const { routeCount, photoCount, poiCount, ratingCount } = result;
  if ('settingCount' in result && routeCount + photoCount + poiCount + ratingCount === 0)
    return <RestoreNotice {...result} />;
  return (
    <>
      <AppText>{t(`backup.${kind}.result`)}</AppText>
      <CountCard counts={result} />
      {'unreadableCount' in result && result.unreadableCount > 0 && (
        <Notice
          tone="warning"
          message={t('backup.save.incomplete', { count: result.unreadableCount })}
        />
      )}
      {'settingCount' in result && <RestoreNotice {...result} />}
    </>
  );
}

function RestoreNotice(result: RestoreResult) {
  const { repairedRouteCount, settingCount, tourCount, regionCount } = result;
  const { t } = useTranslation();
  const sentences = [
    repairedRouteCount > 0 && t('backup.restore.repairedRoutes', { count: repairedRouteCount }),
    settingCount > 0 && t('backup.restore.settings'),
    tourCount > 0 && t('backup.restore.tours', { count: tourCount }),
    regionCount > 0 && t('backup.restore.regions', { count: regionCount }),
  ].filter(Boolean);
  return sentences.length > 0 && <Notice message={sentences.join(' ')} />;
}

function Failure({ error }: { error: unknown }) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatter();
  const { code, details } = error instanceof BackupError ? error : new BackupError('notWritten');
  const values = { path: details.path, size: formatBytes(details.missingBytes ?? 0) };
  return (
    <>
      <Notice tone="danger" message={t(`backup.failure.${code}`, values)} />
      <AppText color="textMuted">{t('backup.unchanged')}</AppText>
    </>
  );
}
