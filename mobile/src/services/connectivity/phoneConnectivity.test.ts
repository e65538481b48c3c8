import { flushPromises } from '@forcella/test/builders/stores';
import { phone, resetPhone } from '../../../jest/nativeModules';
import { createPhoneVisibility } from '../visibility/phoneVisibility';
import { createPhoneConnectivity } from './phoneConnectivity';

beforeEach(resetPhone);

async function launchConnectivity() {
  const services = createPhoneConnectivity(createPhoneVisibility());
  await flushPromises();
  return services;
}

it('reports a lost connection', async () => {
  const { connectivity } = await launchConnectivity();
  phone.setConnected(false);
  expect(connectivity.getState()).toBe(false);
});

it('reports a change that happened during a suspension', async () => {
  const { connectivity } = await launchConnectivity();
  phone.setAppState('background');
  phone.isConnected = false;
  phone.setAppState('active');
  await flushPromises();
  expect(connectivity.getState()).toBe(false);
});

it.each([true, false])(
  'reports a connection with isConnectionExpensive %s',
  async (isExpensive) => {
    const { meteredConnection } = await launchConnectivity();
    phone.isConnectionExpensive = isExpensive;
    phone.setConnected(true);
    expect(meteredConnection.getState()).toBe(isExpensive);
  },
);

it('sends no reachability request', async () => {
  const fetchSpy = jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new Error('Unexpected request'));
  await launchConnectivity();
  expect(fetchSpy).not.toHaveBeenCalled();
});
