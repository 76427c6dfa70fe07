import {readFileSync} from 'node:fs';
import {dirname} from 'node:path';
import {NodeCompiler} from '@myriaddreamin/typst-ts-node-compiler';

import type {PageDrawing} from '../../../../contract/rules/paper/layout/pieces';
import {shippedFile} from '../../shippedFile';
import {BOLD_FONTS, FONT_FAMILIES, REGULAR_FONTS} from './fonts';

/** With one, two clinics that take turns would each lose what the last page had worked out. */
const RENDERS_KEPT_IN_CACHE = 2;

/** Finds what the fonts lack. A test writes their ranges, since reading them here takes 6 MiB. */
const readUndrawablePattern = () => {
  const ranges = readFileSync(shippedFile('templates/drawable.txt'), 'utf8').replace(/\s/g, '');
  return new RegExp(`[^\\p{ASCII}\\p{Default_Ignorable_Code_Point}${ranges}]`, 'gu');
};

const toCode = (character: string) =>
  `[U+${(character.codePointAt(0) ?? 0).toString(16).toUpperCase().padStart(4, '0')}]`;

export const createTypesetter = () => {
  const undrawable = readUndrawablePattern();
  const compiler = NodeCompiler.create({
    workspace: shippedFile('templates'),
    // Given folders, Typst holds a font in memory only once a page needs it.
    fontArgs: [{fontPaths: [...REGULAR_FONTS, ...BOLD_FONTS].map(dirname)}],
  });

  return ({layout, pictures}: PageDrawing) => {
    const typed = JSON.stringify(layout);
    // Typst would draw an empty box for a character that no font has, and say nothing.
    const drawn = typed.replace(undrawable, toCode);
    compiler.resetShadow();
    for (const [id, jpeg] of Object.entries(pictures)) {
      compiler.mapShadow(shippedFile(`templates/${id}.jpg`), Buffer.from(jpeg, 'base64'));
    }
    // As a file in memory, since a change of `inputs` makes Typst forget all that it has worked out.
    const content = {...JSON.parse(drawn), fonts: FONT_FAMILIES, hasCodes: drawn !== typed};
    compiler.mapShadow(shippedFile('templates/layout.json'), Buffer.from(JSON.stringify(content)));
    const pdf = compiler.pdf({mainFilePath: shippedFile('templates/page.typ')});
    compiler.evictCache(RENDERS_KEPT_IN_CACHE);
    return pdf;
  };
};
