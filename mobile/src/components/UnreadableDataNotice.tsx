import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { Notice } from './Notice';

interface UnreadableDataNoticeProps {
  kind: 'settings' | 'tours' | 'regions';
  load: () => Promise<void>;
}

export function UnreadableDataNotice({ kind, load }: UnreadableDataNoticeProps) {
  const { t } = useTranslation();
  const reload = useAsyncAction(load, t('routes.loadFailed'));
  return (
    <Notice
      tone="warning"
      message={t(`settings.unreadable.${kind}`)}
      action={{ label: t('common.retry'), onPress: reload.runAction }}
    />
  );
}
