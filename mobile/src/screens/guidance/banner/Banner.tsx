import type { GuidanceDisplayState } from '@forcella/core/guidance/session/displayState';
import type { Maneuver } from '@forcella/core/guidance/maneuvers/maneuver';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Row } from '../../../components/Row';
import { useFormatter } from '../../../hooks/useFormatter';
import { formatManeuver } from '../../../i18n/instructions/maneuverText';
import { formatDisplayState } from '../../../i18n/instructions/displayStateText';
import { FLOATING_SHADOW, RADIUS, SPACING, type ColorName } from '../../../styles/theme';
import { useTheme } from '../../../styles/useTheme';
import { useIsCompact } from '../useIsCompact';
import { ManeuverIcon } from './ManeuverIcon';
import { getDisplayStateColors } from './displayStateColors';
import { DisplayStateIcon } from './DisplayStateIcon';
import { RecoveryButton } from './RecoveryButtons';

/** The banner's type is large already. Scaled further, it would leave no room for the map. */
const MAX_FONT_SCALE = 1.15;

interface BannerProps {
  displayState: GuidanceDisplayState;
  courseDeg?: number | null;
}

export function Banner({ displayState, courseDeg }: BannerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  const { distance, title, hint } = formatDisplayState(
    { t, formatter: useFormatter() },
    displayState,
  );
  const { background, foreground } = getDisplayStateColors(displayState);
  const textProps = { color: foreground, maxFontSizeMultiplier: MAX_FONT_SCALE };
  const step = 'step' in displayState ? displayState.step : displayState;
  return (
    <View
      style={[
        styles.banner,
        isCompact && styles.compactBanner,
        { backgroundColor: colors[background] },
      ]}
    >
      <Row gap={12}>
        <DisplayStateIcon
          displayState={displayState}
          courseDeg={courseDeg}
          size={distance && !isCompact ? 88 : 56}
          color={foreground}
        />
        <View style={styles.texts}>
          {distance && (
            <AppText variant={isCompact ? 'title' : 'display'} {...textProps}>
              {distance}
            </AppText>
          )}
          <AppText
            role="heading"
            aria-live="polite"
            numberOfLines={3}
            {...textProps}
            style={isCompact ? styles.compactTitle : styles.title}
          >
            {title}
          </AppText>
          {hint && (
            <AppText variant={isCompact ? 'detail' : 'body'} {...textProps}>
              {hint}
            </AppText>
          )}
        </View>
      </Row>
      {step.kind === 'instruction' && step.following && (
        <FollowingManeuver maneuver={step.following} color={foreground} />
      )}
      <RecoveryButton displayState={displayState} />
    </View>
  );
}

function FollowingManeuver({ maneuver, color }: { maneuver: Maneuver; color: ColorName }) {
  const { t } = useTranslation();
  const textProps = { color, maxFontSizeMultiplier: MAX_FONT_SCALE };
  return (
    <Row style={styles.following}>
      <AppText variant="subheading" {...textProps}>
        {t('guidance.status.then')}
      </AppText>
      <ManeuverIcon maneuver={maneuver} size={28} color={color} />
      <AppText numberOfLines={1} {...textProps} style={styles.texts}>
        {formatManeuver(t, maneuver)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: 12, gap: SPACING.sm, borderRadius: RADIUS.panel, boxShadow: FLOATING_SHADOW },
  compactBanner: { paddingVertical: SPACING.sm, gap: SPACING.xs },
  texts: { flex: 1 },
  title: { fontSize: 22, lineHeight: 27, fontWeight: '700' },
  compactTitle: { fontSize: 17, lineHeight: 21, fontWeight: '700' },
  following: {
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: 'rgba(0, 0, 0, 0.18)',
  },
});
