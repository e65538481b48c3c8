import { useTranslation } from 'react-i18next';
import { useStores } from '../context/AppContext';
import { useStoreSelection } from '../hooks/useStoreState';
import { useFormatter } from '../i18n/useFormatter';
import { FigureGrid } from './FigureGrid';

/** The figures that the outing's recording would be saved with. */
export function RecordedFigures() {
  const { t } = useTranslation();
  const { formatDistance, formatDuration, formatElevation } = useFormatter();
  const statistics = useStoreSelection(useStores().recording, ({ session }) => session?.statistics);
  if (!statistics) return null;
  return (
    <FigureGrid
      figures={[
        { label: t('common.distance'), value: formatDistance(statistics.distanceM) },
        { label: t('common.duration'), value: formatDuration(statistics.durationSec) },
        { label: t('common.ascent'), value: formatElevation(statistics.ascentM) },
        { label: t('common.descent'), value: formatElevation(statistics.descentM) },
      ]}
    />
  );
}
