import { mdiAlertOutline, mdiExportVariant, mdiTrayArrowDown } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { RepairNotice } from '../../components/RepairNotice';
import { TabScreen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useStores } from '../../context/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStoreState } from '../../hooks/useStoreState';
import { SPACING } from '../../styles/theme';
import { ExportSheet } from './ExportSheet';
import { PoiList } from './PoiList';
import { RouteList } from './RouteList';
import { TABS, useLibraryTabs } from './useLibraryTabs';

export function MyRoutesScreen() {
  const { t } = useTranslation();
  const stores = useStores();
  const states = { routes: useStoreState(stores.routes), pois: useStoreState(stores.pois) };
  const { tab, setTab, queryControl } = useLibraryTabs();
  const [isExporting, setIsExporting] = useState(false);
  const pickFiles = useAsyncAction(stores.gpxImport.pickFiles);
  const reload = useAsyncAction(stores[tab].loadState, t('routes.loadFailed'));
  const { isLoaded, corruptCount } = states[tab];
  const hasItems = states.routes.summaries.length + states.pois.pois.length > 0;
  const List = tab === 'routes' ? RouteList : PoiList;

  return (
    <TabScreen
      title={t('common.tabs.myRoutes')}
      actions={
        hasItems && (
          <>
            <IconButton
              icon={mdiTrayArrowDown}
              label={t('routes.import.action')}
              onPress={pickFiles.runAction}
            />
            <IconButton
              icon={mdiExportVariant}
              label={t('routes.export.title')}
              onPress={() => setIsExporting(true)}
            />
          </>
        )
      }
    >
      <View style={styles.header}>
        <SegmentedControl
          label={t('common.tabs.myRoutes')}
          options={TABS.map((value) => ({ value, label: t(`routes.${value}Tab`) }))}
          value={tab}
          onChange={setTab}
        />
      </View>
      {isLoaded ? (
        <List
          queryControl={queryControl}
          onImport={pickFiles.runAction}
          notice={
            corruptCount > 0 ? (
              <RepairNotice
                scope={tab}
                message={t('routes.corruptItems', { count: corruptCount })}
              />
            ) : null
          }
        />
      ) : (
        <EmptyState icon={mdiAlertOutline} title={t('routes.loadFailed')}>
          <Button
            label={t('common.retry')}
            isLoading={reload.isRunning}
            onPress={reload.runAction}
          />
        </EmptyState>
      )}
      {isExporting && <ExportSheet onClose={() => setIsExporting(false)} />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({ header: { paddingHorizontal: SPACING.md } });
