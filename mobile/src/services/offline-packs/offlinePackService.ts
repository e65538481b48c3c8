import type { Bounds } from '@forcella/core/model/bounds';

export interface PackDefinition {
  id: string;
  /** The pack holds this style with its glyphs, its sprite and the tiles of its sources. */
  styleUrl: string;
  bounds: Bounds;
  minZoom: number;
  maxZoom: number;
}

export interface PackStatus {
  isComplete: boolean;
  /** Rises in steps of up to 64, and starts again at 0 when a download resumes. */
  completedResourceCount: number;
  /** Grows while the style is read. */
  requiredResourceCount: number;
  sizeBytes: number;
}

export interface PackListener {
  onStatus: (status: PackStatus) => void;
  /**
   * The download goes on. The failed request may be repeated forever, or never. Not called for
   * status 503, with which an overloaded server defers a request.
   */
  onRequestFailed: () => void;
}

/** The map's offline storage. A pack has no failed state, and is paused after a relaunch. */
export interface OfflinePackService {
  /** Never resolves to an incomplete list. On iOS it stays pending while the packs are unreadable. */
  listPackIds: () => Promise<string[]>;
  /** Creates the pack or resumes it. Resolves once the download has started. */
  startDownload: (definition: PackDefinition, listener: PackListener) => Promise<void>;
  /** Also removes the listener. A missing pack is not an error. */
  pauseDownload: (id: string) => Promise<void>;
  /** A missing pack is not an error. */
  deletePack: (id: string) => Promise<void>;
}
