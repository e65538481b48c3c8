import { OfflineDirectionsRow } from './OfflineDirectionsRow';
import { OfflineMapRow, type OfflineRowProps } from './OfflineMapRow';
import { DividedRows } from '../Section';

/** What works of a route with no signal: its directions, which are free, and its map. */
export function OfflineRows(props: OfflineRowProps) {
  return (
    <DividedRows>
      <OfflineDirectionsRow {...props} />
      <OfflineMapRow {...props} />
    </DividedRows>
  );
}
