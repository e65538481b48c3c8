import { getSelectionBounds, moveCorner } from './selection';

const MAP_SIZE = { width: 400, height: 600 };
const SELECTION = { top: 100, right: 100, bottom: 100, left: 100 };
const BOTTOM_RIGHT = { vertical: 'bottom', horizontal: 'right' };

it('keeps a dragged corner on the map', () => {
  expect(moveCorner(SELECTION, BOTTOM_RIGHT, { dx: 500, dy: 30 }, MAP_SIZE)).toEqual({
    ...SELECTION,
    right: 0,
    bottom: 70,
  });
});

it('stops a dragged corner short of the opposite one', () => {
  const { left, right } = moveCorner(SELECTION, BOTTOM_RIGHT, { dx: -500, dy: 0 }, MAP_SIZE);
  expect(MAP_SIZE.width - left - right).toBe(64);
});

it('converts the selection to bounds in the Mercator projection', () => {
  const bounds = getSelectionBounds(
    { top: 0, right: 100, bottom: 300, left: 0 },
    MAP_SIZE,
    [0, 0, 40, 60],
  );
  expect(bounds).toEqual([0, expect.closeTo(35.26), 30, expect.closeTo(60)]);
});
