import type { RouteAnalysis } from '@forcella/core/analysis/analyzeRoute';
import { mdiChevronDown, mdiMapSearchOutline } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ActionRow, ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/Section';
import { TONE_COLORS } from '../../components/tones';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import {
  formatFindingAdvice,
  formatFindingDetails,
  formatFindingTitle,
} from '../../i18n/analysisText';
import { SPACING } from '../../styles/theme';
import { getFindingAppearance } from './findingAppearance';
import { RangeRow } from './RangeRow';
import type { AnalysisView } from './useAnalysisView';

/** Includes the "Show all" row. */
const MAX_INITIAL_ROW_COUNT = 4;

export function FindingList({ view, analysis }: { view: AnalysisView; analysis: RouteAnalysis }) {
  const { t } = useTranslation();
  const formatters = { t, formatter: useFormatter() };
  const isNarrow = useIsNarrowScreen();
  const [isExpanded, setIsExpanded] = useState(false);
  const { findings, activity } = analysis;
  if (findings.length === 0) return null;

  const isCollapsed = !isExpanded && findings.length > MAX_INITIAL_ROW_COUNT;
  const shownFindings = isCollapsed ? findings.slice(0, MAX_INITIAL_ROW_COUNT - 1) : findings;
  return (
    <ListSection title={t('analysis.findings')}>
      {shownFindings.map((finding, index) => {
        const { icon, tone } = getFindingAppearance(finding);
        return (
          <RangeRow key={index} view={view} ranges={finding.sections}>
            <ListRow
              icon={icon}
              iconColor={TONE_COLORS[tone].foreground}
              title={formatFindingTitle(formatters, finding, activity)}
              subtitle={formatFindingDetails(formatters, finding)}
            >
              {!isNarrow && <Icon path={mdiMapSearchOutline} size={20} color="textMuted" />}
            </ListRow>
            {view.selectedRanges === finding.sections && (
              <AppText variant="detail" style={styles.advice}>
                {formatFindingAdvice(formatters, finding)}
              </AppText>
            )}
          </RangeRow>
        );
      })}
      {isCollapsed && (
        <ActionRow
          icon={mdiChevronDown}
          title={t('analysis.showAll', { count: findings.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  // Aligned with the row's texts, after its icon.
  advice: { paddingLeft: 52, paddingRight: SPACING.md, paddingBottom: 12, marginTop: -SPACING.xs },
});
