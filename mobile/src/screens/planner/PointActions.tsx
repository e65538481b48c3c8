import { appendPoint, deletePoint, setSegmentMode } from '@forcella/core/planner/editPlan';
import { getSegmentMode, isLoop } from '@forcella/core/planner/plan';
import { mdiCheck, mdiFlagCheckered, mdiTrashCanOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { useStores } from '../../context/AppContext';
import { useStoreState } from '../../hooks/useStoreState';
import { SPACING } from '../../styles/theme';
import { ModeControl } from './ModeControl';

export function PointActions({ pointIndex }: { pointIndex: number }) {
  const { t } = useTranslation();
  const { planner } = useStores();
  const { plan } = useStoreState(planner);
  const lastSegmentIndex = plan.segments.length - 1;
  const arrivalIndex = pointIndex === 0 && isLoop(plan) ? lastSegmentIndex : pointIndex - 1;

  return (
    <>
      <View>
        <Row>
          <AppText role="heading" variant="heading" style={styles.title}>
            {t('planner.point.name', { number: pointIndex + 1 })}
          </AppText>
          <IconButton
            variant="outlined"
            color="danger"
            icon={mdiTrashCanOutline}
            label={t('planner.point.delete')}
            onPress={() =>
              planner.editPlan((current, mode) => deletePoint(current, pointIndex, mode))
            }
          />
          <IconButton
            variant="outlined"
            icon={mdiCheck}
            label={t('common.done')}
            onPress={() => planner.selectPoint(null)}
          />
        </Row>
        <AppText variant="detail" color="textMuted">
          {t('planner.point.moveHint')}
        </AppText>
      </View>
      {arrivalIndex >= 0 && (
        <View style={styles.arrival}>
          <AppText variant="label">{t('planner.mode.arrivingSegment')}</AppText>
          <ModeControl
            label={t('planner.mode.arrivingSegment')}
            mode={getSegmentMode(plan.segments[arrivalIndex])}
            onChange={(mode) =>
              planner.editPlan((current) => setSegmentMode(current, arrivalIndex, mode))
            }
          />
        </View>
      )}
      {arrivalIndex !== lastSegmentIndex && (
        <Button
          variant="secondary"
          icon={mdiFlagCheckered}
          label={t('planner.point.returnHere')}
          onPress={() =>
            planner.editPlan((current, mode) =>
              appendPoint(current, current.points[pointIndex], mode),
            )
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 }, arrival: { gap: SPACING.xs } });
