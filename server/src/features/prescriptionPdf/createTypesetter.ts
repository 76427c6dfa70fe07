import {readFile} from 'node:fs/promises';
import {createRequire} from 'node:module';

import {shippedFile} from '../../shippedFile';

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
const RENDERS_KEPT_IN_CACHE = 5;

const {resolve} = createRequire(import.meta.url);

const readFont = (family: string, weight: string) => {
  const fontPackage = `@expo-google-fonts/${family.toLowerCase().replaceAll(' ', '-')}`;
  return readFile(resolve(`${fontPackage}/${weight}/${family.replaceAll(' ', '')}_${weight}.ttf`));
};

/** Loads Typst and the fonts, which cost memory that a server spends only once a PDF is asked for. */
export const createTypesetter = async () => {
  const families = [...TEXT_FAMILIES, SIGNS_FAMILY];
  const [{NodeCompiler}, fontkit, regular, bold] = await Promise.all([
    import('@myriaddreamin/typst-ts-node-compiler'),
    import('fontkit'),
    Promise.all(families.map(family => readFont(family, '400Regular'))),
    Promise.all(TEXT_FAMILIES.map(family => readFont(family, '700Bold'))),
  ]);
  const drawable = new Set(
    regular
      .map(bytes => fontkit.create(bytes))
      .flatMap(font => ('characterSet' in font ? font.characterSet : [])),
  );
  const compiler = NodeCompiler.create({
    workspace: shippedFile('templates'),
    fontArgs: [{fontBlobs: [...regular, ...bold]}],
  });

  // Typst would draw an empty box for a character that no font has, and say nothing.
  const nameIfUndrawable = (character: string) => {
    const code = character.codePointAt(0) ?? 0;
    return drawable.has(code)
      ? character
      : `[U+${code.toString(16).toUpperCase().padStart(4, '0')}]`;
  };

  return (sheet: object) => {
    const typed = JSON.stringify(sheet);
    const drawn = typed.replace(/[^\p{ASCII}\p{Default_Ignorable_Code_Point}]/gu, nameIfUndrawable);
    const pdf = compiler.pdf({
      mainFilePath: shippedFile('templates/prescription.typ'),
      inputs: {
        sheet: JSON.stringify({...JSON.parse(drawn), fonts: families, hasCodes: drawn !== typed}),
      },
    });
    compiler.evictCache(RENDERS_KEPT_IN_CACHE);
    return pdf;
  };
};
