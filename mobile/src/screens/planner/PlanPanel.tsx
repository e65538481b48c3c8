import { mdiCrosshairsGps } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Panel } from '../../components/Panel';
import { useStores } from '../../context/AppContext';
import { useStoreState } from '../../hooks/useStoreState';
import { SPACING } from '../../styles/theme';
import { PlanNotice } from './PlanNotice';
import { PlanStatistics, type PlanStatisticsProps } from './PlanStatistics';
import { PointActions } from './PointActions';
import { RoutingControls } from './RoutingControls';
import { useSourceRoute } from './useSourceRoute';

export const MAX_PANEL_HEIGHT_FRACTION = 0.55;

interface PlanPanelProps extends PlanStatisticsProps, Pick<ViewProps, 'onLayout'> {
  onStartAtPosition: () => void;
  footer?: ReactNode;
}

/** Overlays the map, so that a change of the panel's height does not resize the map. */
export function PlanPanel({ onLayout, footer, ...overviewProps }: PlanPanelProps) {
  const insets = useSafeAreaInsets();
  const { selectedPointIndex } = useStoreState(useStores().planner);

  return (
    <Panel
      onLayout={onLayout}
      style={[styles.panel, { paddingBottom: insets.bottom + SPACING.sm }]}
    >
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {selectedPointIndex === null ? (
          <PlanOverview {...overviewProps} />
        ) : (
          <PointActions pointIndex={selectedPointIndex} />
        )}
      </ScrollView>
      {selectedPointIndex === null && <RoutingControls />}
      {selectedPointIndex === null && footer}
    </Panel>
  );
}

function PlanOverview({ onStartAtPosition, ...statisticsProps }: Omit<PlanPanelProps, 'onLayout'>) {
  const { t } = useTranslation();
  const pointCount = useStoreState(useStores().planner).plan.points.length;
  const source = useSourceRoute();

  return (
    <>
      {source && (
        <AppText variant="detail" color="textMuted" numberOfLines={1}>
          {t('planner.editing', { name: source.name })}
        </AppText>
      )}
      <PlanNotice steepLengthM={statisticsProps.analysis.steepLengthM} />
      {pointCount > 1 ? (
        <PlanStatistics {...statisticsProps} />
      ) : (
        <AppText role="heading" variant="subheading" style={styles.hint}>
          {t(pointCount === 0 ? 'planner.hint.start' : 'planner.hint.next')}
        </AppText>
      )}
      {pointCount === 0 && (
        <Button
          variant="secondary"
          icon={mdiCrosshairsGps}
          label={t('planner.startAtPosition')}
          onPress={onStartAtPosition}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    maxHeight: `${MAX_PANEL_HEIGHT_FRACTION * 100}%`,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  content: { gap: 12 },
  hint: { textAlign: 'center' },
});
