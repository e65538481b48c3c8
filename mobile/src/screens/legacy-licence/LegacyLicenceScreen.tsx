import { mdiEmailOutline, mdiNumeric1Circle, mdiNumeric2Circle, mdiNumeric3Circle } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Introduction } from '../../components/Introduction';
import { ListRow } from '../../components/ListRow';
import { ScrollContent, StackScreen } from '../../components/Screen';
import { ListSection } from '../../components/Section';
import { useSupportMail } from '../../hooks/useSupportMail';

const STEPS = [
  { step: 'request', icon: mdiNumeric1Circle },
  { step: 'receive', icon: mdiNumeric2Circle },
  { step: 'redeem', icon: mdiNumeric3Circle },
] as const;

export function LegacyLicenceScreen() {
  const { t } = useTranslation();
  const composeMail = useSupportMail();
  return (
    <StackScreen
      title={t('settings.legacy.title')}
      footer={
        <Button
          icon={mdiEmailOutline}
          label={t('settings.legacy.action')}
          onPress={() => composeMail(t('settings.legacy.subject'))}
        />
      }
    >
      <ScrollContent>
        <Introduction heading={t('settings.legacy.heading')} text={t('settings.legacy.intro')} />
        <ListSection>
          {STEPS.map(({ step, icon }) => (
            <ListRow
              key={step}
              icon={icon}
              title={t(`settings.legacy.${step}.title`)}
              subtitle={t(`settings.legacy.${step}.text`)}
            />
          ))}
        </ListSection>
      </ScrollContent>
    </StackScreen>
  );
}
