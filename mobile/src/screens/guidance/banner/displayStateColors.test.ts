import { getDisplayStateColors } from './displayStateColors';

it.each([
  ['restriction', 50, 'warningFill'],
  ['lastExit', 50, 'warningFill'],
  ['restriction', 3000, 'primary'],
  ['turn', 50, 'primary'],
])('shows a %s in %i m on %s', (type, distanceM, expected) => {
  const displayState = { kind: 'instruction', maneuver: { type }, distanceM };
  expect(getDisplayStateColors(displayState).background).toBe(expected);
});
