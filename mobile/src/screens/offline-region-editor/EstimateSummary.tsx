import { MAX_REGION_BYTES, RESERVED_SPACE_BYTES } from '@forcella/core/offline/sizeEstimate';
import { mdiCloudOffOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { FigureGrid } from '../../components/FigureGrid';
import { Notice } from '../../components/Notice';
import type { AsyncValue } from '../../hooks/useAsyncValue';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useFormatter } from '../../i18n/useFormatter';
import type { RegionEstimate } from '../../stores/regions/regionStore';

interface EstimateProps {
  estimate: AsyncValue<RegionEstimate>;
}

export function EstimateFigures({ estimate }: EstimateProps) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatter();
  const value = estimate.status === 'loaded' ? estimate.value : null;
  const figures = [
    { label: t('offline.editor.size'), value: value ? formatBytes(value.sizeBytes) : '…' },
    {
      label: t('offline.editor.freeSpace'),
      value: value ? formatBytes(value.freeSpaceBytes) : '…',
    },
  ];
  return <FigureGrid figures={figures} />;
}

/** Says why the region cannot be downloaded, or else shows `hint`. */
export function EstimateNotice({ estimate, hint }: EstimateProps & { hint?: string }) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatter();
  if (!useIsOnline())
    return (
      <Notice tone="warning" icon={mdiCloudOffOutline} message={t('offline.needsConnection')} />
    );
  if (estimate.status === 'failed') {
    return (
      <Notice
        tone="danger"
        message={t('offline.editor.estimateFailed')}
        action={{ label: t('common.retry'), onPress: estimate.retry }}
      />
    );
  }
  if (estimate.status === 'loaded' && estimate.value.refusal) {
    const limits = {
      limit: formatBytes(MAX_REGION_BYTES),
      reserve: formatBytes(RESERVED_SPACE_BYTES),
    };
    return (
      <Notice tone="danger" message={t(`offline.refusal.${estimate.value.refusal}`, limits)} />
    );
  }
  return hint ? <Notice message={hint} /> : null;
}
