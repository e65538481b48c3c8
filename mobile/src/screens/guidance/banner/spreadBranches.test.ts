import { spreadBranches } from './spreadBranches';

function spreadAngles(anglesDeg, takenIndex, direction) {
  const branches = anglesDeg.map((angleDeg, index) => ({
    angleDeg,
    isTaken: index === takenIndex,
  }));
  return spreadBranches(branches, direction).map(({ angleDeg }) => angleDeg);
}

describe('spreadBranches', () => {
  it('keeps the real angles of a clear junction', () => {
    expect(spreadAngles([-80, 5, 100], 0, 'left')).toEqual([-80, 5, 100]);
  });

  it('widens a narrow fork and rotates the arrow to its side', () => {
    expect(spreadAngles([2, 12], 0, 'left')).toEqual([-25, 23]);
  });

  it('keeps a hairpin clear of the way in, and its neighbours in order', () => {
    expect(spreadAngles([70, 150, 175], 2, 'right')).toEqual([54, 82, 130]);
  });
});
