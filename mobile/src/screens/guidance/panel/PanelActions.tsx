import { mdiCameraPlusOutline, mdiStop } from '@mdi/js';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AltitudeButton } from '../../../components/AltitudeButton';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { MomentSheet } from '../../../components/moments/MomentSheet';
import { Row } from '../../../components/Row';
import { useStores } from '../../../context/AppContext';
import { useFormatter } from '../../../hooks/useFormatter';
import { useStopGuidance } from '../../../hooks/useStopGuidance';
import { useStoreSelection } from '../../../hooks/useStoreState';
import { useIsCompact } from '../useIsCompact';

export const PanelActions = memo(function PanelActions({ hasArrived }: { hasArrived: boolean }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const duration = useStoreSelection(useStores().recording, (state) =>
    formatDuration(state.session?.statistics.durationSec ?? 0),
  );
  const [isMomentSheetOpen, setIsMomentSheetOpen] = useState(false);
  return (
    <Row>
      <View style={styles.altitude}>
        <AltitudeButton
          isInline
          caption={hasArrived ? undefined : t('guidance.figure.elapsed', { duration })}
        />
      </View>
      <IconButton
        variant="outlined"
        icon={mdiCameraPlusOutline}
        label={t('recording.moment.add')}
        onPress={() => setIsMomentSheetOpen(true)}
      />
      <StopButton hasArrived={hasArrived} />
      {isMomentSheetOpen && <MomentSheet onClose={() => setIsMomentSheetOpen(false)} />}
    </Row>
  );
});

function StopButton({ hasArrived }: { hasArrived: boolean }) {
  const { t } = useTranslation();
  const stopGuidance = useStopGuidance();
  const isCompact = useIsCompact();
  if (hasArrived) return <Button label={t('common.done')} onPress={stopGuidance} />;

  const props = { icon: mdiStop, label: t('guidance.stop.button'), onPress: stopGuidance };
  if (isCompact) return <IconButton {...props} variant="outlined" color="danger" />;
  return <Button {...props} variant="secondary" />;
}

const styles = StyleSheet.create({ altitude: { flex: 1 } });
