import type { Tour } from '@forcella/core/api/tours';
import type { Track } from '@forcella/core/model/track';
import { ExportRow } from '../../components/library/ExportRow';
import { ActionRow } from '../../components/ListRow';
import { ListSection } from '../../components/Section';
import type { TourAction } from './useTourActions';

interface TourActionListProps {
  tour: Tour;
  track: Track;
  actions: readonly TourAction[];
}

export function TourActionList({ tour: { name, activity }, track, actions }: TourActionListProps) {
  return (
    <ListSection>
      {actions.map(({ icon, label, hint, onPress }) => (
        <ActionRow key={label} icon={icon} title={label} subtitle={hint} onPress={onPress} />
      ))}
      <ExportRow request={{ title: name, routes: [{ name, activity, track }] }} />
    </ListSection>
  );
}
