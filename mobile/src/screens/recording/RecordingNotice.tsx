import { isRecorderRunning } from '@forcella/core/outing/outingStatus';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useServices, useStores } from '../../context/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStoreState } from '../../hooks/useStoreState';

/** Names the most urgent reason why the recording is missing points, or could. */
export function RecordingNotice() {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const { location, outing, recording, settings } = useStores();
  const { session, hasFlushFailed } = useStoreState(recording);
  const { status, reception } = useStoreState(outing);
  const { access } = useStoreState(location);
  const { backgroundLocation } = useStoreState(settings);
  const openSettings = useAsyncAction(
    () => permissions.openSettings(access),
    t('common.location.failed'),
  );
  const enableBackground = useAsyncAction(() => settings.updateState({ backgroundLocation: true }));

  if (hasFlushFailed) return <Notice tone="danger" message={t('recording.flushFailed')} />;
  if (!session || !isRecorderRunning(status)) return null;
  if (access !== 'granted') {
    return (
      <Notice
        tone="danger"
        message={t(`common.location.title.${access}`)}
        action={{ label: t('common.location.openSettings'), onPress: openSettings.runAction }}
      />
    );
  }
  if (session.speedMps === null)
    return <Notice tone="warning" message={t('recording.waitingForSignal')} />;
  if (reception === 'signalLost')
    return <Notice tone="warning" message={t('recording.signalLost')} />;
  if (session.isIncomplete) return <Notice tone="warning" message={t('recording.incomplete')} />;
  if (backgroundLocation) return null;
  return (
    <Notice
      tone="warning"
      message={t('recording.backgroundOff')}
      action={{ label: t('recording.turnOn'), onPress: enableBackground.runAction }}
    />
  );
}
