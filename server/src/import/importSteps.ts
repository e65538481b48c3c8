import { elevationImportStep } from '../elevation/elevationImportStep';
import type { ImportStep } from './importStep';

/** The steps of a region import, in order. */
export const IMPORT_STEPS: readonly ImportStep[] = [elevationImportStep];
