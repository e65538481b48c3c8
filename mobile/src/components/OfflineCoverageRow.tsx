import { OfflineDirectionsRow } from './offline/OfflineDirectionsRow';
import { OfflineMapRow, type OfflineRowProps } from './offline/OfflineMapRow';
import { DividedRows } from './Section';

/** What works of a route with no signal: its directions, which are free, and its map. */
export function OfflineCoverageRow(props: OfflineRowProps) {
  return (
    <DividedRows>
      <OfflineDirectionsRow {...props} />
      <OfflineMapRow {...props} />
    </DividedRows>
  );
}
