import { baseMapImportStep } from '../base-map/baseMapImportStep';
import { coverageImportStep } from '../elevation/coverageImportStep';
import { elevationImportStep } from '../elevation/elevationImportStep';
import type { ImportStep } from '../import/importStep';
import { junctionImportStep } from '../junctions/junctionImportStep';
import { placeImportStep } from '../places/placeImportStep';
import { routingImportStep } from '../routing/routingImportStep';
import { tourImportStep } from '../tours/osm/tourImportStep';
import { wayImportStep } from '../ways/wayImportStep';

function addDependencies(step: ImportStep, dependencies: readonly ImportStep[]): ImportStep {
  return { ...step, dependencyTitles: dependencies.map(({ title }) => title) };
}

/** The steps of a region import. Each starts once its dependencies, which precede it, have finished. */
export const IMPORT_STEPS: readonly ImportStep[] = [
  addDependencies(elevationImportStep, []),
  addDependencies(wayImportStep, []),
  addDependencies(junctionImportStep, []),
  addDependencies(placeImportStep, [elevationImportStep]),
  addDependencies(coverageImportStep, [elevationImportStep, wayImportStep]),
  addDependencies(baseMapImportStep, [elevationImportStep, wayImportStep]),
  addDependencies(routingImportStep, [elevationImportStep, wayImportStep]),
  addDependencies(tourImportStep, [
    elevationImportStep,
    wayImportStep,
    junctionImportStep,
    placeImportStep,
  ]),
];
