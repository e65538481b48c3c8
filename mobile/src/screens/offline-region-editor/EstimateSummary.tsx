import { MAX_REGION_BYTES, RESERVED_SPACE_BYTES } from '@forcella/core/offline/sizeEstimate';
import { mdiCloudOffOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import type { AsyncValue } from '../../hooks/useAsyncValue';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { RegionEstimate } from '../../stores/regions/regionStore';

interface EstimateProps {
  estimate: AsyncValue<RegionEstimate>;
}

/** Its height is constant: a change would resize the map, and with it the estimated area. */
export function EstimateStatistics({ estimate }: EstimateProps) {
  const { t } = useTranslation();
  const value = estimate.status === 'loaded' ? estimate.value : null;
  return (
    <Row aria-live="polite">
      <SizeStatistic label={t('offline.editor.size')} sizeBytes={value?.sizeBytes} />
      <SizeStatistic label={t('offline.editor.freeSpace')} sizeBytes={value?.freeSpaceBytes} />
    </Row>
  );
}

function SizeStatistic({ label, sizeBytes }: { label: string; sizeBytes: number | undefined }) {
  const { formatBytes } = useFormatter();
  return (
    <View accessible style={styles.item}>
      <AppText variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {sizeBytes === undefined ? '…' : formatBytes(sizeBytes)}
      </AppText>
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
    </View>
  );
}

/** Shows why the region cannot be downloaded. */
export function EstimateNotice({ estimate }: EstimateProps) {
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
        action={{ label: t('common.retry'), onPress: estimate.retryLoad }}
      />
    );
  }
  if (estimate.status === 'loaded' && estimate.value.limitError) {
    const limits = {
      limit: formatBytes(MAX_REGION_BYTES),
      reserve: formatBytes(RESERVED_SPACE_BYTES),
    };
    return (
      <Notice tone="danger" message={t(`offline.refusal.${estimate.value.limitError}`, limits)} />
    );
  }
  return null;
}

const styles = StyleSheet.create({ item: { flex: 1, alignSelf: 'flex-start' } });
