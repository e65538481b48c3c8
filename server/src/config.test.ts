import { describe, expect, it } from 'vitest';
import { readConfig } from './config';

const ENVIRONMENT = { DATABASE_URL: 'postgres://localhost/forcella', DATA_DIRECTORY: '/data' };

describe('readConfig', () => {
  it('treats an empty variable as unset', () => {
    expect(readConfig({ ...ENVIRONMENT, PORT: '' }).port).toBe(8080);
  });

  it.each([
    ['DATABASE_URL', undefined],
    ['DATABASE_URL', 'localhost'],
    ['DATA_DIRECTORY', ''],
    ['PORT', 'http'],
    ['PORT', '70000'],
    ['PLAY_LICENSE_KEY', 'MIIB'],
  ])('names %s when it is %j', (name, value) => {
    expect(() => readConfig({ ...ENVIRONMENT, [name]: value })).toThrow(
      `Environment variable ${name}`,
    );
  });
});
