import type { Session } from '@forcella/core/guidance/session/session';
import { useTranslation } from 'react-i18next';
import { FigureGrid, type Figure } from '../../../components/FigureGrid';
import { useStores } from '../../../context/AppContext';
import { useStoreSelection } from '../../../hooks/useStoreState';
import { useFormatter } from '../../../i18n/useFormatter';

/** Sums up what the user really covered, which only the recording knows. */
export function ArrivalSummary({ session }: { session: Session }) {
  const { t } = useTranslation();
  const { formatDistance, formatDuration, formatElevation } = useFormatter();
  const statistics = useStoreSelection(useStores().recording, (state) => state.session?.statistics);
  const figures: Figure[] = [
    { label: t('common.duration'), value: formatDuration(session.elapsedMs / 1000) },
  ];
  if (statistics) {
    figures.push(
      { label: t('common.distance'), value: formatDistance(statistics.distanceM) },
      { label: t('common.ascent'), value: formatElevation(statistics.ascentM) },
      { label: t('common.descent'), value: formatElevation(statistics.descentM) },
    );
  }
  return <FigureGrid figures={figures} />;
}
