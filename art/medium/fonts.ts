import path from 'node:path';

/** Font files from packages, never the system's, so that every machine draws the same letters. */
const FONT_FILES = {
  hand: 'cedarville-cursive/400Regular/CedarvilleCursive_400Regular.ttf',
  copperplate: 'pinyon-script/400Regular/PinyonScript_400Regular.ttf',
  print: 'besley/500Medium/Besley_500Medium.ttf',
  italic: 'besley/500Medium_Italic/Besley_500Medium_Italic.ttf',
  sign: 'besley/800ExtraBold/Besley_800ExtraBold.ttf',
};

export type FontName = keyof typeof FONT_FILES;

export const fontFile = (name: FontName): string => path.resolve('node_modules/@expo-google-fonts', FONT_FILES[name]);
