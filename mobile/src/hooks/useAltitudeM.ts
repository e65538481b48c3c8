import type { Fix } from '@forcella/core/model/fix';
import { useEffect, useState } from 'react';
import { useServices, useStores } from '../context/AppContext';

/** Returns the altitude of `fix`, or the terrain's where the sensor gave none. */
export function useAltitudeM(fix: Fix | null): number | null {
  const { errorLog } = useServices();
  const { heights } = useStores();
  const [terrainM, setTerrainM] = useState<number | null>(null);
  useEffect(() => {
    if (fix?.altitudeM !== null) return undefined;
    let isCurrent = true;
    void errorLog.runBestEffort('position.readTerrain', async () => {
      const [{ ele = null }] = await heights.fillElevations([{ lat: fix.lat, lon: fix.lon }]);
      if (isCurrent) setTerrainM(ele);
    });
    return () => {
      isCurrent = false;
    };
  }, [fix, heights, errorLog]);
  return fix && (fix.altitudeM ?? terrainM);
}
