import type { Tour } from '@forcella/core/api/tours';
import type { Track } from '@forcella/core/model/track';
import { mdiWeatherSunny } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ExportRow } from '../../components/library/ExportRow';
import { ActionRow, LinkRow } from '../../components/ListRow';
import { OfflineCoverageRow } from '../../components/OfflineCoverageRow';
import { ProBadge } from '../../components/ProBadge';
import { ListSection } from '../../components/Section';
import { useProGate } from '../../hooks/useProGate';
import type { TourAction } from './useTourActions';

interface TourActionListProps {
  tour: Tour;
  track: Track;
  actions: readonly TourAction[];
}

export function TourActionList({
  tour: { id: tourId, name, activity },
  track,
  actions,
}: TourActionListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requirePro = useProGate();
  const openShadowPlanner = () => navigation.navigate('ShadowPlanner', { tourId });
  return (
    <>
      <ListSection>
        {actions.map(({ icon, label, hint, onPress }) => (
          <ActionRow key={label} icon={icon} title={label} subtitle={hint} onPress={onPress} />
        ))}
        <ExportRow request={{ title: name, routes: [{ name, activity, track }] }} />
      </ListSection>
      <ListSection>
        <OfflineCoverageRow track={track} source={{ tourId }} />
        <LinkRow
          icon={mdiWeatherSunny}
          title={t('routes.detail.shadow')}
          onPress={() => requirePro('shadow', openShadowPlanner)}
        >
          <ProBadge />
        </LinkRow>
      </ListSection>
    </>
  );
}
