import { SHADOW_COLOR, UNKNOWN_TERRAIN_COLOR } from '@forcella/core/terrain/overlayColors';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Row';
import { createStyleHook } from '../../styles/createStyleHook';
import { useTheme } from '../../styles/useTheme';
import { SHADOW_STYLES } from './shadowOverlay';

const SWATCH_SIZE_DP = 16;

interface LegendKeyProps {
  label: string;
  /** Shows a spinner in place of the swatch. */
  isLoading?: boolean;
}

function LegendKey({ label, isLoading, children }: LegendKeyProps & { children: ReactNode }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Row gap={6} style={styles.shrinking}>
      {isLoading ? (
        <ActivityIndicator
          accessible
          accessibilityLabel={t('common.loading')}
          color={colors.secondary}
          style={styles.spinner}
        />
      ) : (
        <View aria-hidden style={styles.swatch}>
          <Svg width={SWATCH_SIZE_DP} height={SWATCH_SIZE_DP}>
            {children}
          </Svg>
        </View>
      )}
      <AppText variant="caption" style={styles.shrinking}>
        {label}
      </AppText>
    </Row>
  );
}

export function ShadowKey(props: LegendKeyProps) {
  const { opacity, brightness } = SHADOW_STYLES[useTheme().colorScheme];
  return (
    <LegendKey {...props}>
      <Rect
        width={SWATCH_SIZE_DP}
        height={SWATCH_SIZE_DP}
        fill={SHADOW_COLOR}
        opacity={opacity * brightness}
      />
    </LegendKey>
  );
}

export function UnknownTerrainKey() {
  const { t } = useTranslation();
  return (
    <LegendKey label={t('terrain.unknown')}>
      <Path
        d="M0 4 4 0M0 10 10 0M0 16 16 0M6 16 16 6M12 16 16 12"
        stroke={UNKNOWN_TERRAIN_COLOR}
        strokeWidth={1.8}
        strokeLinecap="square"
      />
    </LegendKey>
  );
}

const useStyles = createStyleHook((colors) => ({
  swatch: { borderWidth: 1, borderColor: colors.textMuted, borderRadius: 4, overflow: 'hidden' },
  spinner: { width: SWATCH_SIZE_DP + 2, height: SWATCH_SIZE_DP + 2 },
  shrinking: { flexShrink: 1 },
}));
