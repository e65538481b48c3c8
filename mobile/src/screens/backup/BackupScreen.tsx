import { mdiBackupRestore, mdiContentSaveOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Introduction } from '../../components/Introduction';
import { LinkRow } from '../../components/ListRow';
import { ScrollContent, StackScreen } from '../../components/Screen';
import { ListSection } from '../../components/Section';
import { BackupProgressSheet } from './BackupProgressSheet';
import { LibraryStatistics } from './LibraryStatistics';
import { OutcomeSheet } from './OutcomeSheet';
import { useBackupTask } from './useBackupTask';

export function BackupScreen() {
  const { t } = useTranslation();
  const { task, startTask, cancelTask, dismissTask } = useBackupTask();
  return (
    <StackScreen
      title={t('backup.title')}
      footer={
        <Button
          icon={mdiContentSaveOutline}
          label={t('backup.save.action')}
          onPress={() => startTask('save')}
        />
      }
    >
      <ScrollContent>
        <Introduction heading={t('backup.heading')} text={t('backup.intro')} />
        <LibraryStatistics />
        <ListSection>
          <LinkRow
            icon={mdiBackupRestore}
            title={t('backup.restore.action')}
            subtitle={t('backup.restore.hint')}
            onPress={() => startTask('restore')}
          />
        </ListSection>
        <AppText variant="detail" color="textMuted">
          {t('backup.footnote')}
        </AppText>
      </ScrollContent>
      {task?.status === 'running' && <BackupProgressSheet {...task} onCancel={cancelTask} />}
      {task && task.status !== 'running' && <OutcomeSheet task={task} onClose={dismissTask} />}
    </StackScreen>
  );
}
