import { mdiLock } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { useIsPro } from '../hooks/useProGate';
import { Badge } from './Badge';

/** Marks a locked feature. Renders nothing for a Pro user. */
export function ProBadge() {
  const { t } = useTranslation();
  return useIsPro() ? null : <Badge label={t('common.pro')} icon={mdiLock} />;
}
