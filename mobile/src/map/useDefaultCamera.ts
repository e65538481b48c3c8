import { type Bounds, getBoundsCenter } from '@forcella/core/geometry/bounds';
import { convertLatToTileY } from '@forcella/core/geometry/tiles';
import { useMemo, useState } from 'react';
import { useStores } from '../context/AppContext';
import { useStoreSelection } from '../hooks/useStoreState';
import type { CameraTarget } from './mapDescription';

const ALPS_CAMERA = { center: { lat: 46.6, lon: 10.5 }, zoom: 5 };
/** The coverage is drawn this many 512 dp tiles high, so a phone shows its middle half. */
const COVERAGE_HEIGHT_TILES = 3;

function getCoverageCamera(bounds: Bounds) {
  const [, south, , north] = bounds;
  const worldShare = convertLatToTileY(south, 0) - convertLatToTileY(north, 0);
  const zoom = Math.log2(COVERAGE_HEIGHT_TILES / worldShare);
  return zoom > ALPS_CAMERA.zoom ? { center: getBoundsCenter(bounds), zoom } : ALPS_CAMERA;
}

/** Where a map with no route opens: at the Map tab's last view, or else on the server's coverage. */
export function useDefaultCamera(): CameraTarget {
  const { map, serverInfo } = useStores();
  const [viewport] = useState(() => map.getState().viewport);
  const coverage = useStoreSelection(serverInfo, ({ info }) => info?.bounds);
  const { center, zoom } = viewport ?? (coverage ? getCoverageCamera(coverage) : ALPS_CAMERA);
  const { lat, lon } = center;
  return useMemo(() => ({ center: { lat, lon }, zoom }), [lat, lon, zoom]);
}
