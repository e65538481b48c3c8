import {
  mdiBackupRestore,
  mdiDatabaseOutline,
  mdiDownloadOutline,
  mdiScriptTextOutline,
  mdiShieldCheckOutline,
  mdiTicketConfirmationOutline,
} from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { LinkRow } from '../../components/ListRow';
import { ProBadge } from '../../components/ProBadge';
import { ScrollContent, TabScreen } from '../../components/Screen';
import { ListSection } from '../../components/Section';
import { UnreadableDataNotice } from '../../components/UnreadableDataNotice';
import { useServices, useStores } from '../../context/AppContext';
import { useHasUnreadableData } from '../../hooks/useHasUnreadableData';
import { FeedbackRow } from './FeedbackRow';
import { GeneralSection } from './GeneralSection';
import { GuidanceSection } from './GuidanceSection';
import { ProCard } from './ProCard';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { appVersion } = useServices().device;
  const { settings } = useStores();
  const isUnreadable = useHasUnreadableData('settings');
  return (
    <TabScreen title={t('common.tabs.settings')}>
      <ScrollContent>
        {isUnreadable && <UnreadableDataNotice kind="settings" onReload={settings.loadState} />}
        <ProCard />
        <GeneralSection />
        <GuidanceSection />
        <ListSection title={t('settings.data')}>
          <LinkRow
            icon={mdiDownloadOutline}
            title={t('map.layers.offlineRegions')}
            onPress={() => navigation.navigate('OfflineRegions')}
          >
            <ProBadge />
          </LinkRow>
          <LinkRow
            icon={mdiBackupRestore}
            title={t('backup.title')}
            subtitle={t('backup.hint')}
            onPress={() => navigation.navigate('Backup')}
          />
          <LinkRow
            icon={mdiDatabaseOutline}
            title={t('settings.storage.title')}
            onPress={() => navigation.navigate('StorageUse')}
          />
        </ListSection>
        <ListSection title={t('settings.about')}>
          <FeedbackRow />
          <LinkRow
            icon={mdiTicketConfirmationOutline}
            title={t('settings.legacy.title')}
            onPress={() => navigation.navigate('LegacyLicence')}
          />
          <LinkRow
            icon={mdiShieldCheckOutline}
            title={t('settings.privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
          <LinkRow
            icon={mdiScriptTextOutline}
            title={t('settings.licences.title')}
            onPress={() => navigation.navigate('Licences')}
          />
        </ListSection>
        <AppText variant="caption" color="textMuted" style={styles.version}>
          {t('settings.version', { version: appVersion })}
        </AppText>
      </ScrollContent>
    </TabScreen>
  );
}

const styles = StyleSheet.create({ version: { textAlign: 'center' } });
