import { baseMapImportStep } from '../base-map/baseMapImportStep';
import { elevationImportStep } from '../elevation/elevationImportStep';
import { junctionImportStep } from '../junctions/junctionImportStep';
import { placeImportStep } from '../places/placeImportStep';
import { routingImportStep } from '../routing/routingImportStep';
import { tourImportStep } from '../tours/osm/tourImportStep';
import { wayImportStep } from '../ways/wayImportStep';
import type { ImportStep } from './importStep';

/** The steps of a region import, in order. */
export const IMPORT_STEPS: readonly ImportStep[] = [
  elevationImportStep,
  wayImportStep,
  baseMapImportStep,
  junctionImportStep,
  placeImportStep,
  routingImportStep,
  tourImportStep,
];
