import type { Language } from '../model/language';
import type { UnitSystem } from '../model/units';

export const FREE_MAP_IDS = ['hiking', 'mtb'] as const;
export type FreeMapId = (typeof FREE_MAP_IDS)[number];

export const COLOR_SCHEMES = ['light', 'dark'] as const;
export type ColorScheme = (typeof COLOR_SCHEMES)[number];

export interface LabelOptions {
  colorScheme: ColorScheme;
  language: Language;
  units: UnitSystem;
}
