import type {LabFlag} from '../../schemas/chartKnowledge';
import {COMPARATORS} from '../../schemas/comparators';
import {remember} from '../medicines/remember';
import {foldMedicineText} from '../medicines/spelling';

export type Bounds = {low?: number; high?: number};

const FIGURE = '(\\d*\\.\\d+|\\d+)';
const VALUE = new RegExp(`^([<>]=?)? ?${FIGURE}(?![\\d.,:]| ?[-+] ?\\d| ?\\+|/\\d) ?(.*)$`);
const BETWEEN = new RegExp(`^${FIGURE} ?(?:-|to) ?${FIGURE}(.*)$`);
const LAB_MARK = /(?:^| )[([]?(?:h|l|high|low|critical|normal)[)\]]?$|\*+$/;

const WORD_FLAGS: [RegExp, LabFlag][] = [
  [
    /^(neg(ative)?|-ve|nil|absent|non[ -]?reactive|not (detected|seen|deficient)|normal|नेगेटिव)$/,
    'normal',
  ],
  [/^(weakly )?(pos(itive)?\b|\+ ?ve|reactive|detected|present|\++$|[1-4] ?\+$|पॉजिटिव)/, 'high'],
  [/^deficien/, 'low'],
];

/** Commas group thousands or lakhs, as in 1,50,000. After a lone 0, or before one or two digits, it is a point. */
const foldFigures = (text: string) =>
  foldMedicineText(text)
    .replace(/\s+/g, ' ')
    .replace(/\b[1-9]\d{0,2}(?:,\d{2,3})*,\d{3}(?!\d)/g, digits => digits.replace(/,/g, ''))
    .replace(/(\d),(\d\d?)(?!\d)/g, '$1.$2')
    .replace(/\b0,(?=\d)/g, '0.')
    .replace(/≤|up ?to/g, '<=')
    .replace(/≥/g, '>=')
    .replace(/less than|below/g, '<')
    .replace(/(?:more|greater) than|above/g, '>')
    .trim();

/** One spelling for each unit: `gm%` and `g/dL`, or `×10³/µL`, `thou/cumm` and `10^9/L`. */
export const unitKey = remember(unit =>
  foldMedicineText(unit)
    .replace(/\bper\b/g, '/')
    .replace(/[\s.^*()]|cells?/g, '')
    .replace(/^x/, '')
    .replace(/micro|mc/g, 'u')
    .replace(/gms?|grams?/, 'g')
    .replace(/g%|g\/100ml/, 'g/dl')
    .replace(/cumm|cmm|mm3/, 'ul')
    .replace(/^ul$/, '/ul')
    .replace(/^(lakh|lac)s?(\/ul)?$/, '105/ul')
    .replace(/^(thousands?|thou|k|1000)(\/ul)?$|^109\/l$/, '103/ul')
    .replace(/^(millions?|mill?)(\/ul)?$|^1012\/l$/, '106/ul')
    .replace(/iu|units?/, 'u')
    .replace(/^uu\/ml$/, 'mu/l')
    .replace(/^sec(ond)?s?$/, 's')
    .replace(/^mm.*(hr|hour|h)$/, 'mm/h')
    .replace(/^ml\/min.*/, 'ml/min'),
);

/** A number with what stands before and after it. A titre, "2+" and "4-6" are not numbers. */
export const readFigure = remember(value => {
  const [, sign, figure, rest = ''] = VALUE.exec(foldFigures(value)) ?? [];
  return figure === undefined
    ? undefined
    : {
        number: Number(figure),
        comparator: COMPARATORS.find(each => each === sign) ?? null,
        unit: rest.replace(LAB_MARK, '').trim(),
      };
});

/** Nothing but digits, points and commas, and still no number: `6..2` or `1.2.3`. */
export const isMistypedFigure = (value: string) =>
  /^[<>= ]*[\d.,]+$/.test(foldFigures(value)) && !readFigure(value);

export const flagOfWord = (value: string) =>
  WORD_FLAGS.find(([pattern]) => pattern.test(foldFigures(value)))?.[1] ?? null;

/** Reads `3.5 - 5.1`, `<200`, `up to 40` or `>60`, with any unit after it. */
export const readRange = (text: string): (Bounds & {unit: string}) | undefined => {
  const inner = text.replace(/^\s*[([]|[)\]]\s*$/g, '');
  const [, low, high, unit = ''] = BETWEEN.exec(foldFigures(inner)) ?? [];
  if (low && high) {
    return Number(low) <= Number(high)
      ? {low: Number(low), high: Number(high), unit: unit.trim()}
      : undefined;
  }
  const edge = readFigure(inner);
  return edge?.comparator
    ? {[edge.comparator.startsWith('<') ? 'high' : 'low']: edge.number, unit: edge.unit}
    : undefined;
};
