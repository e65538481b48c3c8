import { createFix } from '@forcella/test/builders/track';
import { act, renderHook } from '@testing-library/react-native';
import { MAP_COLORS } from '../styles/theme';
import { usePositionOverlay } from './usePositionOverlay';

jest.mock('../hooks/usePosition', () => ({ useCompassHeadingDeg: () => null }));
jest.mock('../hooks/useIsScreenActive', () => ({ useIsScreenActive: () => true }));
jest.useFakeTimers();

function renderWithExpiredFix() {
  const { result, rerender } = renderHook(usePositionOverlay, { initialProps: createFix() });
  act(() => jest.advanceTimersByTime(30_000));
  return { rerender, getColor: () => result.current.source.data.features[0].properties.color };
}

it('turns the dot gray after 30 s with no fix', () => {
  expect(renderWithExpiredFix().getColor()).toBe(MAP_COLORS.walked);
});

it('turns the dot blue again with the next fix', () => {
  const { rerender, getColor } = renderWithExpiredFix();
  rerender(createFix({ timestampMs: 31_000 }));
  expect(getColor()).toBe(MAP_COLORS.position);
});
