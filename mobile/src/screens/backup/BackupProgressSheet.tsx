import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { Sheet } from '../../components/Sheet';
import { useServices } from '../../context/AppContext';
import { useFormatter } from '../../hooks/useFormatter';
import type { TaskKind } from './useBackupTask';

interface BackupProgressSheetProps {
  kind: TaskKind;
  progress: number;
  onCancel: () => void;
}

export function BackupProgressSheet({ kind, progress, onCancel }: BackupProgressSheetProps) {
  const { t } = useTranslation();
  const { device } = useServices();
  const { formatPercent } = useFormatter();
  const title = t(`backup.${kind}.running`);

  // iOS suspends the app when the display locks.
  useEffect(() => {
    device.setKeepAwake(true);
    return () => device.setKeepAwake(false);
  }, [device]);

  return (
    <Sheet title={title} onClose={onCancel}>
      <AppText variant="heading">{formatPercent(progress)}</AppText>
      <ProgressBar label={title} progress={progress} />
      <AppText color="textMuted">{t('backup.keepOpen')}</AppText>
      <Button variant="secondary" label={t('backup.stop.action')} onPress={onCancel} />
    </Sheet>
  );
}
