import {createRequire} from 'node:module';

const SCRIPTS = [
  'Devanagari',
  'Bengali',
  'Gujarati',
  'Gurmukhi',
  'Kannada',
  'Malayalam',
  'Oriya',
  'Tamil',
  'Telugu',
  'Arabic',
];
const TEXT_FAMILIES = ['Noto Sans', ...SCRIPTS.map(script => `Noto Sans ${script}`)];
// Holds the arrows and comparison signs that doctors type, in one weight.
const SIGNS_FAMILY = 'Noto Sans Math';

const {resolve} = createRequire(import.meta.url);

const fontFile = (family: string, weight: string) => {
  const fontPackage = `@expo-google-fonts/${family.toLowerCase().replaceAll(' ', '-')}`;
  return resolve(`${fontPackage}/${weight}/${family.replaceAll(' ', '')}_${weight}.ttf`);
};

export const FONT_FAMILIES = [...TEXT_FAMILIES, SIGNS_FAMILY];
export const REGULAR_FONTS = FONT_FAMILIES.map(family => fontFile(family, '400Regular'));
export const BOLD_FONTS = TEXT_FAMILIES.map(family => fontFile(family, '700Bold'));
