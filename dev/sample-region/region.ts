import { createBuildings } from './features/buildings';
import { createLandCover } from './features/landCover';
import { createGondola, createLandmarkNodes } from './features/landmarks';
import { createMarkedRoutes } from './features/markedRoutes';
import { createWaterWays } from './features/water';
import { createFord, createSanctuary, createWaysideNodes } from './features/wayside';
import { createWinterWays } from './features/winter';
import { layOutWays } from './network/layOutWays';
import { locatePlaces, type Places } from './network/locatePlaces';
import type { OsmData } from './osmData';
import type { SquareGrid } from './terrain/grid';
import { createTerrain } from './terrain/terrain';

export interface Region extends OsmData {
  elevation: SquareGrid;
  places: Places;
}

/** Generates the Larchtal, an invented alpine valley. Every run gives the same result. */
export function generateRegion(): Region {
  const terrain = createTerrain();
  const { elevation } = terrain;
  const places = locatePlaces(elevation);
  const placeList = Object.values(places);
  const highways = layOutWays(terrain, places);
  const waterways = createWaterWays(terrain);
  const buildings = createBuildings(placeList, highways, waterways);
  return {
    elevation,
    places,
    nodes: [
      ...createLandmarkNodes(placeList, elevation),
      ...createWaysideNodes(highways, places),
      createFord(highways, waterways),
    ],
    ways: [
      ...highways,
      ...waterways,
      ...buildings,
      createGondola(places),
      createSanctuary(places),
      ...createWinterWays(places),
    ],
    relations: [...createMarkedRoutes(highways), ...createLandCover(elevation, placeList)],
  };
}
