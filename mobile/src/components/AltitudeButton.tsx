import { mdiChevronRight } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStores } from '../context/AppContext';
import { useAltitudeM } from '../hooks/useAltitudeM';
import { useFormatter } from '../hooks/useFormatter';
import { useCurrentFix } from '../hooks/usePosition';
import { useStoreSelection } from '../hooks/useStoreState';
import { createStyleHook } from '../styles/createStyleHook';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../styles/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';
import { StatisticValue } from './StatisticGrid';
import { Touchable } from './Touchable';

interface AltitudeButtonProps {
  /** Lays out the label beside the value, with no frame. */
  isInline?: boolean;
  /** A line above the altitude, inside the touch target. */
  caption?: string;
}

/** The altitude during an outing. It opens My position. */
export function AltitudeButton({ isInline = false, caption }: AltitudeButtonProps) {
  const styles = useStyles();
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
      style={[styles.button, !isInline && styles.frame]}
    >
      {caption && (
        <AppText variant="caption" color="textMuted">
          {caption}
        </AppText>
      )}
      <View style={isInline && styles.inline}>
        {isInline ? (
          <AppText variant="subheading">{altitude}</AppText>
        ) : (
          <StatisticValue value={altitude} />
        )}
        <Row gap={0}>
          <AppText variant="caption" color="secondary">
            {t('position.altitude')}
          </AppText>
          <Icon path={mdiChevronRight} size={16} color="secondary" />
        </Row>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  inline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  frame: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
