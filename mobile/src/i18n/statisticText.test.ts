import { formatClimb } from './statisticText';

const formatter = { formatElevation: (elevationM) => `${elevationM} m` };

it.each([
  [0, 'complete', '0 m'],
  [285, 'partial', '≥285 m'],
  [0, 'partial', '–'],
  [0, 'none', '–'],
])('shows a climb of %i m with coverage %s as %s', (climbM, coverage, expected) => {
  expect(formatClimb(formatter, climbM, coverage)).toBe(expected);
});
