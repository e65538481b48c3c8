/** A resampling filter. Distances are in source cells. */
export interface Kernel {
  radius: number;
  /** Returns the weight at a distance in [0, `radius`]. */
  getWeight: (distance: number) => number;
  /** If set, a result is unknown only when all its cells are. Otherwise one is enough. */
  skipsUnknown?: true;
}

export const LINEAR_KERNEL: Kernel = { radius: 1, getWeight: (distance) => 1 - distance };

/** Catmull-Rom. It passes through the source values, so ridges and steep faces are kept. */
export const CUBIC_KERNEL: Kernel = {
  radius: 2,
  getWeight: (distance) =>
    distance < 1
      ? 1.5 * distance ** 3 - 2.5 * distance ** 2 + 1
      : -0.5 * distance ** 3 + 2.5 * distance ** 2 - 4 * distance + 2,
};

/** Cubic B-spline. Its curvature is continuous, so the source cells leave no visible pattern. */
export const SPLINE_KERNEL: Kernel = {
  radius: 2,
  getWeight: (distance) =>
    distance < 1 ? 2 / 3 - distance ** 2 + distance ** 3 / 2 : (2 - distance) ** 3 / 6,
};
