import { createLegend } from '@forcella/core/map-style/legend';
import { FREE_MAP_IDS, type FreeMapId } from '@forcella/core/map-style/styleVariants';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollContent, StackScreen } from '../../components/Screen';
import { ListSection } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useStores } from '../../context/AppContext';
import { useStoreSelection } from '../../hooks/useStoreState';
import { useBaseMap } from '../../map/useBaseMap';
import { useTheme } from '../../styles/useTheme';
import { LegendRow } from './LegendRow';

export function LegendScreen() {
  const { t } = useTranslation();
  const { colorScheme } = useTheme();
  const baseMap = useBaseMap();
  const [mapId, setMapId] = useState<FreeMapId>(baseMap === 'mtb' ? 'mtb' : 'hiking');
  const isWinterShown = useStoreSelection(useStores().map, (state) => state.isWinterEnabled);
  const sections = useMemo(
    () => createLegend(mapId, colorScheme, isWinterShown),
    [mapId, colorScheme, isWinterShown],
  );
  const mapOptions = FREE_MAP_IDS.map((id) => ({ value: id, label: t(`legend.maps.${id}`) }));

  return (
    <StackScreen title={t('legend.title')}>
      <ScrollContent>
        <SegmentedControl
          label={t('legend.mapChoice')}
          options={mapOptions}
          value={mapId}
          onChange={setMapId}
        />
        {sections.map(({ id, entries }) => (
          <ListSection key={id} title={t(`legend.sections.${id}`)}>
            {entries.map((entry) => (
              <LegendRow key={entry.id} {...entry} />
            ))}
          </ListSection>
        ))}
      </ScrollContent>
    </StackScreen>
  );
}
