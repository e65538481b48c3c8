import { mdiBackupRestore } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ExportRow } from '../../components/library/ExportRow';
import { LinkRow } from '../../components/ListRow';
import { ListSection } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { useServices, useStores } from '../../context/AppContext';
import { useFormatter } from '../../hooks/useFormatter';
import { useStoreState } from '../../hooks/useStoreState';

export function ExportSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pois } = useStoreState(useStores().pois);
  const date = useFormatter().formatDate(useServices().clock.getTimestampMs());
  return (
    <Sheet title={t('routes.export.title')} onClose={onClose}>
      <ListSection>
        <ExportRow
          title={t('routes.export.everything')}
          subtitle={t('routes.export.everythingHint')}
          request={{ title: `Forcella ${date}`, collections: ['routes', 'pois'] }}
          onShared={onClose}
        />
        {pois.length > 0 && (
          <ExportRow
            title={t('routes.export.allPois')}
            request={{ title: `Forcella ${t('routes.poisTab')} ${date}`, collections: ['pois'] }}
            onShared={onClose}
          />
        )}
        <LinkRow
          icon={mdiBackupRestore}
          title={t('backup.title')}
          subtitle={t('backup.hint')}
          onPress={() => {
            onClose();
            navigation.navigate('Backup');
          }}
        />
      </ListSection>
    </Sheet>
  );
}
