import type { TourSummary } from '@forcella/core/api/tours';
import { mdiSignalCellular1, mdiSignalCellular2, mdiSignalCellular3 } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Badge } from '../Badge';

export const DIFFICULTY_ICONS = {
  easy: mdiSignalCellular1,
  medium: mdiSignalCellular2,
  hard: mdiSignalCellular3,
};

const TONES = { easy: 'success', medium: 'warning', hard: 'danger' } as const;

export function DifficultyBadge({ difficulty }: Pick<TourSummary, 'difficulty'>) {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`tours.difficulty.${difficulty}`)}
      icon={DIFFICULTY_ICONS[difficulty]}
      tone={TONES[difficulty]}
    />
  );
}
