import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { StatisticGrid } from '../../components/StatisticGrid';
import { useFormatter } from '../../hooks/useFormatter';
import type { ItemCounts } from '../../stores/backup/backupTask';

const COUNT_KEYS = ['routeCount', 'photoCount', 'poiCount', 'ratingCount'] as const;

export function CountCard({ counts, photoBytes = 0 }: { counts: ItemCounts; photoBytes?: number }) {
  const { t } = useTranslation();
  const { formatBytes, formatNumber } = useFormatter();
  const items = COUNT_KEYS.map((key) => {
    const size = key === 'photoCount' && photoBytes > 0 ? ` · ${formatBytes(photoBytes)}` : '';
    return {
      label: t(`backup.${key}`, { count: counts[key] }) + size,
      value: formatNumber(counts[key]),
    };
  });
  return (
    <Card>
      <StatisticGrid items={items} />
    </Card>
  );
}
