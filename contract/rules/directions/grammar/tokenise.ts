import {toAsciiDigits} from '../../toAsciiDigits';

const FRACTIONS: Record<string, string> = {'¼': ' 1/4', '½': ' 1/2', '¾': ' 3/4'};

// A number keeps all of its marks, so that "1,0,1" or "1..5" is refused whole, not read in part.
const TOKEN = /\.?\d(?:[\d.,]*\d)?|[a-z]+|[\u0900-\u0963]+|\S/g;

/** Lower-case words, numbers and single marks. Nothing is dropped but spaces and a word's dots. */
export const tokenise = (text: string): string[] =>
  toAsciiDigits(text.normalize('NFD').toLowerCase())
    .replace(/[\u093c\u200b-\u200d\ufeff]/g, '')
    .replace(/\u0901/g, '\u0902')
    .replace(/[¼½¾]/g, fraction => FRACTIONS[fraction] ?? fraction)
    .replace(/\u2044/g, '/')
    .replace(/[µμ]g/g, 'mcg')
    .replace(/[×*]/g, ' x ')
    .replace(/[‘’]/g, "'")
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[·∙⋅‧\u066b](?=\d)/g, '.')
    .replace(/\b([1-9]\d{0,2}) 000\b/g, '$1000')
    .replace(/\b([a-z])\.(?=[a-z]\b)/g, '$1')
    .replace(/([a-z\u0900-\u0963])\./g, '$1 ')
    .replace(/\n/g, ',')
    .match(TOKEN) ?? [];
