import { mdiCloudOffOutline, mdiDownloadOutline, mdiPlus } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { ScrollContent, StackScreen } from '../../components/Screen';
import { UnreadableDataNotice } from '../../components/UnreadableDataNotice';
import { useStores } from '../../context/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useHasUnreadableData } from '../../hooks/useHasUnreadableData';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsPro, useProGate } from '../../hooks/useProGate';
import { useStoreState } from '../../hooks/useStoreState';
import { REGIONS_PREFIX } from '../../stores/regions/offlineRegion';
import { RegionCard } from './RegionCard';

export function OfflineRegionsScreen() {
  const { t } = useTranslation();
  const store = useStores().regions;
  const { regions, corruptIds } = useStoreState(store);
  const isUnreadable = useHasUnreadableData(REGIONS_PREFIX);
  const isPro = useIsPro();

  return (
    <StackScreen title={t('offline.title')} footer={<AddRegionButton />}>
      {regions.length === 0 && !isUnreadable ? (
        <EmptyState
          icon={mdiDownloadOutline}
          title={t('offline.empty.title')}
          message={t('offline.empty.message')}
        />
      ) : (
        <ScrollContent>
          {!isPro && <Notice tone="warning" message={t('offline.needsPro')} />}
          {isUnreadable && corruptIds.length === 0 && (
            <UnreadableDataNotice kind="regions" onReload={store.loadState} />
          )}
          {corruptIds.map((id) => (
            <CorruptRegionNotice key={id} id={id} />
          ))}
          {regions.map((region) => (
            <RegionCard key={region.id} region={region} />
          ))}
        </ScrollContent>
      )}
    </StackScreen>
  );
}

function AddRegionButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requirePro = useProGate();
  if (!useIsOnline())
    return (
      <Notice tone="warning" icon={mdiCloudOffOutline} message={t('offline.needsConnection')} />
    );
  return (
    <Button
      icon={mdiPlus}
      label={t('offline.add')}
      onPress={() => requirePro('offline', () => navigation.navigate('OfflineRegionEditor'))}
    />
  );
}

function CorruptRegionNotice({ id }: { id: string }) {
  const { t } = useTranslation();
  const deletion = useAsyncAction(useStores().regions.deleteRegion, t('offline.delete.failed'));
  return (
    <Notice
      tone="danger"
      message={t('offline.corrupt')}
      action={{ label: t('common.delete'), onPress: () => deletion.runAction(id) }}
    />
  );
}
