import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';
import subsetFont from 'subset-font';

const GLYPHS = createRequire(import.meta.url)(
  '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json',
);

const between = (first, last) =>
  String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, index) => first + index));
/** All of Poppins but its Devanagari, which a browser then draws in a font of its own. */
const LATIN_AND_SYMBOLS = between(0x20, 0x3ff) + between(0x1e00, 0x25ff);

export const filesIn = (folder) =>
  readdirSync(folder, { recursive: true })
    .map((name) => join(folder, name))
    .filter((path) => statSync(path).isFile());

/** Every icon whose name is a string in the sources, both filled and outlined. */
function iconsNamedIn(folders) {
  const sources = folders.flatMap(filesIn).filter((path) => /\.tsx?$/.test(path));
  const words = sources.flatMap(
    (path) => readFileSync(path, 'utf8').match(/(?<=['"])[a-z\d-]+(?=['"])/g) ?? [],
  );
  const names = new Set(words.map((word) => word.replace(/-outline$/, '')));
  const named = Object.keys(GLYPHS).filter((name) => names.has(name.replace(/-outline$/, '')));
  return String.fromCodePoint(...named.map((name) => GLYPHS[name]));
}

/** Cuts exported fonts down to what the app can draw with them. */
export async function trimFonts(fonts, sourceFolders) {
  for (const path of fonts) {
    const icons = basename(path).startsWith('Ionicons');
    const kept = icons ? iconsNamedIn(sourceFolders) : LATIN_AND_SYMBOLS;
    writeFileSync(path, await subsetFont(readFileSync(path), kept));
  }
}
