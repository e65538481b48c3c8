import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { findUnsupportedFeatures } from '@forcella/test/map-style/findUnsupportedFeatures';
import {
  createStyle,
  evaluateLayout,
  findLayers,
  listImageNames,
  SERVER_URL,
} from '@forcella/test/map-style/styleQueries';
import { describe, expect, it } from 'vitest';
import { POI_CATEGORIES } from '../model/poi';
import { addTerrain } from './addTerrain';
import { createLegend } from './legend';
import { FONT_STACKS, getPoiImageName, OVERLAY_IMAGES } from './mapAssets';
import { OVERLAY_SLOTS } from './overlaySlots';
import { COLOR_SCHEMES, FREE_MAP_IDS } from './styleVariants';
import { ICON_IDS } from './symbols/iconImages';
import { listSpriteImages } from './symbols/spriteImages';

const PREMIUM_MAP = { id: 'austria', bounds: [9, 46, 17, 49], minZoom: 8, maxZoom: 15 };
const VARIANTS = [...FREE_MAP_IDS, PREMIUM_MAP].flatMap((baseMap) =>
  COLOR_SCHEMES.map((colorScheme) => ({ name: baseMap.id ?? baseMap, baseMap, colorScheme })),
);
const SPRITE_IMAGE_NAMES = listSpriteImages().map(({ name }) => name);

function getStrokes(baseMap, properties, paintProperty) {
  const layers = findLayers(createStyle({ baseMap }), 'line', 'ways', {
    kind: 'path',
    ...properties,
  });
  return layers.map(({ paint }) => paint[paintProperty]);
}

describe.each(VARIANTS)('the $colorScheme $name style', (variant) => {
  const style = createStyle({ ...variant, units: 'imperial', isWinterShown: true });

  it('is valid', () => {
    expect(validateStyleMin(style)).toEqual([]);
  });

  it('is valid on terrain', () => {
    expect(validateStyleMin(addTerrain(style, variant.colorScheme))).toEqual([]);
  });

  it('uses only what MapLibre Native supports', () => {
    expect(findUnsupportedFeatures(style.layers)).toEqual([]);
  });

  it('loads everything from our server', () => {
    expect(new Set(JSON.stringify(style).match(/\w+:\/\/[^/]+/g))).toEqual(new Set([SERVER_URL]));
  });

  it('has the overlay slots in order', () => {
    const slotIds = style.layers.map(({ id }) => id).filter((id) => id.startsWith('slot-'));
    expect(slotIds).toEqual(Object.values(OVERLAY_SLOTS));
  });

  it('names only images that the sprite holds', () => {
    const closureIcons = ['walkingClosure', 'cyclingClosure'].flatMap((kind) =>
      evaluateLayout(style, 'icon-image', 'lines', { kind }),
    );
    const imageNames = [...listImageNames(style, ICON_IDS), ...closureIcons];
    expect(SPRITE_IMAGE_NAMES).toEqual(expect.arrayContaining(imageNames));
  });

  it('names only fonts that the server has', () => {
    const fontStacks = style.layers
      .filter(({ layout }) => layout?.['text-field'])
      .map(({ layout }) => layout['text-font']);
    expect(new Set(fontStacks)).toEqual(new Set(Object.values(FONT_STACKS)));
  });
});

describe.each([
  {
    baseMap: 'hiking',
    property: 'sac_grade',
    grades: [1, 2, 3, 4, 5, 6],
    ban: 'is_walking_banned',
  },
  {
    baseMap: 'mtb',
    property: 'mtb_grade',
    grades: [0, 1, 2, 3, 4, 5, 6],
    ban: 'is_cycling_banned',
  },
])('paths on the $baseMap map', ({ baseMap, property, grades, ban }) => {
  const gradedPaths = grades.map((grade) => ({ [property]: grade }));

  it('differ by their dashes alone', () => {
    const paths = [...gradedPaths, {}, { kind: 'viaFerrata' }];
    const dashes = paths.map((path) => String(getStrokes(baseMap, path, 'line-dasharray').at(-1)));
    expect(new Set(dashes).size).toBe(paths.length);
  });

  it('have the color of no grade when they are ungraded', () => {
    const ungradedColor = getStrokes(baseMap, {}, 'line-color').at(-1);
    expect(ungradedColor).toBeDefined();
    expect(gradedPaths.flatMap((path) => getStrokes(baseMap, path, 'line-color'))).not.toContain(
      ungradedColor,
    );
  });

  it('show a via ferrata even when it is tagged as easy', () => {
    expect(getStrokes(baseMap, { kind: 'viaFerrata', ...gradedPaths[0] }, 'line-color')).toEqual(
      getStrokes(baseMap, { kind: 'viaFerrata' }, 'line-color'),
    );
  });

  it.each(['track', 'cycleway', 'serviceRoad'])(
    'keep the look of a %s under their grade',
    (kind) => {
      expect(getStrokes(baseMap, { kind, ...gradedPaths[1] }, 'line-color')).toEqual([
        ...getStrokes(baseMap, { kind }, 'line-color'),
        getStrokes(baseMap, gradedPaths[1], 'line-color').at(-1),
      ]);
    },
  );

  it('lose their grade where they are banned', () => {
    expect(getStrokes(baseMap, { ...gradedPaths[0], [ban]: true }, 'line-color')).toEqual(
      getStrokes(baseMap, {}, 'line-color'),
    );
  });

  it('are crossed out where they are banned', () => {
    expect(
      evaluateLayout(createStyle({ baseMap }), 'icon-image', 'ways', { kind: 'path', [ban]: true }),
    ).toEqual(['ban-light']);
  });

  it('have the same colors in the legend', () => {
    const [{ entries }] = createLegend(baseMap, 'light');
    const legendColors = entries
      .slice(0, grades.length)
      .map(({ svg }) => svg.match(/(?<=stroke=")[^"]+/g));
    expect(legendColors).toEqual(
      gradedPaths.map((path) => getStrokes(baseMap, path, 'line-color')),
    );
  });
});

describe('createMapStyle', () => {
  it.each([
    ['it', { name: 'Ortler', name_it: 'Ortles', ele: 3905 }, 'Ortles\n3905'],
    ['en', { name: 'Ortler', name_it: 'Ortles' }, 'Ortler'],
    ['en', { ele: 3905 }, '3905'],
  ])('labels a peak in %s from %o', (language, peak, expected) => {
    const properties = { kind: 'peak', min_zoom: 0, ...peak };
    expect(evaluateLayout(createStyle({ language }), 'text-field', 'points', properties)).toEqual([
      expected,
    ]);
  });

  it.each([
    [{ name: 'Ortler', ele: 3905 }, 'Ortler\n12812\u00a0ft'],
    [{ name: 'Ortler' }, 'Ortler'],
  ])('labels the peak %o in imperial units', (peak, expected) => {
    const style = createStyle({ units: 'imperial' });
    const properties = { kind: 'peak', min_zoom: 0, ...peak };
    expect(evaluateLayout(style, 'text-field', 'points', properties)).toEqual([expected]);
  });

  it.each([
    ['metric', ['contours']],
    ['imperial', ['contours_ft']],
  ])('draws one set of contours in %s units', (units, expected) => {
    const style = createStyle({ units });
    const layers = [
      ...findLayers(style, 'line', 'contours', { ele: 1500, has_feet: true }),
      ...findLayers(style, 'line', 'contours_ft', { ele: 5000 }),
    ];
    expect(layers.map(({ id }) => id)).toEqual(expected);
  });

  it("gives a path's name priority over its number and grade", () => {
    const path = { kind: 'path', name: 'Felsensteig', hiking_ref: '144', sac_grade: 3 };
    expect(evaluateLayout(createStyle(), 'text-field', 'ways', path)).toEqual([
      'T3',
      '144',
      'Felsensteig',
    ]);
  });

  it('puts the lines of overlays directly under the labels', () => {
    const { layers } = createStyle({ isWinterShown: true });
    const firstLabelIndex = layers.findIndex(({ type }) => type === 'symbol');
    expect(layers[firstLabelIndex - 1].id).toBe(OVERLAY_SLOTS.lines);
  });

  it.each([false, true])('draws ski routes if isWinterShown is %s', (isWinterShown) => {
    const layers = findLayers(createStyle({ isWinterShown }), 'line', 'winter_lines', {
      kind: 'skiRoute',
    });
    expect(layers.length > 0).toBe(isWinterShown);
  });

  it('draws a premium map directly under the overlay slots', () => {
    const layerIds = createStyle({ baseMap: PREMIUM_MAP }).layers.map(({ id }) => id);
    expect(layerIds.slice(layerIds.indexOf('premium-map') + 1)).toEqual(
      Object.values(OVERLAY_SLOTS),
    );
  });
});

describe('addTerrain', () => {
  it('does not label a premium map a second time', () => {
    const { layers } = addTerrain(createStyle({ baseMap: PREMIUM_MAP }), 'light');
    expect(layers.map(({ type }) => type)).not.toContain('symbol');
  });
});

describe('the sprite', () => {
  it('holds the images of the overlays', () => {
    const imageNames = [...Object.values(OVERLAY_IMAGES), ...POI_CATEGORIES.map(getPoiImageName)];
    expect(SPRITE_IMAGE_NAMES).toEqual(expect.arrayContaining(imageNames));
  });
});
