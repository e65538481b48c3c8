import { useTranslation } from 'react-i18next';
import { useStores } from '../context/AppContext';
import { useFormatter } from '../hooks/useFormatter';
import { useStoreSelection } from '../hooks/useStoreState';
import { formatClimb } from '../i18n/statisticText';
import { StatisticGrid } from './StatisticGrid';

/** The statistics that the outing's recording would be saved with. A single line omits the descent. */
export function RecordedStatistics({ isSingleLine = false }: { isSingleLine?: boolean }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const statistics = useStoreSelection(useStores().recording, ({ session }) => session?.statistics);
  if (!statistics) return null;
  const { distanceM, durationSec, ascentM, descentM, elevationCoverage } = statistics;
  const items = [
    { label: t('common.distance'), value: formatter.formatDistance(distanceM) },
    { label: t('common.duration'), value: formatter.formatDuration(durationSec) },
    { label: t('common.ascent'), value: formatClimb(formatter, ascentM, elevationCoverage) },
    { label: t('common.descent'), value: formatClimb(formatter, descentM, elevationCoverage) },
  ];
  return (
    <StatisticGrid items={isSingleLine ? items.slice(0, -1) : items} isFixedSize={isSingleLine} />
  );
}
