import { MIN_REGION_ZOOM } from '@forcella/core/offline/regionDefinition';
import { mdiMapOutline, mdiTrashCanOutline } from '@mdi/js';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { useStores } from '../../context/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useExtraLayers } from '../../hooks/useExtraLayers';
import { createFittingCamera } from '../../map/createFittingCamera';
import type { OfflineRegion } from '../../stores/regions/offlineRegion';
import { RegionName } from './RegionName';
import { RegionStatus } from './RegionStatus';

export function RegionCard({ region }: { region: OfflineRegion }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { regions, prompts } = useStores();
  const { id, name, bounds, layerIds, maxZoom } = region;
  const extraLayers = useExtraLayers(bounds).filter((layer) => layerIds.includes(layer.id));
  const contents = [
    t('offline.zoomRange', { minZoom: MIN_REGION_ZOOM, maxZoom }),
    t('offline.layers.base'),
    ...extraLayers.map((layer) => layer.name),
  ];

  const deletion = useAsyncAction(async () => {
    const isConfirmed = await prompts.showConfirmDialog({
      title: t('offline.delete.title'),
      message: t('offline.delete.message', { name }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await regions.deleteRegion(id);
  }, t('offline.delete.failed'));

  function showOnMap(): void {
    navigation.dispatch(
      StackActions.popTo('Tabs', {
        screen: 'Map',
        params: { camera: createFittingCamera(bounds) },
      }),
    );
  }

  return (
    <Card>
      <Row gap={0} style={styles.header}>
        <RegionName region={region} />
        <IconButton
          icon={mdiMapOutline}
          color="secondary"
          label={t('offline.showOnMap', { name })}
          onPress={showOnMap}
        />
        <IconButton
          icon={mdiTrashCanOutline}
          color="textMuted"
          label={t('offline.delete.label', { name })}
          isDisabled={deletion.isRunning}
          onPress={deletion.runAction}
        />
      </Row>
      <AppText variant="detail" color="textMuted">
        {contents.join(' · ')}
      </AppText>
      <RegionStatus region={region} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The buttons' touch targets reach into the card's padding.
  header: { marginVertical: -10, marginRight: -12 },
});
