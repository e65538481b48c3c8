import type { Map as GlMap } from 'maplibre-gl';
import { toPosition } from '../src/map/positions';
import type { CameraTarget } from '../src/views/mapDescription';

/**
 * Returns a function that moves the camera above terrain. It never animates: `easeTo` freezes the
 * centre's elevation, which is 0 until its tiles have loaded, so the camera would end below ground.
 */
export function createTerrainCamera(map: GlMap): (target: CameraTarget) => void {
  // MapLibre lowers the pitch to keep the camera above a slope, and never raises it again.
  let chosenPitchDeg = map.getPitch();
  let isAwaitingTerrain = false;

  map.on('pitch', ({ originalEvent }) => {
    if (originalEvent) chosenPitchDeg = map.getPitch();
  });
  map.on('movestart', ({ originalEvent }) => {
    if (originalEvent) isAwaitingTerrain = false;
  });
  map.on('style.load', () => {
    isAwaitingTerrain = true;
  });
  // MapLibre tests the camera against the ground only during a move, so one follows the tiles.
  map.on('idle', () => {
    if (!isAwaitingTerrain) return;
    isAwaitingTerrain = false;
    const elevation = map.queryTerrainElevation(map.getCenter()) ?? 0;
    map.jumpTo({ elevation, pitch: chosenPitchDeg });
  });

  return (target) => {
    const bearing = target.bearingDeg ?? map.getBearing();
    const view =
      'bounds' in target
        ? map.cameraForBounds(target.bounds, { bearing, padding: target.padding ?? 0 })
        : { center: toPosition(target.center), zoom: target.zoom ?? map.getZoom() };
    if (!view?.center) return;
    chosenPitchDeg = target.pitchDeg ?? chosenPitchDeg;
    // A double tap eases too. Only the end of an ease with this option releases the elevation.
    map.easeTo({ duration: 0, freezeElevation: true });
    // The elevation is 0 where no tile has loaded, and the present one is the better estimate.
    const targetElevation = map.queryTerrainElevation(view.center) ?? 0;
    const elevation = targetElevation === 0 ? map.getCenterElevation() : targetElevation;
    map.jumpTo({ ...view, bearing, elevation, pitch: chosenPitchDeg });
    isAwaitingTerrain = true;
  };
}
