import { launchStores } from '@forcella/test/builders/stores';
import { createFix } from '@forcella/test/builders/track';
import { act, renderHook } from '@testing-library/react-native';
import { AppContext } from '../context/AppContext';
import { useCurrentFix } from './usePosition';

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));

/** Renders the hook, which receives one fix before the screen is switched off. */
async function renderWithScreenOff() {
  const app = await launchStores();
  const { result } = renderHook(useCurrentFix, {
    wrapper: ({ children }) => <AppContext value={app}>{children}</AppContext>,
  });
  const setScreenOn = (isOn) => act(async () => app.services.visibility.setState(isOn));
  act(() => app.services.location.emitFix(createFix()));
  await setScreenOn(false);
  return { ...app, result, setScreenOn };
}

it('returns the fix that another listener received with the screen off', async () => {
  const { services, stores, result, setScreenOn } = await renderWithScreenOff();
  const laterFix = { ...createFix(), lat: 47 };
  stores.location.watchFixes(jest.fn());
  services.location.emitFix(laterFix);

  await setScreenOn(true);

  expect(result.current).toEqual(laterFix);
});

it('drops an expired fix when the screen is switched on with no signal', async () => {
  const { services, result, setScreenOn } = await renderWithScreenOff();
  services.location.emitFix(null);
  services.clock.advanceTime(31_000);

  await setScreenOn(true);

  expect(result.current).toBeNull();
});
