import type { MapDescription, MapOverlay } from '../../views/mapDescription';

export interface PageState extends Pick<
  MapDescription,
  'mapStyle' | 'camera' | 'overlays' | 'pressableLayerIds'
> {
  accessibilityLabel: string;
  premiumToken: string | null;
}

/** `source` is absent while it is unchanged, so that a route crosses the bridge only once. */
type OverlayUpdate = Omit<MapOverlay, 'source'> & Partial<Pick<MapOverlay, 'source'>>;

/** A message from the app to the 3D page, with only the fields that changed. */
export interface PageUpdate extends Partial<Omit<PageState, 'overlays'>> {
  overlays?: OverlayUpdate[];
}

function diffOverlays(
  previousOverlays: MapOverlay[],
  overlays: MapOverlay[],
): OverlayUpdate[] | undefined {
  const isUnchanged =
    overlays.length === previousOverlays.length &&
    overlays.every((overlay, index) => overlay === previousOverlays[index]);
  if (isUnchanged) return undefined;
  return overlays.map((overlay) => {
    const isSourceKnown = previousOverlays.some(
      ({ id, source }) => id === overlay.id && source === overlay.source,
    );
    return isSourceKnown ? { ...overlay, source: undefined } : overlay;
  });
}

/** Compares by identity. Returns `null` when nothing changed. */
export function createPageUpdate(
  previousState: PageState | null,
  state: PageState,
): PageUpdate | null {
  const getChange = <Key extends keyof PageState>(key: Key) =>
    state[key] === previousState?.[key] ? undefined : state[key];
  const update: PageUpdate = {
    accessibilityLabel: getChange('accessibilityLabel'),
    premiumToken: getChange('premiumToken'),
    mapStyle: getChange('mapStyle'),
    camera: getChange('camera'),
    pressableLayerIds: getChange('pressableLayerIds'),
    overlays: diffOverlays(previousState?.overlays ?? [], state.overlays),
  };
  return Object.values(update).some((change) => change !== undefined) ? update : null;
}

export function applyOverlayUpdates(
  overlays: MapOverlay[],
  updates: OverlayUpdate[],
): MapOverlay[] {
  return updates.map((update) => {
    const source = update.source ?? overlays.find(({ id }) => id === update.id)?.source;
    if (!source) throw new Error(`The first update of overlay ${update.id} has no source`);
    return { ...update, source };
  });
}
