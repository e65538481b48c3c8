import { getBoundsCenter } from '@forcella/core/geometry/bounds';
import { getDistanceM } from '@forcella/core/geometry/sphere';
import { convertLatToTileY } from '@forcella/core/geometry/tiles';
import type { Bounds } from '@forcella/core/model/bounds';
import { useMemo, useState } from 'react';
import { useStores } from '../context/AppContext';
import { useStoreSelection } from '../hooks/useStoreState';
import type { CameraTarget, MapViewport } from '../views/mapDescription';
import { getMetersPerDp } from './getMetersPerDp';

const ALPS_CAMERA = { center: { lat: 46.6, lon: 10.5 }, zoom: 5 };
/** The coverage is drawn this many 512 dp tiles high, so a phone shows its middle half. */
const COVERAGE_HEIGHT_TILES = 3;

function getCoverageCamera(bounds: Bounds) {
  const [, south, , north] = bounds;
  const worldFraction = convertLatToTileY(south, 0) - convertLatToTileY(north, 0);
  const zoom = Math.log2(COVERAGE_HEIGHT_TILES / worldFraction);
  return zoom > ALPS_CAMERA.zoom ? { center: getBoundsCenter(bounds), zoom } : ALPS_CAMERA;
}

/** Whether the viewport equals `ALPS_CAMERA`, which a first launch without the server stores. */
function isFallbackView({ center, zoom }: MapViewport): boolean {
  return (
    Math.round(zoom) === ALPS_CAMERA.zoom &&
    getDistanceM(center, ALPS_CAMERA.center) < getMetersPerDp(center.lat, zoom)
  );
}

/** Where a map with no route opens: at the Map tab's last view, or else on the server's coverage. */
export function useDefaultCamera({ isOrientationRestored = false } = {}): CameraTarget {
  const { map, serverInfo } = useStores();
  const [viewport] = useState(() => {
    const lastViewport = map.getState().viewport;
    return lastViewport && isFallbackView(lastViewport) ? null : lastViewport;
  });
  const coverage = useStoreSelection(serverInfo, ({ info }) => info?.bounds);
  const { center, zoom } = viewport ?? (coverage ? getCoverageCamera(coverage) : ALPS_CAMERA);
  const { lat, lon } = center;
  const { bearingDeg, pitchDeg } = (isOrientationRestored ? viewport : null) ?? {};
  return useMemo(
    () => ({ center: { lat, lon }, zoom, bearingDeg, pitchDeg }),
    [lat, lon, zoom, bearingDeg, pitchDeg],
  );
}
