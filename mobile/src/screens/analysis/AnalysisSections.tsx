import type { RouteAnalysis } from '@forcella/core/analysis/analyzeRoute';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { useIsOnline } from '../../hooks/useIsOnline';
import { formatDifficultyClass } from '../../i18n/analysisText';
import { getDifficultyColors, getSurfaceColors } from '../../styles/analysisColors';
import { SPACING } from '../../styles/theme';
import { useTheme } from '../../styles/useTheme';
import { BreakdownBar } from './BreakdownBar';
import { FindingList } from './FindingList';
import { SlopeSection } from './SlopeSection';
import type { AnalysisView } from './useAnalysisView';

function WaySection({ analysis: { difficulty, surface } }: { analysis: RouteAnalysis }) {
  const { t } = useTranslation();
  const theme = useTheme();
  return (
    <Section title={t('analysis.ways')}>
      <Card style={styles.card}>
        <BreakdownBar
          title={t('analysis.difficulty.title')}
          lengths={difficulty.lengths}
          colors={getDifficultyColors(theme)}
          formatValue={(value) => formatDifficultyClass(t, value)}
        />
        <BreakdownBar
          title={t('analysis.surface.title')}
          lengths={surface.lengths}
          colors={getSurfaceColors(theme)}
          formatValue={(value) => t(`analysis.surface.${value}`)}
        />
      </Card>
    </Section>
  );
}

/** The findings and the breakdown by slope or by way. The parent sets the gaps between sections. */
export function AnalysisSections({ view }: { view: AnalysisView }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { result } = view;
  if (!result) return null;
  const retryAction = { label: t('common.retry'), onPress: result.retryLoad };
  if (result.status === 'failed') {
    return <Notice tone="warning" message={t('analysis.failed')} action={retryAction} />;
  }

  const { analysis, hasMissingTiles } = result;
  const isAllUnknown = analysis.difficulty.lengths.every(({ value }) => value === 'unknown');
  return (
    <>
      {analysis.isIncomplete && (
        <Notice
          tone="warning"
          message={t(isAllUnknown ? 'analysis.failed' : 'analysis.incomplete')}
          action={hasMissingTiles && isOnline ? retryAction : undefined}
        />
      )}
      <FindingList view={view} analysis={analysis} />
      {analysis.slopes && <SlopeSection view={view} slopes={analysis.slopes} />}
      {!analysis.slopes && !isAllUnknown && <WaySection analysis={analysis} />}
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.md } });
