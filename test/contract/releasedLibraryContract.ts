import type { Stores } from '@forcella/mobile/src/stores/createStores';

/** Tests the content that the fixtures of every release have in common. */
export function testReleasedLibrary(getStores: () => Stores): void {
  it('lists the four committed routes', () => {
    const types = getStores()
      .routes.getState()
      .summaries.map(({ type }) => type);
    expect(types.sort()).toEqual(['imported', 'planned', 'recorded', 'saved']);
  });

  it('opens a chunked track with its elevations, times and break', async () => {
    const { track } = (await getStores().routes.getRoute('recorded')).value;
    expect(track).toHaveLength(501);
    expect(track[100]).toEqual({
      lat: 46.5044966,
      lon: 11.5,
      ele: 1100,
      timestampMs: Date.UTC(2027, 5, 1, 0, 8, 20),
      isAfterBreak: true,
    });
  });

  it('restores the rating', () => {
    expect(getStores().tours.ratings.getState().get('t1')).toBe(4);
  });
}
