import { mdiSwapVertical } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useServices, useStores } from '../../../context/AppContext';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { LocationAccess } from '../../../services/permissions/permissionService';

export function ReverseButton() {
  const { t } = useTranslation();
  const reverse = useAsyncAction(useStores().guidance.reverse, t('guidance.start.failed'));
  return (
    <Button
      variant="secondary"
      icon={mdiSwapVertical}
      label={t('guidance.reverse')}
      isLoading={reverse.isRunning}
      onPress={reverse.run}
    />
  );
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
