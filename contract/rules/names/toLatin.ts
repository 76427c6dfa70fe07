import Sanscript from '@indic-transliteration/sanscript';

import {remember} from '../medicines/remember';

const INDIAN_LETTER = /[\u0900-\u0d7f]/;
const SOUTHERN_LETTER = /[\u0b80-\u0d7f]/;
const DEVANAGARI_START = 0x900;
const SCRIPT_SIZE = 0x80;

/** Letters with no Devanagari twin at their position in Unicode. */
const OWN_LETTERS: Record<string, string> = {
  ৎ: 'त्',
  ৰ: 'र',
  ৱ: 'व',
  '\u0a70': 'ं',
  '\u0a71': '',
  ୟ: 'य',
  ୱ: 'व',
  ஃ: '',
  '\u0d57': 'ौ',
  ൺ: 'ण्',
  ൻ: 'न्',
  ർ: 'र्',
  ൽ: 'ल्',
  ൾ: 'ल्',
  ൿ: 'क्',
};

/** From ISO 15919 to the way names are spelt. */
const USUAL_SPELLINGS: [RegExp, string][] = [
  [/r\u0325/g, 'ri'],
  [/ṁ$/, 'm'],
  [/ṁ|m\u0310/g, 'n'],
  [/c/g, 'ch'],
  [/[śṣ]/g, 'sh'],
];

// The north does not say a last "a", except after such pairs as in Mahendra and Aditya.
const SILENT_LAST_A = /([aāiīuūeēoōêô][ryvṇn]|[^ryvṇn])a$/;

/** Initials and abbreviations as they are spelt out: के. आर. is K. R. */
const SPELT_OUT = new Map(
  `e:a bi:b si:c di:d i:e eph:f ji:g ech:h ai:i je:j ke:k el:l em:m en:n pi:p ar:r es:s ti:t yu:u vi:v
  vhi:v vai:y jed:z do:dr da:dr mo:mohd`
    .split(/\s+/)
    .map(pair => pair.split(':') as [string, string]),
);

// The nine scripts share one layout, and the library is quick only while it reads a single one.
const toDevanagari = (letter: string) =>
  OWN_LETTERS[letter] ??
  String.fromCharCode(DEVANAGARI_START + (letter.charCodeAt(0) % SCRIPT_SIZE));

const transliterate = remember(word => {
  const devanagari = word
    .normalize('NFC')
    .replace(/[\u0980-\u0d7f]/g, toDevanagari)
    .normalize('NFD')
    .replace(/\u093c/g, '');
  const written = Sanscript.t(devanagari, 'devanagari', 'iso');
  const said = SOUTHERN_LETTER.test(word) ? written : written.replace(SILENT_LAST_A, '$1');
  const latin = USUAL_SPELLINGS.reduce((text, [from, to]) => text.replace(from, to), said)
    .normalize('NFD')
    .replace(/[^a-z]/g, '');
  return SPELT_OUT.get(latin) ?? (latin || word);
});

/** A word of an Indian script as it is usually spelt in English. Any other word is left alone. */
export const toLatin = (word: string) => (INDIAN_LETTER.test(word) ? transliterate(word) : word);
