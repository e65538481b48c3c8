import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { expect, it, vi } from 'vitest';
import { computeFingerprint } from './inputFingerprint';

vi.mock('node:fs', { spy: true });

const INPUT = { osmPath: fileURLToPath(import.meta.url), demPaths: [] };

it.each(['server/src/ways/ways.lua', 'core/src/terrain/heightTile.ts', 'server/package.json'])(
  'changes with %s',
  async (changedPath) => {
    vi.mocked(readFileSync).mockReturnValue('');
    const fingerprint = await computeFingerprint(INPUT, []);
    vi.mocked(readFileSync).mockImplementation((path) => (path.endsWith(changedPath) ? 'new' : ''));
    expect(await computeFingerprint(INPUT, [])).not.toBe(fingerprint);
  },
);
