import {
  createExpression,
  featureFilter,
  validateStyleMin,
} from '@maplibre/maplibre-gl-style-spec';
import { findUnsupportedFeatures } from '@forcella/test/map-style/findUnsupportedFeatures';
import { describe, expect, it } from 'vitest';
import { POI_CATEGORIES } from '../model/poi';
import { addTerrain } from './addTerrain';
import { createMapStyle } from './createMapStyle';
import { createLegend } from './legend';
import { FONT_STACKS, getPoiImageName, OVERLAY_IMAGES } from './mapAssets';
import { OVERLAY_SLOTS } from './overlaySlots';
import { COLOR_SCHEMES, FREE_MAP_IDS } from './styleVariants';
import { ICON_IDS } from './symbols/iconImages';
import { listSpriteImages } from './symbols/spriteImages';

const SERVER_URL = 'https://maps.example';
const ZOOM = 16;
const PREMIUM_MAP = { id: 'austria', bounds: [9, 46, 17, 49], minZoom: 8, maxZoom: 15 };
const VARIANTS = [...FREE_MAP_IDS, PREMIUM_MAP].flatMap((baseMap) =>
  COLOR_SCHEMES.map((colorScheme) => ({ name: baseMap.id ?? baseMap, baseMap, colorScheme })),
);
const SPRITE_IMAGE_NAMES = listSpriteImages().map(({ name }) => name);

const FEATURES_WITH_IMAGES = [
  ...ICON_IDS.map((kind) => ({ kind, min_zoom: 0 })),
  ...['1', '123456'].map((ref) => ({ kind: 'path', hiking_ref: ref, cycling_ref: ref })),
  { kind: 'path', is_walking_banned: true, is_cycling_banned: true },
];

function createStyle(options = {}) {
  return createMapStyle({
    serverUrl: SERVER_URL,
    baseMap: 'hiking',
    colorScheme: 'light',
    language: 'en',
    ...options,
  });
}

function findLayers(style, type, properties) {
  return style.layers.filter(
    (layer) =>
      layer.type === type &&
      layer.source === 'base' &&
      featureFilter(layer.filter).filter({ zoom: ZOOM }, { properties }),
  );
}

function evaluateLayout(style, propertyName, properties) {
  return findLayers(style, 'symbol', properties)
    .filter(({ layout }) => layout[propertyName])
    .map(({ layout }) =>
      String(createExpression(layout[propertyName]).value.evaluate({ zoom: ZOOM }, { properties })),
    );
}

function getStrokes(baseMap, properties, paintProperty) {
  const layers = findLayers(createStyle({ baseMap }), 'line', { kind: 'path', ...properties });
  return layers.map(({ paint }) => paint[paintProperty]);
}

describe.each(VARIANTS)('the $colorScheme $name style', (variant) => {
  const style = createStyle(variant);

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
    const icons = FEATURES_WITH_IMAGES.flatMap((properties) =>
      evaluateLayout(style, 'icon-image', properties),
    );
    const patterns = style.layers.flatMap(({ paint }) => paint?.['fill-pattern'] ?? []);
    expect(SPRITE_IMAGE_NAMES).toEqual(expect.arrayContaining([...icons, ...patterns]));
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
    const [ungradedColor] = getStrokes(baseMap, {}, 'line-color');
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

  it('lose their grade where they are banned', () => {
    expect(getStrokes(baseMap, { ...gradedPaths[0], [ban]: true }, 'line-color')).toEqual(
      getStrokes(baseMap, {}, 'line-color'),
    );
  });

  it('are crossed out where they are banned', () => {
    expect(
      evaluateLayout(createStyle({ baseMap }), 'icon-image', { kind: 'path', [ban]: true }),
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
    expect(evaluateLayout(createStyle({ language }), 'text-field', properties)).toEqual([expected]);
  });

  it('draws a premium map directly under the overlay slots', () => {
    const layerIds = createStyle({ baseMap: PREMIUM_MAP }).layers.map(({ id }) => id);
    expect(layerIds.slice(layerIds.indexOf('premium-map') + 1)).toEqual(
      Object.values(OVERLAY_SLOTS),
    );
  });
});

describe('addTerrain', () => {
  it('puts the lines of overlays directly under the labels', () => {
    const { layers } = addTerrain(createStyle(), 'light');
    const firstLabelIndex = layers.findIndex(({ type }) => type === 'symbol');
    expect(layers[firstLabelIndex - 1].id).toBe(OVERLAY_SLOTS.lines);
  });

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
