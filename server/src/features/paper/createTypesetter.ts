import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {dirname} from 'node:path';
import {NodeCompiler} from '@myriaddreamin/typst-ts-node-compiler';
import * as fontkit from 'fontkit';

import type {PageDrawing} from '../../../../contract/rules/paper/layout/pieces';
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
const RENDERS_KEPT_IN_CACHE = 1;

const {resolve} = createRequire(import.meta.url);

const fontFile = (family: string, weight: string) => {
  const fontPackage = `@expo-google-fonts/${family.toLowerCase().replaceAll(' ', '-')}`;
  return resolve(`${fontPackage}/${weight}/${family.replaceAll(' ', '')}_${weight}.ttf`);
};

const listCharacters = (file: string) => {
  const font = fontkit.create(readFileSync(file));
  return 'characterSet' in font ? font.characterSet : [];
};

export const createTypesetter = () => {
  const families = [...TEXT_FAMILIES, SIGNS_FAMILY];
  const regular = families.map(family => fontFile(family, '400Regular'));
  const bold = TEXT_FAMILIES.map(family => fontFile(family, '700Bold'));
  const drawable = new Set(regular.flatMap(listCharacters));
  const compiler = NodeCompiler.create({
    workspace: shippedFile('templates'),
    // Given folders, Typst holds a font in memory only once a page needs it.
    fontArgs: [{fontPaths: [...regular, ...bold].map(dirname)}],
  });

  // Typst would draw an empty box for a character that no font has, and say nothing.
  const nameIfUndrawable = (character: string) => {
    const code = character.codePointAt(0) ?? 0;
    return drawable.has(code)
      ? character
      : `[U+${code.toString(16).toUpperCase().padStart(4, '0')}]`;
  };

  return ({layout, pictures}: PageDrawing) => {
    const typed = JSON.stringify(layout);
    const drawn = typed.replace(/[^\p{ASCII}\p{Default_Ignorable_Code_Point}]/gu, nameIfUndrawable);
    compiler.resetShadow();
    for (const [id, jpeg] of Object.entries(pictures)) {
      compiler.mapShadow(shippedFile(`templates/${id}.jpg`), Buffer.from(jpeg, 'base64'));
    }
    const pdf = compiler.pdf({
      mainFilePath: shippedFile('templates/page.typ'),
      inputs: {
        content: JSON.stringify({...JSON.parse(drawn), fonts: families, hasCodes: drawn !== typed}),
      },
    });
    compiler.evictCache(RENDERS_KEPT_IN_CACHE);
    return pdf;
  };
};
