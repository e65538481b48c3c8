import { mdiCellphoneLock, mdiServerOutline, mdiStorefrontOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Introduction } from '../../components/Introduction';
import { ListRow } from '../../components/ListRow';
import { ScrollContent, StackScreen } from '../../components/Screen';
import { ListSection } from '../../components/Section';

const TOPICS = [
  { topic: 'device', icon: mdiCellphoneLock },
  { topic: 'server', icon: mdiServerOutline },
  { topic: 'store', icon: mdiStorefrontOutline },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('settings.privacy.title')}>
      <ScrollContent>
        <Introduction heading={t('settings.privacy.heading')} text={t('settings.privacy.intro')} />
        <ListSection>
          {TOPICS.map(({ topic, icon }) => (
            <ListRow
              key={topic}
              icon={icon}
              title={t(`settings.privacy.${topic}.title`)}
              subtitle={t(`settings.privacy.${topic}.text`)}
            />
          ))}
        </ListSection>
      </ScrollContent>
    </StackScreen>
  );
}
