import { describe, expect, it } from 'vitest';
import { formatTourQuery, tourQuerySchema } from './tourQuery';

const parseQuery = (text) => tourQuerySchema.parse(Object.fromEntries(new URLSearchParams(text)));

describe('formatTourQuery', () => {
  it('writes every filter so that the server reads it back', () => {
    const query = {
      filters: {
        text: 'a&b=c + 100% Hütte',
        activities: ['hiking', 'climbing'],
        difficulties: ['hard'],
        minDistanceM: 0,
        maxDistanceM: 16093.44,
        minAscentM: 100,
        maxAscentM: 900,
        maxDurationMin: 240,
        minRating: 4.5,
        near: { lat: 51.5, lon: -1e-7 },
      },
      language: 'it',
      cursor: '1234.5~t1',
    };
    expect(parseQuery(formatTourQuery(query))).toEqual(query);
  });

  it('leaves out unset filters', () => {
    expect(formatTourQuery({ filters: { text: ' ', activities: [] }, language: 'de' })).toBe(
      'lang=de',
    );
  });

  it('accepts text that was cut inside an emoji', () => {
    expect(formatTourQuery({ filters: { text: 'see\ud83d' }, language: 'en' })).toBe(
      'q=see&lang=en',
    );
  });
});
