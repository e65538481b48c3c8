import { mdiCrosshairsGps } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Panel } from '../../components/Panel';
import { useStores } from '../../context/AppContext';
import { useStoreState } from '../../hooks/useStoreState';
import { RADIUS, SPACING } from '../../styles/theme';
import { PlanFigures, type PlanFiguresProps } from './PlanFigures';
import { PlanNotice } from './PlanNotice';
import { PointActions } from './PointActions';
import { RoutingControls } from './RoutingControls';

export function PlanPanel({
  onStartAtPosition,
  ...figureProps
}: PlanFiguresProps & { onStartAtPosition: () => void }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { plan, selectedPointIndex } = useStoreState(useStores().planner);
  const pointCount = plan.points.length;

  return (
    <Panel style={[styles.panel, { paddingBottom: insets.bottom }]}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {selectedPointIndex === null ? (
          <>
            <PlanNotice />
            {pointCount > 1 ? (
              <PlanFigures {...figureProps} />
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
            <RoutingControls />
          </>
        ) : (
          <PointActions pointIndex={selectedPointIndex} />
        )}
      </ScrollView>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {
    maxHeight: '52%',
    marginTop: -RADIUS.panel,
    padding: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  content: { padding: SPACING.md, paddingBottom: SPACING.sm, gap: 12 },
  hint: { textAlign: 'center' },
});
