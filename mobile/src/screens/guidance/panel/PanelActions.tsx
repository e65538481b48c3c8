import { mdiCameraPlusOutline, mdiStop } from '@mdi/js';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AltitudeButton } from '../../../components/AltitudeButton';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { MomentSheet } from '../../../components/moments/MomentSheet';
import { Row } from '../../../components/Row';
import { useStopGuidance } from '../../../hooks/useStopGuidance';
import { createStyleHook } from '../../../styles/createStyleHook';
import { SPACING } from '../../../styles/theme';
import { useIsCompact } from '../useIsCompact';
import { ElapsedTime } from './ElapsedTime';

export const PanelActions = memo(function PanelActions({ hasArrived }: { hasArrived: boolean }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const [isMomentSheetOpen, setIsMomentSheetOpen] = useState(false);
  return (
    <Row style={!hasArrived && [styles.divider, isCompact && styles.compactDivider]}>
      <Row isWrapping style={styles.statistics}>
        {!hasArrived && (
          <View style={styles.firstColumn}>
            <ElapsedTime />
          </View>
        )}
        <AltitudeButton />
      </Row>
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
  if (hasArrived) return <Button label={t('common.done')} onPress={stopGuidance} />;
  return (
    <IconButton
      variant="outlined"
      color="danger"
      icon={mdiStop}
      label={t('guidance.stop.button')}
      onPress={stopGuidance}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  divider: { paddingTop: SPACING.sm, borderTopWidth: 1, borderTopColor: colors.border },
  compactDivider: { paddingTop: SPACING.xs },
  statistics: { flex: 1 },
  firstColumn: { minWidth: '48%' },
}));
