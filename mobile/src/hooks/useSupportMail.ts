import { useTranslation } from 'react-i18next';
import { useServices, useStores } from '../context/AppContext';

/** Returns a function that composes an e-mail to support, with the app version in its body. */
export function useSupportMail(): (subject: string, logEntries?: string[]) => void {
  const { t } = useTranslation();
  const { config, device } = useServices();
  const { prompts } = useStores();

  async function offerAddress(): Promise<void> {
    const isConfirmed = await prompts.showConfirmDialog({
      title: t('settings.mail.noAppTitle'),
      message: t('settings.mail.noAppMessage', {
        address: config.supportEmail,
        version: device.appVersion,
      }),
      confirmLabel: t('settings.mail.copy'),
    });
    if (!isConfirmed) return;
    device.copyText(config.supportEmail);
    prompts.showSuccess(t('settings.mail.copied'));
  }

  return function composeMail(subject, logEntries = []) {
    const version = `${t('settings.version', { version: device.appVersion })}, ${device.systemDescription}`;
    const body = ['', '', version, ...logEntries].join('\r\n');
    const query = `subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`;
    void device.openUrl(`mailto:${config.supportEmail}?${query}`).catch(offerAddress);
  };
}
