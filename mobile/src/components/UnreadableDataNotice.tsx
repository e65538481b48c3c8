import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { Notice } from './Notice';

interface UnreadableDataNoticeProps {
  kind: 'settings' | 'regions';
  onReload: () => Promise<void>;
}

export function UnreadableDataNotice({ kind, onReload }: UnreadableDataNoticeProps) {
  const { t } = useTranslation();
  const reload = useAsyncAction(onReload, t('routes.loadFailed'));
  return (
    <Notice
      tone="warning"
      message={t(`settings.unreadable.${kind}`)}
      action={{ label: t('common.retry'), onPress: reload.runAction }}
    />
  );
}
