import type { RouteAnalysis } from '@forcella/core/analysis/analyzeRoute';
import { getSeverity, type Finding } from '@forcella/core/analysis/finding';
import type { Slopes } from '@forcella/core/analysis/slopes';
import { mdiAngleAcute, mdiHelpCircleOutline, mdiImageFilterHdr } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsPro } from '../../hooks/useProGate';
import { formatFindingTitle, summarizeDifficulty } from '../../i18n/analysisText';
import { getFindingAppearance } from './findingAppearance';
import type { AnalysisView } from './useAnalysisView';

/** These kinds can make a route impassable at any grade, so they are shown beside a grade badge. */
const DECISIVE_KINDS: Finding['kind'][] = [
  'closure',
  'ban',
  'sanctuary',
  'unpaved',
  'dangerousRoad',
];

/** Skips the findings that a grade badge implies. With `slopes`, there is no grade badge. */
function findMainFinding({ findings, slopes }: RouteAnalysis): Finding | undefined {
  const hasGradeBadge = slopes === null && findings.some(({ kind }) => kind === 'grade');
  return findings.find(
    (finding) =>
      DECISIVE_KINDS.includes(finding.kind) || (!hasGradeBadge && getSeverity(finding) !== 'info'),
  );
}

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

/** A ski route's mapped grade can be "easy" although it crosses avalanche terrain. */
function SteepestSlopeBadge({ slopes }: { slopes: Slopes }) {
  const { t } = useTranslation();
  const steepest = slopes.steepTerrain.filter(({ lengthM }) => lengthM > 0).at(-1);
  if (!useIsPro() || !steepest) return null;
  const label = t('analysis.slopes.steepest', { degrees: steepest.minDeg });
  return <Badge label={label} icon={mdiAngleAcute} tone="warning" />;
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
  const mainFinding = findMainFinding(analysis);
  return (
    <>
      {hasSummary && <DifficultySummary analysis={analysis} />}
      {analysis.slopes && <SteepestSlopeBadge slopes={analysis.slopes} />}
      {mainFinding && (
        <Badge
          label={formatFindingTitle({ t, formatter }, mainFinding, analysis.activity)}
          {...getFindingAppearance(mainFinding)}
        />
      )}
    </>
  );
}
