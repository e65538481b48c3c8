import { TILE_SETS } from '@forcella/core/api/tileSets';
import { MAX_NAME_LENGTH } from '@forcella/core/model/route';
import {
  MAX_REGION_ZOOM,
  MIN_REGION_ZOOM,
  type RegionDefinition,
} from '@forcella/core/offline/regionDefinition';
import { mdiCheck, mdiDownload } from '@mdi/js';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { ListRow, SwitchRow } from '../../components/ListRow';
import { ListSection, Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { Slider } from '../../components/Slider';
import { TextField } from '../../components/TextField';
import { useStores } from '../../context/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { AsyncValue } from '../../hooks/useAsyncValue';
import { useExtraLayers } from '../../hooks/useExtraLayers';
import { useLanguage } from '../../hooks/useLanguage';
import type { RegionEstimate } from '../../stores/regions/regionStore';
import { EstimateStatistics, EstimateNotice } from './EstimateSummary';
import type { RegionOptions } from './useRegionDefinition';

interface OptionProps {
  definition: RegionDefinition;
  onChange: (options: RegionOptions) => void;
}

interface DownloadSheetProps extends OptionProps {
  defaultName: string;
  /** The tour that the region is for. It is downloaded too, or it could not be opened offline. */
  tourId?: string;
  estimate: AsyncValue<RegionEstimate>;
  onClose: () => void;
}

export function DownloadSheet({
  defaultName,
  tourId,
  estimate,
  onClose,
  ...optionProps
}: DownloadSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { regions, tours } = useStores();
  const language = useLanguage();
  const [name, setName] = useState(defaultName);
  const acceptedEstimate =
    estimate.status === 'loaded' && !estimate.value.limitError ? estimate.value : null;

  const download = useAsyncAction(async () => {
    if (!acceptedEstimate) return;
    if (tourId) await tours.downloads.addTour(await tours.getTour(tourId), language);
    await regions.addRegion(name.trim() || defaultName, acceptedEstimate);
    // Replaces the editor when the list is not on the stack.
    navigation.dispatch(StackActions.popTo('OfflineRegions'));
  });

  const footer = (
    <>
      <EstimateNotice estimate={estimate} />
      <EstimateStatistics estimate={estimate} />
      <Button
        icon={mdiDownload}
        label={t('offline.editor.download')}
        isDisabled={!acceptedEstimate}
        isLoading={download.isRunning}
        onPress={download.runAction}
      />
    </>
  );

  return (
    <Sheet title={t('offline.editor.optionsTitle')} footer={footer} onClose={onClose}>
      <TextField
        label={t('common.name')}
        defaultValue={defaultName}
        placeholder={defaultName}
        maxLength={MAX_NAME_LENGTH}
        selectTextOnFocus
        onChangeText={setName}
      />
      <LayerOptions {...optionProps} />
      <ZoomOption {...optionProps} />
    </Sheet>
  );
}

function LayerOptions({ definition: { bounds, layerIds, maxZoom }, onChange }: OptionProps) {
  const { t } = useTranslation();
  return (
    <ListSection title={t('offline.layers.title')}>
      <ListRow title={t('offline.layers.base')} subtitle={t('offline.layers.baseHint')}>
        <Icon path={mdiCheck} color="secondary" />
      </ListRow>
      {useExtraLayers(bounds).map(({ id, name }) => (
        <SwitchRow
          key={id}
          title={name}
          value={layerIds.includes(id)}
          onChange={(isIncluded) =>
            onChange({
              maxZoom,
              layerIds: isIncluded ? [...layerIds, id] : layerIds.filter((other) => other !== id),
            })
          }
        />
      ))}
    </ListSection>
  );
}

function ZoomOption({ definition: { layerIds, maxZoom }, onChange }: OptionProps) {
  const { t } = useTranslation();
  const label = t('offline.editor.detail');
  const zoomRange = t('offline.zoomRange', { minZoom: MIN_REGION_ZOOM, maxZoom });
  const fullDetailZoom = TILE_SETS.base.maxZoom;
  const hasFullDetail = maxZoom >= fullDetailZoom;
  return (
    <Section title={`${label}: ${zoomRange}`}>
      <Slider
        label={label}
        value={maxZoom}
        valueText={zoomRange}
        min={MIN_REGION_ZOOM}
        max={MAX_REGION_ZOOM}
        step={1}
        onChange={(zoom) => onChange({ layerIds, maxZoom: zoom })}
      />
      <AppText variant="detail" color={hasFullDetail ? 'textMuted' : 'warning'}>
        {t(hasFullDetail ? 'offline.editor.fullDetail' : 'offline.editor.lowDetail', {
          zoom: fullDetailZoom,
        })}
      </AppText>
    </Section>
  );
}
