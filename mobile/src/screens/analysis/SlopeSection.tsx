import type { Slopes } from '@forcella/core/analysis/slopes';
import { mdiAngleAcute } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { LinkRow } from '../../components/ListRow';
import { ProBadge } from '../../components/ProBadge';
import { Row } from '../../components/Row';
import { ListSection, Section } from '../../components/Section';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsPro, useProGate } from '../../hooks/useProGate';
import { getSlopeColor } from '../../styles/analysisColors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../styles/theme';
import { RangeRow } from './RangeRow';
import type { AnalysisView } from './useAnalysisView';

function LockedSlopes() {
  const { t } = useTranslation();
  const requirePro = useProGate();
  return (
    <ListSection>
      <LinkRow
        icon={mdiAngleAcute}
        title={t('analysis.slopes.title')}
        subtitle={t('analysis.slopes.locked')}
        onPress={() => requirePro('slope', () => undefined)}
      >
        <ProBadge />
      </LinkRow>
    </ListSection>
  );
}

export function SlopeSection({ view, slopes }: { view: AnalysisView; slopes: Slopes }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  if (!useIsPro()) return <LockedSlopes />;

  function formatSteepLength(lengthM: number): string {
    const isMinimum = slopes.unknownM > 0;
    if (lengthM === 0) return t(isMinimum ? 'analysis.slopes.unknown' : 'analysis.slopes.none');
    const length = formatDistance(lengthM);
    return isMinimum ? t('analysis.slopes.atLeast', { length }) : length;
  }

  return (
    <Section title={t('analysis.slopes.title')}>
      <ListSection>
        {slopes.steepTerrain.map(({ minDeg, ranges, lengthM }) => (
          <RangeRow key={minDeg} view={view} ranges={ranges}>
            <Row gap={12} style={styles.row}>
              <View style={[styles.swatch, { backgroundColor: getSlopeColor(minDeg) }]} />
              <AppText style={styles.limit}>
                {t('analysis.slopes.over', { degrees: minDeg })}
              </AppText>
              <AppText variant="label">{formatSteepLength(lengthM)}</AppText>
            </Row>
          </RangeRow>
        ))}
      </ListSection>
      <AppText variant="caption" color="textMuted">
        {t('terrain.slope.caution')}
      </AppText>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.md },
  swatch: { width: 24, height: 8, borderRadius: RADIUS.pill },
  limit: { flex: 1 },
});
