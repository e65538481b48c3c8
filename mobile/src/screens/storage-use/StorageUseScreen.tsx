import {
  mdiCompassOutline,
  mdiDatabaseAlertOutline,
  mdiDirectionsFork,
  mdiImageOutline,
  mdiMapMarkerPath,
  mdiMapOutline,
} from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { LoadingState } from '../../components/LoadingState';
import { ScrollContent, StackScreen } from '../../components/Screen';
import { ListSection } from '../../components/Section';
import { StatisticGrid } from '../../components/StatisticGrid';
import { useStores } from '../../context/AppContext';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useFormatter } from '../../hooks/useFormatter';
import { ClearCacheRow } from './ClearCacheRow';
import { SizeLabel } from './SizeLabel';

const KINDS = [
  { kind: 'routes', icon: mdiMapMarkerPath },
  { kind: 'photos', icon: mdiImageOutline },
  { kind: 'tours', icon: mdiCompassOutline },
  { kind: 'regions', icon: mdiMapOutline },
  { kind: 'guidance', icon: mdiDirectionsFork },
] as const;

export function StorageUseScreen() {
  const { t } = useTranslation();
  const [clearCount, setClearCount] = useState(0);
  return (
    <StackScreen title={t('settings.storage.title')}>
      {/* The key measures again after the cache has been cleared. */}
      <StorageUse key={clearCount} onCacheCleared={() => setClearCount(clearCount + 1)} />
    </StackScreen>
  );
}

function StorageUse({ onCacheCleared }: { onCacheCleared: () => void }) {
  const { t } = useTranslation();
  const { measureStorageUse } = useStores();
  const { formatBytes } = useFormatter();
  const usage = useAsyncValue(measureStorageUse);

  if (usage.status === 'loading') return <LoadingState />;
  if (usage.status === 'failed') {
    return (
      <EmptyState icon={mdiDatabaseAlertOutline} title={t('settings.storage.failed')}>
        <Button label={t('common.retry')} onPress={usage.retryLoad} />
      </EmptyState>
    );
  }
  const { totalBytes, freeBytes, bytesByKind } = usage.value;
  return (
    <ScrollContent>
      <Card>
        <StatisticGrid
          items={[
            { label: t('settings.storage.used'), value: formatBytes(totalBytes) },
            { label: t('settings.storage.free'), value: formatBytes(freeBytes) },
          ]}
        />
      </Card>
      <ListSection>
        {KINDS.map(({ kind, icon }) => (
          <ListRow key={kind} icon={icon} title={t(`settings.storage.${kind}`)}>
            <SizeLabel sizeBytes={bytesByKind[kind]} />
          </ListRow>
        ))}
      </ListSection>
      <ListSection>
        <ClearCacheRow sizeBytes={bytesByKind.cache} onCleared={onCacheCleared} />
      </ListSection>
    </ScrollContent>
  );
}
