import {
  mdiAlertCircleOutline,
  mdiCheck,
  mdiClockOutline,
  mdiDownload,
  mdiPause,
  mdiPlay,
  mdiRefresh,
} from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { ProBadge } from '../../components/ProBadge';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import type { Tone } from '../../components/tones';
import { useStores } from '../../context/AppContext';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsPro, useProGate } from '../../hooks/useProGate';
import { useStoreState } from '../../hooks/useStoreState';
import type { OfflineRegion } from '../../stores/regions/offlineRegion';

const STATE_BADGES: Record<OfflineRegion['state'], { icon: string; tone: Tone }> = {
  queued: { icon: mdiClockOutline, tone: 'info' },
  downloading: { icon: mdiDownload, tone: 'info' },
  paused: { icon: mdiPause, tone: 'warning' },
  complete: { icon: mdiCheck, tone: 'success' },
  failed: { icon: mdiAlertCircleOutline, tone: 'danger' },
};

export function RegionStatus({ region }: { region: OfflineRegion }) {
  const { t } = useTranslation();
  const { formatBytes, formatPercent } = useFormatter();
  const isOnline = useIsOnline();
  const isPro = useIsPro();
  const isRetrying = useStoreState(useStores().regions.isRetrying);
  const { name, state, progress } = region;
  const isComplete = state === 'complete';
  const size = formatBytes(region.sizeBytes);
  const label = t(
    `offline.state.${state === 'queued' && !isOnline ? 'waitingForConnection' : state}`,
  );

  return (
    <>
      <Row isWrapping style={styles.summary}>
        {isPro ? <Badge {...STATE_BADGES[state]} label={label} /> : <ProBadge />}
        <AppText variant="label">
          {isComplete ? size : t('offline.progress', { percent: formatPercent(progress), size })}
        </AppText>
      </Row>
      {!isComplete && <ProgressBar label={name} progress={progress} />}
      {state === 'downloading' && isRetrying && (
        <AppText variant="detail">{t('offline.retryingHint')}</AppText>
      )}
      {state === 'failed' && <AppText variant="detail">{t('offline.failedHint')}</AppText>}
      {!isComplete && <DownloadControl region={region} />}
    </>
  );
}

function DownloadControl({ region: { id, state } }: { region: OfflineRegion }) {
  const { t } = useTranslation();
  const { regions } = useStores();
  const isPro = useIsPro();
  const requirePro = useProGate();
  const resumeRegion = () => requirePro('offline', () => regions.resumeRegion(id));
  const controls = {
    failed: { icon: mdiRefresh, label: t('common.retry'), onPress: resumeRegion },
    paused: { icon: mdiPlay, label: t('offline.resume'), onPress: resumeRegion },
    active: { icon: mdiPause, label: t('offline.pause'), onPress: () => regions.pauseRegion(id) },
  };
  // Without Pro the queue does not run, whatever the region's state.
  const queuedControl = isPro ? controls.active : controls.paused;
  const control = state === 'failed' || state === 'paused' ? controls[state] : queuedControl;
  return <Button variant="secondary" {...control} />;
}

const styles = StyleSheet.create({ summary: { justifyContent: 'space-between' } });
