import type { Tour } from '@forcella/core/api/tours';
import type { Track } from '@forcella/core/model/track';
import { ExportRow } from '../../components/library/ExportRow';
import { ActionRow } from '../../components/ListRow';
import { ListSection } from '../../components/Section';
import { useSaveAction } from './useTourActions';

export function TourActionList({ tour, track }: { tour: Tour; track: Track }) {
  const { name, activity } = tour;
  const { icon, label, onPress } = useSaveAction(tour);
  return (
    <ListSection>
      <ActionRow icon={icon} title={label} onPress={onPress} />
      <ExportRow request={{ title: name, routes: [{ name, activity, track }] }} />
    </ListSection>
  );
}
