import { describe, expect, it } from 'vitest';
import { findUnsupportedFeatures } from './findUnsupportedFeatures';

describe('findUnsupportedFeatures', () => {
  it.each([
    ['line-dasharray', { type: 'line', paint: { 'line-dasharray': ['get', 'dashes'] } }],
    ['icon-overlap', { type: 'symbol', layout: { 'icon-overlap': 'always' } }],
    ['global-state', { type: 'fill', filter: ['!', ['global-state', 'isHidden']] }],
  ])('reports the browser-only use of %s', (feature, layer) => {
    expect(findUnsupportedFeatures([{ id: 'layer', ...layer }])).toEqual([`layer: ${feature}`]);
  });
});
