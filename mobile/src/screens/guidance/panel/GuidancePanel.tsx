import { StyleSheet } from 'react-native';
import { Panel } from '../../../components/Panel';
import type { ActiveGuidance } from '../../../stores/guidance/guidanceState';
import { SPACING } from '../../../styles/theme';
import { useIsCompact } from '../useIsCompact';
import { ArrivalSummary } from './ArrivalSummary';
import { PanelActions } from './PanelActions';
import { RemainingFigures } from './RemainingFigures';

export function GuidancePanel({ guidance }: { guidance: ActiveGuidance }) {
  const hasArrived = guidance.session.progress.status === 'arrived';
  return (
    <Panel style={useIsCompact() && styles.compact}>
      {hasArrived ? (
        <ArrivalSummary session={guidance.session} />
      ) : (
        <RemainingFigures guidance={guidance} />
      )}
      <PanelActions hasArrived={hasArrived} />
    </Panel>
  );
}

const styles = StyleSheet.create({ compact: { padding: 12, gap: SPACING.xs } });
