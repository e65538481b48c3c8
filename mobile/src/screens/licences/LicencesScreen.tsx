import { OSM_ATTRIBUTION } from '@forcella/core/map-style/sources';
import { useTranslation } from 'react-i18next';
import notices from '../../../licences/dist/notices.json';
import { LinkRow, ListRow } from '../../components/ListRow';
import { ScrollContent, StackScreen } from '../../components/Screen';
import { ListSection } from '../../components/Section';
import { useServices, useStores } from '../../context/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStoreState } from '../../hooks/useStoreState';
import { NoticeRow } from './NoticeRow';

const OSM_COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';
/** These come from the server, so their notices are linked. */
const LINKED_NOTICES = [
  {
    name: 'Noto Sans',
    licence: 'OFL-1.1',
    url: 'https://github.com/notofonts/latin-greek-cyrillic',
  },
];

export function LicencesScreen() {
  const { t } = useTranslation();
  const { info } = useStoreState(useStores().serverInfo);
  const openUrl = useAsyncAction(useServices().device.openUrl, t('settings.licences.linkFailed'));
  return (
    <StackScreen title={t('settings.licences.title')}>
      <ScrollContent>
        <ListSection title={t('settings.licences.data')}>
          <LinkRow
            title={OSM_ATTRIBUTION}
            subtitle={t('settings.licences.osm')}
            onPress={() => openUrl.runAction(OSM_COPYRIGHT_URL)}
          />
          {info && info.elevationAttribution !== '' && (
            <ListRow
              title={t('settings.licences.elevation')}
              subtitle={info.elevationAttribution}
            />
          )}
          {info?.premiumMaps.map(({ id, name, attribution }) => (
            <ListRow key={id} title={name} subtitle={attribution} />
          ))}
        </ListSection>
        <ListSection title={t('settings.licences.software')}>
          {LINKED_NOTICES.map(({ name, licence, url }) => (
            <LinkRow
              key={name}
              title={name}
              subtitle={licence}
              onPress={() => openUrl.runAction(url)}
            />
          ))}
          {notices.map((notice) => (
            <NoticeRow key={notice.name} {...notice} />
          ))}
        </ListSection>
      </ScrollContent>
    </StackScreen>
  );
}
