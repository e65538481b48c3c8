import { mdiChevronRight } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStores } from '../context/AppContext';
import { useAltitudeM } from '../hooks/useAltitudeM';
import { useFormatter } from '../hooks/useFormatter';
import { useCurrentFix } from '../hooks/usePosition';
import { useStoreSelection } from '../hooks/useStoreState';
import { MIN_TOUCH_SIZE } from '../styles/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';
import { StatisticValue } from './StatisticGrid';
import { Touchable } from './Touchable';

/** The altitude during an outing. It opens My position. */
export function AltitudeButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatElevation } = useFormatter();
  const hasSignal = useStoreSelection(
    useStores().outing,
    ({ reception }) => reception === 'available',
  );
  const altitudeM = useAltitudeM(useCurrentFix());
  const altitude = hasSignal && altitudeM !== null ? formatElevation(altitudeM) : '–';
  return (
    <Touchable
      accessibilityHint={t('position.title')}
      onPress={() => navigation.navigate('MyPosition')}
      style={styles.button}
    >
      <StatisticValue isFixedSize isSecondary value={altitude} />
      <Row gap={0}>
        <AppText variant="caption" color="secondary">
          {t('position.altitude')}
        </AppText>
        <Icon path={mdiChevronRight} size={16} color="secondary" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
