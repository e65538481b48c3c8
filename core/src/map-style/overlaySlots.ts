/**
 * Ids of invisible layers in every style. An overlay is inserted under one of them, so its drawing
 * order does not depend on when it was added.
 */
export const OVERLAY_SLOTS = {
  /** Slope and shadow: above the ground, below paths and labels. */
  terrain: 'slot-terrain',
  /** The gray mask outside offline regions: above the whole base map. */
  mask: 'slot-mask',
  lines: 'slot-lines',
  points: 'slot-points',
  position: 'slot-position',
} as const;
