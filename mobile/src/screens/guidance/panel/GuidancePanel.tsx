import { StyleSheet } from 'react-native';
import { Panel } from '../../../components/Panel';
import { RecordedStatistics } from '../../../components/RecordedStatistics';
import type { ActiveGuidance } from '../../../stores/guidance/guidanceState';
import { SPACING } from '../../../styles/theme';
import { useIsCompact } from '../useIsCompact';
import { PanelActions } from './PanelActions';
import { RecordingHint } from './RecordingHint';
import { RemainingStatistics } from './RemainingStatistics';

export function GuidancePanel({ guidance }: { guidance: ActiveGuidance }) {
  const hasArrived = guidance.session.progress.status === 'arrived';
  const isCompact = useIsCompact();
  return (
    <Panel style={isCompact ? styles.compact : styles.regular}>
      {hasArrived ? (
        <RecordedStatistics isSingleLine />
      ) : (
        <RemainingStatistics guidance={guidance} />
      )}
      <RecordingHint />
      <PanelActions hasArrived={hasArrived} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  regular: { paddingVertical: 12, gap: SPACING.sm },
  compact: { paddingHorizontal: 12, paddingVertical: SPACING.sm, gap: SPACING.xs },
});
