import type {Block, Fact} from '../pageContent';
import {layOutMedicines} from './layOutMedicines';
import {
  cell,
  flow,
  isLong,
  type Part,
  part,
  type Piece,
  QUIET,
  row,
  rule,
  SIZES,
  stack,
  text,
} from './pieces';

const LABEL_WIDTH = 74;
const AMOUNT_WIDTH = 72;
const ALERT = {ink: 'danger', isBold: true} as const;

export const layOutFact = ({label, value, isAlert}: Fact) =>
  flow([text(label, QUIET), text(value, isAlert ? ALERT : {})], 3);

/** One part for each, so that the last can go to the next page with the signature. */
const toParagraphs = (
  texts: string[],
  gap: number,
  draw: (line: string, isFirst: boolean) => Piece,
) =>
  texts
    .join('\n')
    .trim()
    .split(/\r?\n/)
    .flatMap((line, index, lines) => {
      const gapAbove = index === 0 ? gap : lines[index - 1]?.trim() ? 0 : SIZES.large;
      return line.trim() ? part(draw(line, index === 0), gapAbove, {canSplit: isLong([line])}) : [];
    });

export const layOutBlock = (block: Block): Part[] => {
  switch (block.kind) {
    case 'title': {
      const title = text(block.text, {size: 11, isBold: true, align: 'center'});
      return [part(title, 8, {staysWithNext: true})];
    }
    case 'text': {
      const style = block.isQuiet ? QUIET : {size: SIZES.large};
      return toParagraphs([block.text], 6, line => text(line, style));
    }
    case 'facts': {
      const facts = block.facts.filter(({value}) => value);
      return facts.length > 0 ? [part(flow(facts.map(layOutFact), 10), 2)] : [];
    }
    case 'section':
      return toParagraphs(block.lines, 3, (line, isFirst) =>
        row([
          cell(text(isFirst ? block.label : '', {ink: 'secondary'}), LABEL_WIDTH),
          cell(text(line, {isBold: block.isBold ?? false})),
        ]),
      );
    case 'notice':
      return block.lines.length === 0
        ? []
        : [
            part(stack([rule('danger', 1), text(block.title, ALERT)], 2), 4, {staysWithNext: true}),
            part(stack(block.lines.map(line => text(line))), 0, {canSplit: true}),
            part(rule('danger', 1), 2),
          ];
    case 'amounts':
      return block.rows.map(({label, amount, isTotal: isBold = false}, index) => {
        const line = row([
          cell(text(label, {size: SIZES.large, isBold})),
          cell(text(amount, {size: SIZES.large, isBold, align: 'right'}), AMOUNT_WIDTH),
        ]);
        return part(isBold || index === 0 ? stack([rule(), line], 3) : line, index === 0 ? 6 : 3);
      });
    case 'stop': {
      const piece = text(block.label, {...ALERT, align: 'center'});
      const name = text(block.name, {...ALERT, size: SIZES.large});
      const cells = [
        cell({type: 'frame', ink: 'danger', weight: 1.2, padding: 1.5, piece}, LABEL_WIDTH),
        cell(flow([name, text(block.reason)])),
      ];
      return [part(row(cells, 6, 'middle'), 4)];
    }
    case 'medicines':
      return layOutMedicines(block.heading, block.medicines);
  }
};
