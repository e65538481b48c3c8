/**
 * Ids of invisible layers in every style. An overlay is inserted under one of them, so its drawing
 * order does not depend on when it was added.
 */
export const OVERLAY_SLOTS = {
  /** Slope and shadow: above the ground, below paths and labels. */
  terrain: 'slot-terrain',
  /** Routes and tracks: above the map's ways, below its labels. */
  lines: 'slot-lines',
  /** The gray mask outside offline regions: above the whole base map. */
  mask: 'slot-mask',
  /** Takes the place of `lines` while the mask is in view. */
  linesOverMask: 'slot-lines-over-mask',
  points: 'slot-points',
  position: 'slot-position',
} as const;
