import { mdiChevronRight } from '@mdi/js';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Touchable } from '../../components/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '../../styles/theme';
import { AnalysisBadges } from './AnalysisBadges';
import { AnalysisSections } from './AnalysisSections';
import type { AnalysisView } from './useAnalysisView';

interface AnalysisSummaryProps {
  view: AnalysisView;
  /** Labels that precede the badges. */
  children?: ReactNode;
}

/** One row of badges for a panel over the map. It opens the whole analysis in a sheet. */
export function AnalysisSummary({ view, children }: AnalysisSummaryProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const sheetView: AnalysisView = {
    ...view,
    toggleRanges(ranges) {
      view.toggleRanges(ranges);
      setIsSheetOpen(ranges === view.selectedRanges);
    },
  };

  return (
    <>
      <Touchable accessibilityHint={t('analysis.title')} onPress={() => setIsSheetOpen(true)}>
        <Row style={styles.row}>
          <Row isWrapping gap={SPACING.xs} style={styles.badges}>
            {children}
            <AnalysisBadges view={view} />
          </Row>
          <Icon path={mdiChevronRight} size={20} color="textMuted" />
        </Row>
      </Touchable>
      {isSheetOpen && view.result && (
        <Sheet title={t('analysis.title')} onClose={() => setIsSheetOpen(false)}>
          <AnalysisSections view={sheetView} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE },
  badges: { flex: 1 },
});
