import type { LocationAccess } from '@forcella/core/location/availability';
import { useTranslation } from 'react-i18next';
import { useServices, useStores } from '../context/AppContext';

type LocationPurpose = 'locate' | 'record' | 'navigate';

/**
 * Returns a function that asks for the permissions that `purpose` needs. When the precise location
 * is not available, it explains why it is needed, offers the system settings and resolves to false.
 */
export function useLocationRequest(): (purpose: LocationPurpose) => Promise<boolean> {
  const { t } = useTranslation();
  const { errorLog, permissions } = useServices();
  const { location, prompts, settings } = useStores();

  async function explainMissingAccess(
    access: Exclude<LocationAccess, 'granted'>,
    purpose: LocationPurpose,
  ): Promise<void> {
    const isConfirmed = await prompts.confirm({
      title: t(`common.location.title.${access}`),
      message: `${t(`common.location.reason.${purpose}`)} ${t(`common.location.remedy.${access}`)}`,
      confirmLabel: t('common.location.openSettings'),
    });
    if (isConfirmed) await permissions.openSettings(access);
  }

  async function requestBackgroundAccessOnce(): Promise<void> {
    const { backgroundLocation, hasRequestedBackgroundAccess } = settings.getState();
    if (!backgroundLocation || hasRequestedBackgroundAccess) return;
    // Google Play requires this disclosure before the system prompt, and a tap on its button.
    const isAccepted = await prompts.showMessage({
      title: t('common.location.background.title'),
      message: t('common.location.background.message'),
    });
    if (!isAccepted) return;
    // Neither a failed prompt nor a full disk may keep guidance from starting.
    await Promise.all([
      errorLog.runBestEffort('permissions.requestBackground', permissions.requestBackgroundAccess),
      errorLog.runBestEffort('settings.save', () =>
        settings.update({ hasRequestedBackgroundAccess: true }),
      ),
    ]);
  }

  return async function requestLocation(purpose) {
    const access = await location.requestAccess();
    if (access !== 'granted') await explainMissingAccess(access, purpose);
    else if (purpose !== 'locate') await requestBackgroundAccessOnce();
    return access === 'granted';
  };
}
