import pack from '../../../test/fixtures/offline-pack-version-1.json';
import {
  createStyle,
  evaluateLayout,
  findLayers,
  listImageNames,
} from '@forcella/test/map-style/styleQueries';
import { describe, expect, it } from 'vitest';
import { createSpriteIndex } from './sprite';

const IMAGE_NAMES = Object.keys(pack.imageBoxes);
const INDEX_CONTOUR = { ele: 1500, level: 1 };

describe.each([
  { baseMap: 'hiking', units: 'metric', expectedLabel: '1500' },
  { baseMap: 'mtb', units: 'imperial', isWinterShown: true, expectedLabel: '4921\u00a0ft' },
])('a pack of format 1 under the $units $baseMap style', ({ expectedLabel, ...options }) => {
  const style = createStyle(options);

  it('holds every URL that the style requests', () => {
    expect([style.glyphs, style.sprite, style.sources]).toEqual([
      pack.glyphs,
      pack.sprite,
      pack.sources,
    ]);
  });

  it('holds every font', () => {
    const fonts = style.layers.flatMap(({ layout }) => layout?.['text-font'] ?? []);
    expect(pack.fonts).toEqual(expect.arrayContaining(fonts));
  });

  it('holds the image of every feature in its tiles', () => {
    const kinds = IMAGE_NAMES.map((name) => name.split('-')[0]);
    expect(IMAGE_NAMES).toEqual(expect.arrayContaining(listImageNames(style, kinds)));
  });

  it('has its contours drawn', () => {
    expect(findLayers(style, 'line', 'contours', INDEX_CONTOUR)).toHaveLength(1);
  });

  it('has its contours labelled', () => {
    expect(evaluateLayout(style, 'text-field', 'contours', INDEX_CONTOUR)).toEqual([expectedLabel]);
  });
});

it('keeps the images of format 1 at their positions in the sprite sheet', () => {
  const boxes = Object.entries(createSpriteIndex(1)).map(([name, { x, y, width, height }]) => [
    name,
    [x, y, width, height],
  ]);
  expect(Object.fromEntries(boxes)).toMatchObject(pack.imageBoxes);
});
