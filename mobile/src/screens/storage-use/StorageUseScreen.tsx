import {
  mdiCompassOutline,
  mdiDatabaseAlertOutline,
  mdiDirectionsFork,
  mdiImageOutline,
  mdiMapMarkerPath,
  mdiMapOutline,
} from '@mdi/js';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FigureGrid } from '../../components/FigureGrid';
import { ListRow } from '../../components/ListRow';
import { LoadingState } from '../../components/LoadingState';
import { ScrollContent, StackScreen } from '../../components/Screen';
import { ListSection } from '../../components/Section';
import { useServices, useStores } from '../../context/AppContext';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useFormatter } from '../../i18n/useFormatter';
import { measureStorageUse } from './measureStorageUse';

const KINDS = [
  { kind: 'routes', icon: mdiMapMarkerPath },
  { kind: 'photos', icon: mdiImageOutline },
  { kind: 'tours', icon: mdiCompassOutline },
  { kind: 'regions', icon: mdiMapOutline },
  { kind: 'guidance', icon: mdiDirectionsFork },
] as const;

export function StorageUseScreen() {
  const { t } = useTranslation();
  const services = useServices();
  const stores = useStores();
  const { formatBytes } = useFormatter();
  const usage = useAsyncValue(
    useCallback(() => measureStorageUse(services, stores), [services, stores]),
  );

  return (
    <StackScreen title={t('settings.storage.title')}>
      {usage.status === 'loading' && <LoadingState />}
      {usage.status === 'failed' && (
        <EmptyState icon={mdiDatabaseAlertOutline} title={t('settings.storage.failed')}>
          <Button label={t('common.retry')} onPress={usage.retry} />
        </EmptyState>
      )}
      {usage.status === 'loaded' && (
        <ScrollContent>
          <Card>
            <FigureGrid
              figures={[
                { label: t('settings.storage.used'), value: formatBytes(usage.value.totalBytes) },
                { label: t('settings.storage.free'), value: formatBytes(usage.value.freeBytes) },
              ]}
            />
          </Card>
          <ListSection>
            {KINDS.map(({ kind, icon }) => (
              <ListRow key={kind} icon={icon} title={t(`settings.storage.${kind}`)}>
                <AppText variant="label" color="textMuted">
                  {formatBytes(usage.value.bytesByKind[kind])}
                </AppText>
              </ListRow>
            ))}
          </ListSection>
        </ScrollContent>
      )}
    </StackScreen>
  );
}
