import { mdiChevronUp } from '@mdi/js';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import { useFormatter } from '../../hooks/useFormatter';
import { formatHeadline, formatDisplayState } from '../../i18n/instructions/displayStateText';
import { createStyleHook } from '../../styles/createStyleHook';
import { SPACING } from '../../styles/theme';
import { useTheme } from '../../styles/useTheme';
import { getDisplayStateColors } from './banner/displayStateColors';
import { DisplayStateIcon } from './banner/DisplayStateIcon';
import { useActiveGuidance } from './useActiveGuidance';

/** Shows running guidance above the tabs, and leads back to its screen. */
export function GuidanceBar() {
  // A screen that covers the tabs keeps them mounted, and each fix would render the bar unseen.
  return useIsFocused() ? <DisplayStateBar /> : null;
}

function DisplayStateBar() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const styles = useStyles();
  const view = useActiveGuidance();
  if (!view) return null;

  const { displayState, guidance } = view;
  const { background, foreground } = getDisplayStateColors(displayState);
  const headline = formatHeadline(formatDisplayState({ t, formatter }, displayState));
  return (
    <Touchable
      aria-label={`${t('guidance.open')}: ${headline}`}
      onPress={() => navigation.navigate('Guidance')}
    >
      <Row gap={12} style={[styles.bar, { backgroundColor: colors[background] }]}>
        <DisplayStateIcon
          displayState={displayState}
          courseDeg={guidance.motion?.courseDeg}
          size={32}
          color={foreground}
        />
        <AppText color={foreground} numberOfLines={2} style={styles.headline}>
          {headline}
        </AppText>
        <Icon path={mdiChevronUp} color={foreground} />
      </Row>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: {
    minHeight: 56,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  headline: { flex: 1, fontWeight: '700' },
}));
