export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const METERS_PER_FOOT = 0.3048;
export const METERS_PER_MILE = 1609.344;
