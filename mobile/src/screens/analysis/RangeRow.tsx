import type { DistanceRange } from '@forcella/core/analysis/ranges';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Touchable } from '../../components/Touchable';
import { createStyleHook } from '../../styles/createStyleHook';
import type { AnalysisView } from './useAnalysisView';

interface RangeRowProps {
  view: AnalysisView;
  ranges: readonly DistanceRange[];
  children: ReactNode;
}

/** Lets a list row show its stretches of the route on the map. */
export function RangeRow({ view, ranges, children }: RangeRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (ranges.length === 0) return children;
  const isSelected = view.selectedRanges === ranges;
  return (
    <Touchable
      aria-expanded={isSelected}
      accessibilityHint={t('routes.showOnMap')}
      onPress={() => view.toggleRanges(ranges)}
      style={isSelected && styles.selected}
    >
      {children}
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  selected: { backgroundColor: colors.primarySoft },
}));
