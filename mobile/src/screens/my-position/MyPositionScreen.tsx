import { mdiCrosshairsQuestion, mdiPhone } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { ScrollContent, StackScreen } from '../../components/Screen';
import { useServices, useStores } from '../../context/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLocationRequest } from '../../hooks/useLocationRequest';
import { useStoreState } from '../../hooks/useStoreState';
import { PositionDetails } from './PositionDetails';
import { usePositionReport } from './usePositionReport';

/** Opens the dialer. The user starts the call. */
const EMERGENCY_URL = 'tel:112';

export function MyPositionScreen() {
  const { t } = useTranslation();
  const { device } = useServices();
  const report = usePositionReport();
  const call = useAsyncAction(() => device.openUrl(EMERGENCY_URL), t('position.callFailed'));
  return (
    <StackScreen
      title={t(report?.isOld ? 'position.lastKnown' : 'position.title')}
      footer={
        <Button
          variant="danger"
          icon={mdiPhone}
          label={t('position.call')}
          onPress={call.runAction}
        />
      }
    >
      <ScrollContent>
        <SensorNotice hasFix={report !== null} />
        {report && <PositionDetails report={report} />}
        <AppText variant="detail" color="textMuted">
          {t('position.callHint')}
        </AppText>
      </ScrollContent>
    </StackScreen>
  );
}

function SensorNotice({ hasFix }: { hasFix: boolean }) {
  const { t } = useTranslation();
  const { access } = useStoreState(useStores().location);
  const requestLocation = useLocationRequest();
  const request = useAsyncAction(() => requestLocation('locate'), t('common.location.failed'));
  if (access !== 'granted') {
    return (
      <Notice
        tone="danger"
        message={t(`common.location.title.${access}`)}
        action={{ label: t('position.turnOn'), onPress: request.runAction }}
      />
    );
  }
  if (hasFix) return null;
  return (
    <Notice
      icon={mdiCrosshairsQuestion}
      message={`${t('guidance.status.locating')}. ${t('guidance.status.locatingHint')}`}
    />
  );
}
