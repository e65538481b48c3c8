import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Row';
import { DateChip } from '../../components/DateChip';
import { useFormatter } from '../../hooks/useFormatter';
import type { PlannerTime } from './usePlannerTime';

export function TimeHeader({ time }: { time: PlannerTime }) {
  const { formatTime } = useFormatter();
  return (
    <Row isWrapping gap={0} style={styles.row}>
      <AppText variant="heading">{formatTime(time.timestampMs)}</AppText>
      <DateChip dayMs={time.noonMs} onChange={time.selectDay} />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'space-between' } });
