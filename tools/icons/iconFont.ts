import { readFile, writeFile } from 'node:fs/promises';
import subsetFont from 'subset-font';
import { z } from 'zod';
import { ICON_NAMES } from './iconNames';

const SOURCE_DIRECTORY = new URL(
  'build/vendor/react-native-vector-icons/',
  import.meta.resolve('@expo/vector-icons/package.json'),
);
const OUTPUT_DIRECTORY = new URL('../../apps/mobile/assets/', import.meta.url);

/** Keeps the code points of `ICON_NAMES`, and fails for a name that the source font lacks. */
const glyphMapSchema = z.object(Object.fromEntries(ICON_NAMES.map((name) => [name, z.int()])));

/** Writes a font with only the icons in use, because the source font has over 7,000. */
export async function writeIconFont(): Promise<void> {
  const sourceFont = await readFile(new URL('Fonts/MaterialCommunityIcons.ttf', SOURCE_DIRECTORY));
  const sourceGlyphMap = await readFile(
    new URL('glyphmaps/MaterialCommunityIcons.json', SOURCE_DIRECTORY),
    'utf8',
  );
  const glyphMap = glyphMapSchema.parse(JSON.parse(sourceGlyphMap));
  const font = await subsetFont(sourceFont, String.fromCodePoint(...Object.values(glyphMap)));

  await writeFile(new URL('icon-font.ttf', OUTPUT_DIRECTORY), font);
  await writeFile(
    new URL('icon-font.json', OUTPUT_DIRECTORY),
    `${JSON.stringify(glyphMap, null, 2)}\n`,
  );
  console.log('Wrote icon-font.ttf and icon-font.json');
}
