import type { Maneuver } from '@forcella/core/guidance/maneuvers/maneuver';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Row } from '../../../components/Row';
import { formatManeuver } from '../../../i18n/instructions/maneuverText';
import { formatSituation } from '../../../i18n/instructions/situationText';
import { useFormatter } from '../../../i18n/useFormatter';
import type { Situation } from '../../../stores/guidance/situation';
import { FLOATING_SHADOW, RADIUS, SPACING } from '../../../styles/theme';
import { useTheme } from '../../../styles/useTheme';
import { useIsCompact } from '../useIsCompact';
import { ManeuverIcon } from './ManeuverIcon';
import { OpenSettingsButton, ReverseButton } from './RemedyButtons';
import { SITUATION_COLORS } from './situationColors';
import { SituationIcon } from './SituationIcon';

/** The banner's type is large already. Scaled further, it would leave no room for the map. */
const MAX_FONT_SCALE = 1.15;

interface BannerProps {
  situation: Situation;
  headingDeg: number;
}

export function Banner({ situation, headingDeg }: BannerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  const { distance, title, hint } = formatSituation({ t, formatter: useFormatter() }, situation);
  const { background, foreground } = SITUATION_COLORS[situation.kind];
  const textProps = { color: foreground, maxFontSizeMultiplier: MAX_FONT_SCALE };
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Row gap={12}>
        <SituationIcon
          situation={situation}
          headingDeg={headingDeg}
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
      {situation.kind === 'instruction' && situation.following && (
        <FollowingManeuver maneuver={situation.following} />
      )}
      {(situation.kind === 'wrongDirection' || situation.kind === 'atEnd') && <ReverseButton />}
      {situation.kind === 'accessLost' && <OpenSettingsButton access={situation.access} />}
    </View>
  );
}

function FollowingManeuver({ maneuver }: { maneuver: Maneuver }) {
  const { t } = useTranslation();
  const textProps = { color: 'onPrimary', maxFontSizeMultiplier: MAX_FONT_SCALE } as const;
  return (
    <Row style={styles.following}>
      <AppText variant="subheading" {...textProps}>
        {t('guidance.status.then')}
      </AppText>
      <ManeuverIcon maneuver={maneuver} size={28} color="onPrimary" />
      <AppText numberOfLines={1} {...textProps} style={styles.texts}>
        {formatManeuver(t, maneuver)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: 12, gap: SPACING.sm, borderRadius: RADIUS.panel, boxShadow: FLOATING_SHADOW },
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
