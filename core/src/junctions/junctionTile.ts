/** From the most to the least prominent. A `service` way is a driveway or an access road. */
export const PATH_KINDS = ['road', 'street', 'service', 'track', 'path', 'steps'] as const;
export type PathKind = (typeof PATH_KINDS)[number];

/** The alpine grades of the SAC hiking scale, and via ferratas, by rising severity. */
export const HAZARDS = ['T4', 'T5', 'T6', 'viaFerrata'] as const;
export type Hazard = (typeof HAZARDS)[number];

export const LANDMARK_KINDS = ['hut', 'peak', 'saddle'] as const;
export type LandmarkKind = (typeof LANDMARK_KINDS)[number];
