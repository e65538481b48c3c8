import type { RouteAnalysis } from '@forcella/core/analysis/analyzeRoute';
import { getSeverity } from '@forcella/core/analysis/finding';
import { mdiHelpCircleOutline, mdiImageFilterHdr } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { formatFindingTitle, summarizeDifficulty } from '../../i18n/analysisText';
import { useFormatter } from '../../i18n/useFormatter';
import { Badge } from '../Badge';
import { getFindingAppearance } from './findingAppearance';
import type { AnalysisView } from './useAnalysisView';

function DifficultySummary({ analysis }: { analysis: RouteAnalysis }) {
  const { t } = useTranslation();
  const { text, isCertain } = summarizeDifficulty(t, analysis);
  const hardest = analysis.findings.find(({ kind }) => kind === 'grade');
  if (hardest) return <Badge label={text} {...getFindingAppearance(hardest)} />;
  return isCertain ? (
    <Badge label={text} icon={analysis.hardestGrade ? mdiImageFilterHdr : undefined} />
  ) : (
    <Badge label={text} icon={mdiHelpCircleOutline} tone="warning" />
  );
}

/** The difficulty and the most serious other finding, for a wrapping row. */
export function AnalysisBadges({ view: { result } }: { view: AnalysisView }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (!result) return <Badge tone="neutral" label={t('analysis.running')} />;
  if (result.status === 'failed') {
    const label = t('analysis.summary.whole.unknown');
    return <Badge tone="warning" icon={mdiHelpCircleOutline} label={label} />;
  }

  const { analysis } = result;
  const hasSummary = analysis.slopes === null && analysis.difficulty.lengths.length > 0;
  const mainFinding = analysis.findings.find((finding) =>
    finding.kind === 'grade'
      ? !hasSummary
      : finding.kind === 'closure' || getSeverity(finding) !== 'info',
  );
  return (
    <>
      {hasSummary && <DifficultySummary analysis={analysis} />}
      {mainFinding && (
        <Badge
          label={formatFindingTitle({ t, formatter }, mainFinding, analysis.activity)}
          {...getFindingAppearance(mainFinding)}
        />
      )}
    </>
  );
}
