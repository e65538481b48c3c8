import { createRouteWalker } from '../../browser/routeWalker';
import type { Scene } from '../scene';
import { openImperialRoute, track } from './imperial';

/** The widest arrival: on the next day with AM or PM, and off route also marked as a minimum. */
export const scene: Scene = {
  phoneOptions: {
    locale: 'en-US',
    position: track[0],
    timestampMs: Date.parse('2027-07-10T21:30+02:00'),
  },
  async runScene({ phone, t, captureScreenshot }) {
    await openImperialRoute(phone, t);
    await phone.tap(t('common.navigate'));
    await phone.getControl(t('guidance.stop.button')).waitFor();
    const walker = createRouteWalker(phone, track);
    await walker.walkTo(50);
    await captureScreenshot('twelve-hour-guidance');
    await phone.updateDevice({ isOnline: false });
    await walker.leaveRoute();
    await captureScreenshot('twelve-hour-off-route');
  },
};
