import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';
import type { FontName } from '@forcella/core/map-style/mapAssets';
import fontnik from 'fontnik';

export const GLYPHS_PER_RANGE = 256;

const FONT_FILES: Record<FontName, string> = {
  'NotoSans-Medium': '500Medium/NotoSans_500Medium.ttf',
  'NotoSans-Bold': '700Bold/NotoSans_700Bold.ttf',
  'NotoSans-MediumItalic': '500Medium_Italic/NotoSans_500Medium_Italic.ttf',
};

const require = createRequire(import.meta.url);
const renderRange = promisify(fontnik.range);

export async function renderGlyphs(fontName: FontName, start: number): Promise<Buffer> {
  const font = await readFile(
    require.resolve(`@expo-google-fonts/noto-sans/${FONT_FILES[fontName]}`),
  );
  return renderRange({ font, start, end: start + GLYPHS_PER_RANGE - 1 });
}
