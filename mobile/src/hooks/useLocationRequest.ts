import type { LocationAccess } from '@forcella/core/location/availability';
import type { StartRestriction } from '@forcella/core/power/powerRestriction';
import { useTranslation } from 'react-i18next';
import { useServices, useStores } from '../context/AppContext';

type LocationPurpose = 'locate' | 'record' | 'navigate';

/**
 * Returns a function that asks for the permissions that `purpose` needs. When the precise location
 * is not available, it explains why it is needed, offers the system settings and resolves to false.
 * It also warns of a setting that would stop an outing with the screen off, or hide that stop.
 */
export function useLocationRequest(): (purpose: LocationPurpose) => Promise<boolean> {
  const { t } = useTranslation();
  const { errorLog, permissions, power, stopAlert } = useServices();
  const { location, prompts, settings } = useStores();

  async function showMissingAccessDialog(
    access: Exclude<LocationAccess, 'granted'>,
    purpose: LocationPurpose,
  ): Promise<void> {
    const isConfirmed = await prompts.showConfirmDialog({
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
        settings.updateState({ hasRequestedBackgroundAccess: true }),
      ),
    ]);
  }

  async function findRestriction(): Promise<StartRestriction | null> {
    const restriction = await power.getRestriction();
    return restriction ?? ((await stopAlert.canAlert()) ? null : 'notificationsOff');
  }

  /** Resolves to true if there is no restriction, or if the user chooses `start`. */
  async function confirmPowerRestriction(): Promise<boolean> {
    if (!settings.getState().backgroundLocation) return true;
    const restriction = await errorLog.runBestEffort('power.getRestriction', findRestriction);
    if (!restriction) return true;
    const choice = await prompts.showChoiceDialog({
      title: t(`power.${restriction}.title`),
      message: t(`power.${restriction}.message`),
      choices: [
        { label: t('common.location.openSettings'), value: 'openSettings' },
        { label: t('power.startAnyway'), value: 'start', variant: 'plain' },
      ],
    });
    if (choice === 'openSettings') await power.openSettings(restriction);
    return choice === 'start';
  }

  return async function requestLocation(purpose) {
    const access = await location.requestAccess();
    if (access !== 'granted') {
      await showMissingAccessDialog(access, purpose);
      return false;
    }
    if (purpose === 'locate') return true;
    await requestBackgroundAccessOnce();
    return confirmPowerRestriction();
  };
}
