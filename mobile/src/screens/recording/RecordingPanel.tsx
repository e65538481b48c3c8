import { mdiCameraPlusOutline } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AltitudeButton } from '../../components/AltitudeButton';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { MomentSheet } from '../../components/moments/MomentSheet';
import { Panel } from '../../components/Panel';
import { Row } from '../../components/Row';
import { StatisticGrid } from '../../components/StatisticGrid';
import { useStores } from '../../context/AppContext';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useStopwatchSec } from '../../hooks/useOuting';
import { useStoreState } from '../../hooks/useStoreState';
import { formatClimb } from '../../i18n/statisticText';
import { RADIUS, SPACING } from '../../styles/theme';
import { RecordingButtons } from './RecordingButtons';
import { RecordingNotice } from './RecordingNotice';
import { RecordingStatus } from './RecordingStatus';

export function RecordingPanel() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { outing, recording } = useStores();
  const { session } = useStoreState(recording);
  const { reception } = useStoreState(outing);
  const durationSec = useStopwatchSec();
  const formatter = useFormatter();
  const isNarrow = useIsNarrowScreen();
  const [isAddingMoment, setIsAddingMoment] = useState(false);
  if (!session) return null;

  const { distanceM, ascentM, elevationCoverage } = session.statistics;
  const speedMps = reception === 'available' ? session.speedMps : null;
  return (
    <Panel style={[styles.panel, { paddingBottom: insets.bottom + SPACING.md }]}>
      <View>
        <RecordingStatus />
        <Row isWrapping gap={12}>
          <AppText
            variant={isNarrow ? 'title' : 'display'}
            allowFontScaling={false}
            aria-label={`${t('common.duration')}: ${formatter.formatDuration(durationSec)}`}
            role="timer"
            style={styles.time}
          >
            {formatter.formatStopwatch(durationSec)}
          </AppText>
          <Row gap={12}>
            <AltitudeButton />
            <IconButton
              variant="outlined"
              icon={mdiCameraPlusOutline}
              label={t('recording.moment.add')}
              onPress={() => setIsAddingMoment(true)}
            />
          </Row>
        </Row>
      </View>
      <StatisticGrid
        isFixedSize={isNarrow}
        items={[
          { label: t('common.distance'), value: formatter.formatDistance(distanceM) },
          { label: t('common.ascent'), value: formatClimb(formatter, ascentM, elevationCoverage) },
          {
            label: t('recording.speed'),
            value: speedMps === null ? '–' : formatter.formatSpeed(speedMps),
          },
        ]}
      />
      <RecordingNotice />
      <RecordingButtons />
      {isAddingMoment && <MomentSheet onClose={() => setIsAddingMoment(false)} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { marginTop: -RADIUS.panel, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  time: { flexGrow: 1 },
});
