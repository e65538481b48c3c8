import simplify from 'simplify-js';
import { RIVER_CATCHMENT_M2, STREAM_CATCHMENT_M2 } from '../features/water';
import { addMeanders } from '../meanders';
import type { SampleOsmWay } from '../osmData';
import { resampleLine, smoothLine, type PlanePoint } from '../plane';
import { createFractalNoise, createRandom } from '../random';
import {
  blurGrid,
  createGrid,
  getGradient,
  listCellsWithin,
  type SquareGrid,
} from '../terrain/grid';
import { getShoreDistanceM } from '../terrain/lake';
import type { SampleTerrain } from '../terrain/terrain';
import { findCorridor } from './corridor';
import { connectCrossings, removeLoops } from './crossings';
import { LINKS, type LinkDefinition } from './links';
import type { Places } from './locatePlaces';
import { listStreetEnds } from './streets';
import { addSwitchbacks } from './switchbacks';
import { STREET } from './wayTypes';

const LAKE_COST = 1000;
const LAKE_MARGIN_M = 35;
const RIVER_COST = 14;
const STREAM_COST = 4;
/** Added near a finished way, so that later ways do not run along it. */
const OCCUPIED_COST = 4;
const OCCUPIED_RADIUS_M = 85;
const CORRIDOR_TOLERANCE_M = 14;
const PATH_MEANDER_M = 11;
const BEND_LENGTH_FRACTION = 0.2;
const MIN_BEND_LENGTH_M = 6;
const WAY_TOLERANCE_M = 0.8;

export interface NetworkWay extends SampleOsmWay {
  link: LinkDefinition;
}

const getGroundVariation = createFractalNoise(41, 260, 2);

function createCosts({ elevation, catchment }: SampleTerrain): SquareGrid {
  const waterCosts = createGrid(elevation.size, (_, cell) => {
    if (catchment.values[cell] > RIVER_CATCHMENT_M2) return RIVER_COST;
    return catchment.values[cell] > STREAM_CATCHMENT_M2 ? STREAM_COST : 0;
  });
  const bankCosts = blurGrid(waterCosts, 1).values;
  return createGrid(elevation.size, (point, cell) => {
    if (getShoreDistanceM(point) < LAKE_MARGIN_M) return LAKE_COST;
    return (
      1.3 +
      0.3 * getGroundVariation(point) +
      getGradient(elevation, point).slope ** 2 +
      bankCosts[cell]
    );
  });
}

function listSections(places: Places, elevation: SquareGrid) {
  const linkSections = LINKS.flatMap((link) =>
    link.via
      .slice(1)
      .map((id, index) => ({ link, from: places[link.via[index]].point, to: places[id].point })),
  );
  const streetLink: LinkDefinition = { type: STREET, via: [] };
  const streetSections = Object.values(places)
    .filter(({ kind }) => kind === 'village')
    .flatMap(({ point }) => listStreetEnds(point, elevation))
    .map(([from, to]) => ({ link: streetLink, from, to }));
  return [...linkSections, ...streetSections];
}

export function layOutWays(terrain: SampleTerrain, places: Places): NetworkWay[] {
  const elevation = blurGrid(terrain.elevation, 2);
  const costs = createCosts(terrain);
  const getRandom = createRandom(42);

  function layOutLine(from: PlanePoint, to: PlanePoint, { type }: LinkDefinition): PlanePoint[] {
    const cellPath = findCorridor(from, to, { elevation, costs, maxSlope: type.maxSlope });
    const corridor = addMeanders(
      smoothLine(simplify(cellPath, CORRIDOR_TOLERANCE_M, true), 3),
      type.tags.highway === 'path' ? PATH_MEANDER_M : 0,
    );
    const zigzag = addSwitchbacks(corridor, type, elevation, getRandom);
    const bendLengthM = Math.max(MIN_BEND_LENGTH_M, type.switchbackReachM * BEND_LENGTH_FRACTION);
    const line = removeLoops(
      simplify(smoothLine(resampleLine(zigzag, bendLengthM), 2), WAY_TOLERANCE_M, true),
    );
    const nearbyCells = resampleLine(line, costs.cellSizeM).flatMap((point) =>
      listCellsWithin(costs, point, OCCUPIED_RADIUS_M),
    );
    for (const cell of new Set(nearbyCells)) costs.values[cell] += OCCUPIED_COST;
    return line;
  }

  const sections = listSections(places, elevation);
  const lines = connectCrossings(sections.map(({ from, to, link }) => layOutLine(from, to, link)));
  return sections.map(({ link }, index) => ({
    link,
    points: lines[index],
    tags: link.name ? { ...link.type.tags, name: link.name } : link.type.tags,
  }));
}
