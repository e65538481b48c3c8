import { mdiEmailOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '../../components/ListRow';
import { useServices, useStores } from '../../context/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSupportMail } from '../../hooks/useSupportMail';

/** Composes the feedback e-mail. The error log goes into it only if the user chooses so. */
export function FeedbackRow() {
  const { t } = useTranslation();
  const { errorLog } = useServices();
  const { prompts } = useStores();
  const composeMail = useSupportMail();

  /** Resolves to `null` when the user dismisses the question. */
  async function chooseLogEntries(): Promise<string[] | null> {
    const entries = await errorLog.readEntries();
    if (entries.length === 0) return entries;
    return prompts.showChoiceDialog<string[]>({
      title: t('settings.mail.log.title'),
      message: t('settings.mail.log.message'),
      choices: [
        { label: t('settings.mail.log.attach'), value: entries },
        { label: t('settings.mail.log.omit'), value: [], variant: 'secondary' },
      ],
    });
  }

  const sendFeedback = useAsyncAction(async () => {
    const entries = await chooseLogEntries();
    if (entries) composeMail(t('settings.mail.feedbackSubject'), entries);
  });

  return (
    <LinkRow
      icon={mdiEmailOutline}
      title={t('settings.mail.feedback')}
      subtitle={t('settings.mail.feedbackHint')}
      onPress={sendFeedback.runAction}
    />
  );
}
