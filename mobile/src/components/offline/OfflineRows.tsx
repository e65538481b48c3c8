import { OfflineDirectionsRow } from './OfflineDirectionsRow';
import { OfflineMapRow, type OfflineRowProps } from './OfflineMapRow';
import { DividedRows } from '../Section';

/** The offline availability of a route's directions (free) and of its map (Pro). */
export function OfflineRows(props: OfflineRowProps) {
  return (
    <DividedRows>
      <OfflineDirectionsRow {...props} />
      <OfflineMapRow {...props} />
    </DividedRows>
  );
}
