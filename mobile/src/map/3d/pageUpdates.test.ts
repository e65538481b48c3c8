import { createTrack, ORIGIN } from '@forcella/test/builders/track';
import { createLineOverlay } from '../overlays/lineOverlay';
import { createPositionOverlay } from '../overlays/positionOverlay';
import { applyOverlayUpdates, createPageUpdate } from './pageUpdates';

const ROUTE_OVERLAY = createLineOverlay(
  'route',
  createTrack(
    [
      [0, 0],
      [0, 1000],
    ],
    10,
  ),
);
const STATE = {
  accessibilityLabel: '3D map',
  mapStyle: { version: 8 },
  camera: { center: ORIGIN },
  overlays: [ROUTE_OVERLAY],
};
const STATE_WITH_POSITION = {
  ...STATE,
  overlays: [ROUTE_OVERLAY, createPositionOverlay({ ...ORIGIN, accuracyM: 5, headingDeg: 90 })],
};

describe('updates of the 3D page', () => {
  it('start with the whole state', () => {
    expect(createPageUpdate(null, STATE)).toEqual(STATE);
  });

  it('are skipped for a render that changes nothing', () => {
    expect(createPageUpdate(STATE, { ...STATE, overlays: [...STATE.overlays] })).toBeNull();
  });

  it('repeat an equal camera target, to return to it after a pan', () => {
    expect(createPageUpdate(STATE, { ...STATE, camera: { ...STATE.camera } })).toEqual({
      camera: STATE.camera,
    });
  });

  it('leave out the route when the position changes', () => {
    expect(JSON.stringify(createPageUpdate(STATE, STATE_WITH_POSITION))).not.toContain(
      'LineString',
    );
  });

  it('give the page the same overlays as the app', () => {
    const update = JSON.parse(JSON.stringify(createPageUpdate(STATE, STATE_WITH_POSITION)));
    expect(applyOverlayUpdates(STATE.overlays, update.overlays)).toEqual(
      STATE_WITH_POSITION.overlays,
    );
  });

  it('remove an overlay', () => {
    const update = createPageUpdate(STATE_WITH_POSITION, STATE);
    expect(applyOverlayUpdates(STATE_WITH_POSITION.overlays, update.overlays)).toEqual(
      STATE.overlays,
    );
  });
});
