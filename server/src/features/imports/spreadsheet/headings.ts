import type {ColumnField} from '../../../../../contract/schemas/imports';

/** A field and its usual headings. Where several columns hold a field, the earlier rule wins. */
export type HeadingRule = [ColumnField, RegExp];

export const headingRule = (field: ColumnField, pattern: string): HeadingRule => [
  field,
  new RegExp(`^(?:${pattern.normalize('NFKD')})$`, 'u'),
];

const fold = (heading: string) =>
  heading
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\(.*?\)|\[.*?\]|['’]s\b|[\u0300-\u036f]|[^\p{L}\p{M}\d]/gu, '');

const MAX_HEADING_LENGTH = 100;

/** The index of the first rule that matches this heading, or -1. */
export const rankHeading = (rules: HeadingRule[], heading: string) => {
  const folded = fold(heading.slice(0, MAX_HEADING_LENGTH));
  return rules.findIndex(([, pattern]) => pattern.test(folded));
};

export const recognise = (rules: HeadingRule[], headings: string[]) =>
  headings.map((heading): ColumnField => rules[rankHeading(rules, heading)]?.[0] ?? 'ignored');
