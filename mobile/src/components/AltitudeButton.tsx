import { mdiChevronRight } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStores } from '../context/AppContext';
import { useAltitudeM } from '../hooks/useAltitudeM';
import { useCurrentFix } from '../hooks/usePosition';
import { useStoreSelection } from '../hooks/useStoreState';
import { useFormatter } from '../i18n/useFormatter';
import { createStyleHook } from '../styles/createStyleHook';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../styles/theme';
import { AppText } from './AppText';
import { FigureValue } from './FigureGrid';
import { Icon } from './Icon';
import { Row } from './Row';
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
      style={useStyles().button}
    >
      <FigureValue value={altitude} />
      <Row gap={0}>
        <AppText variant="caption" color="secondary">
          {t('position.altitude')}
        </AppText>
        <Icon path={mdiChevronRight} size={16} color="secondary" />
      </Row>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
