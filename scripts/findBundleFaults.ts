import {SourceMap} from 'node:module';
import type {SourceMapPayload} from 'node:module';
import {relative} from 'node:path';

type MissingFeature = {
  pattern: RegExp;
  /** The package that supplies it. */
  polyfill?: string;
  /** Packages that look before they use it, or that never reach it on a phone. */
  guardedIn?: string[];
};

/** What Node and browsers have but Hermes lacks. `hermesc` catches syntax; these fail only when run. */
const MISSING_FEATURES: MissingFeature[] = [
  {pattern: /\bnew TextDecoder\b|\bbytesToUtf8\)?\(/, guardedIn: ['@noble/ciphers']},
  {pattern: /\bcrypto\.getRandomValues\b/, polyfill: 'react-native-get-random-values'},
  {pattern: /\bIntl\.PluralRules\b/, polyfill: 'intl-pluralrules'},
  {
    pattern:
      /\bIntl\.(DisplayNames|DurationFormat|ListFormat|Locale|RelativeTimeFormat|Segmenter|supportedValuesOf)\b/,
    guardedIn: ['i18next'],
  },
  {pattern: /\bcrypto\.(randomUUID|subtle)\b/, guardedIn: ['uuid', 'react-hook-form']},
  {pattern: /\bstructuredClone\(/, guardedIn: ['react-native']},
  {
    pattern:
      /\.(toSorted|isWellFormed|toWellFormed|isSubsetOf|isSupersetOf|isDisjointFrom|symmetricDifference)\(/,
  },
  {
    pattern:
      /\b((Object|Map)\.groupBy|Array\.fromAsync|Promise\.try|RegExp\.escape|Iterator\.from|Uint8Array\.from(Base64|Hex))\(/,
    guardedIn: ['@noble/ciphers'],
  },
  {
    pattern:
      /\.(keys|values|entries)\(\)\.(map|filter|find|some|every|flatMap|reduce|forEach|take|drop|toArray)\(/,
  },
  {pattern: /\b(AbortSignal\.(any|timeout)|URL\.(canParse|parse))\(/, guardedIn: ['zod']},
  {
    pattern:
      /\bnew (FinalizationRegistry|ReadableStream|TransformStream|CompressionStream|BroadcastChannel)\b/,
    guardedIn: ['axios'],
  },
];

const ANY_MISSING_FEATURE = new RegExp(
  MISSING_FEATURES.map(({pattern}) => pattern.source).join('|'),
);
const NOT_FOR_PHONES = /^(dev|test|bench|scripts|web|server|src\/shared\/canvas)\//;
const COMMENT = /^\s*(\/\/|\/?\*)/;

const toProjectPath = (path: string) => relative('.', path).replaceAll('\\', '/');

const isIn = (file: string, packageName: string) => file.includes(`node_modules/${packageName}/`);

/** Takes an unminified bundle and its source map. */
export const findBundleFaults = (script: string, payload: SourceMapPayload) => {
  const files = payload.sources.map(toProjectPath);
  const faults = new Set(
    files.filter(file => NOT_FOR_PHONES.test(file)).map(file => `${file} is not phone code`),
  );
  const missing = MISSING_FEATURES.filter(
    ({polyfill}) => !polyfill || !files.some(file => isIn(file, polyfill)),
  );
  const sourceMap = new SourceMap(payload);

  script.split('\n').forEach((line, index) => {
    if (!ANY_MISSING_FEATURE.test(line) || COMMENT.test(line)) {
      return;
    }
    const entry = sourceMap.findEntry(index, line.length);
    const file = 'originalSource' in entry ? toProjectPath(entry.originalSource ?? '') : '';
    // A page's script runs in the WebView.
    if (file.endsWith('.html')) {
      return;
    }
    for (const {pattern, guardedIn = []} of missing) {
      const use = pattern.exec(line);
      if (use && !guardedIn.some(packageName => isIn(file, packageName))) {
        faults.add(`${file} uses "${use[0]}", which Hermes lacks`);
      }
    }
  });
  return [...faults];
};
