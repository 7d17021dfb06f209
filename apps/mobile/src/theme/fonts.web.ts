import regular from '@fontsource/source-serif-4/files/source-serif-4-latin-400-normal.woff2';
import regularExtended from '@fontsource/source-serif-4/files/source-serif-4-latin-ext-400-normal.woff2';
import italic from '@fontsource/source-serif-4/files/source-serif-4-latin-400-italic.woff2';
import italicExtended from '@fontsource/source-serif-4/files/source-serif-4-latin-ext-400-italic.woff2';
import semibold from '@fontsource/source-serif-4/files/source-serif-4-latin-600-normal.woff2';
import semiboldExtended from '@fontsource/source-serif-4/files/source-serif-4-latin-ext-600-normal.woff2';
import bold from '@fontsource/source-serif-4/files/source-serif-4-latin-700-normal.woff2';
import boldExtended from '@fontsource/source-serif-4/files/source-serif-4-latin-ext-700-normal.woff2';
import ranges from '@fontsource/source-serif-4/unicode.json';
import { Asset } from 'expo-asset';
import { font } from './tokens';

/** The same faces as on the phone, cut by script: a first visit fetches 80 kB of them instead of 1.2 MB. */
const FILES = {
  [font.regular]: [regular, regularExtended],
  [font.italic]: [italic, italicExtended],
  [font.semibold]: [semibold, semiboldExtended],
  [font.bold]: [bold, boldExtended],
};

function addFace(family: string, file: string, unicodeRange: string): FontFace {
  const face = new FontFace(family, `url("${Asset.fromModule(file).uri}")`, { unicodeRange, display: 'swap' });
  document.fonts.add(face);
  return face;
}

export async function loadFonts(): Promise<void> {
  const basicFaces = Object.entries(FILES).map(([family, [basic, extended]]) => {
    // The browser fetches this one only when a name needs it.
    addFace(family, extended, ranges['latin-ext']);
    return addFace(family, basic, ranges.latin).load();
  });
  await Promise.all(basicFaces);
}
