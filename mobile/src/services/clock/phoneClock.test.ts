import { flushPromises } from '@forcella/test/builders/stores';
import { phone, resetPhone } from '../../../jest/nativeModules';
import { phoneClock } from './phoneClock';

beforeEach(resetPhone);

async function advanceSeconds(secondCount) {
  for (let second = 0; second < secondCount; second++) {
    phone.advanceNativeTime(1000);
    await flushPromises();
  }
}

it('ticks on the native timer', async () => {
  const onTick = jest.fn();
  phoneClock.startTicker(2000, onTick);
  await advanceSeconds(7);
  expect(onTick).toHaveBeenCalledTimes(3);
});

it('does not tick after it is stopped', async () => {
  const onTick = jest.fn();
  const stopTicker = phoneClock.startTicker(2000, onTick);
  stopTicker();
  await advanceSeconds(7);
  expect(onTick).not.toHaveBeenCalled();
});
