import type { GuidanceDisplayState } from '@forcella/core/guidance/session/displayState';
import type { LocationAccess } from '@forcella/core/location/availability';
import type { Coordinate } from '@forcella/core/model/track';
import { mdiDirections, mdiShoePrint, mdiSwapVertical } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { useServices, useStores } from '../../../context/AppContext';
import { useAsyncAction } from '../../../hooks/useAsyncAction';

export function ReverseButton({ isIconOnly = false }: { isIconOnly?: boolean }) {
  const { t } = useTranslation();
  const reverse = useAsyncAction(useStores().outing.reverseRoute, t('guidance.start.failed'));
  const props = { icon: mdiSwapVertical, label: t('guidance.reverse'), onPress: reverse.runAction };
  if (isIconOnly) return <IconButton {...props} variant="floating" />;
  return <Button {...props} variant="secondary" isLoading={reverse.isRunning} />;
}

function OpenSettingsButton({ access }: { access: LocationAccess }) {
  const { t } = useTranslation();
  const openSettings = useAsyncAction(
    useServices().permissions.openSettings,
    t('common.location.failed'),
  );
  return (
    <Button
      variant="secondary"
      label={t('common.location.openSettings')}
      onPress={() => openSettings.runAction(access)}
    />
  );
}

function RetraceButton() {
  const { t } = useTranslation();
  const { retraceToRoute } = useStores().rerouting;
  return (
    <Button
      variant="secondary"
      icon={mdiShoePrint}
      label={t('rerouting.retrace')}
      onPress={retraceToRoute}
    />
  );
}

function OpenMapsButton({ destination }: { destination: Coordinate }) {
  const { t } = useTranslation();
  const { device } = useServices();
  const openMaps = useAsyncAction(
    () => device.openUrl(device.getMapsUrl(destination)),
    t('rerouting.noMapsApp'),
  );
  return (
    <Button icon={mdiDirections} label={t('rerouting.openMaps')} onPress={openMaps.runAction} />
  );
}

/** The one action that resolves what the banner shows, if there is one. */
export function RecoveryButton({ displayState }: { displayState: GuidanceDisplayState }) {
  switch (displayState.kind) {
    case 'wrongDirection':
    case 'atEnd':
      return <ReverseButton />;
    case 'accessLost':
      return <OpenSettingsButton access={displayState.access} />;
    case 'offRoute':
      return displayState.problem && displayState.problem !== 'noTrack' ? <RetraceButton /> : null;
    case 'returning':
      return displayState.isRetraceOffered ? <RetraceButton /> : null;
    case 'distant':
      return <OpenMapsButton destination={displayState.destination} />;
    default:
      return null;
  }
}
