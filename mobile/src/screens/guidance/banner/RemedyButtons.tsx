import type { LocationAccess } from '@forcella/core/location/availability';
import { mdiSwapVertical } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { useServices, useStores } from '../../../context/AppContext';
import { useAsyncAction } from '../../../hooks/useAsyncAction';

export function ReverseButton({ isIconOnly = false }: { isIconOnly?: boolean }) {
  const { t } = useTranslation();
  const reverse = useAsyncAction(useStores().outing.reverseRoute, t('guidance.start.failed'));
  const props = { icon: mdiSwapVertical, label: t('guidance.reverse'), onPress: reverse.run };
  if (isIconOnly) return <IconButton {...props} variant="floating" />;
  return <Button {...props} variant="secondary" isLoading={reverse.isRunning} />;
}

export function OpenSettingsButton({ access }: { access: LocationAccess }) {
  const { t } = useTranslation();
  const openSettings = useAsyncAction(
    useServices().permissions.openSettings,
    t('common.location.failed'),
  );
  return (
    <Button
      variant="secondary"
      label={t('common.location.openSettings')}
      onPress={() => openSettings.run(access)}
    />
  );
}
