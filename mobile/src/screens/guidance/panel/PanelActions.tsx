import { mdiCameraPlusOutline, mdiFormatListBulleted } from '@mdi/js';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { MomentSheet } from '../../../components/moments/MomentSheet';
import { Row } from '../../../components/Row';
import { useStores } from '../../../context/AppContext';
import { useStopGuidance } from '../../../hooks/useStopGuidance';
import { useStoreSelection } from '../../../hooks/useStoreState';
import { SPACING } from '../../../styles/theme';
import { InstructionSheet } from './InstructionSheet';
import { MODE_ICONS, OptionsSheet } from './OptionsSheet';

export const PanelActions = memo(function PanelActions({ hasArrived }: { hasArrived: boolean }) {
  const { t } = useTranslation();
  const { settings } = useStores();
  const mode = useStoreSelection(settings, (state) => state.guidanceMode);
  const stopGuidance = useStopGuidance();
  const [sheet, setSheet] = useState<'instructions' | 'options' | 'moment' | null>(null);
  const closeSheet = () => setSheet(null);
  return (
    <Row>
      <IconButton
        variant="outlined"
        icon={mdiFormatListBulleted}
        label={t('guidance.instructions')}
        onPress={() => setSheet('instructions')}
      />
      <IconButton
        variant="outlined"
        icon={MODE_ICONS[mode]}
        label={t('guidance.options')}
        onPress={() => setSheet('options')}
      />
      <IconButton
        variant="outlined"
        icon={mdiCameraPlusOutline}
        label={t('recording.moment.add')}
        onPress={() => setSheet('moment')}
      />
      <Button
        variant={hasArrived ? 'primary' : 'secondary'}
        label={t(hasArrived ? 'common.done' : 'guidance.stop.button')}
        onPress={stopGuidance}
        style={styles.stop}
      />
      {sheet === 'instructions' && <InstructionSheet onClose={closeSheet} />}
      {sheet === 'options' && <OptionsSheet onClose={closeSheet} />}
      {sheet === 'moment' && <MomentSheet onClose={closeSheet} />}
    </Row>
  );
});

const styles = StyleSheet.create({ stop: { flex: 1, paddingHorizontal: SPACING.xs } });
