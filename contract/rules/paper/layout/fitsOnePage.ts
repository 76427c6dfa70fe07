import type {FlowPiece, Layout, Piece, TextPiece} from './pieces';

const LINE_HEIGHT = 1.35;
/** In ems. It is more than the average, so that an estimate errs on the tall side. */
const LETTER_WIDTH = 0.6;
const HALF_WIDTH = /[\s\p{P}\p{Mc}il]/gu;
const NO_WIDTH = /\p{Mn}/gu;

const sum = (numbers: number[], gap = 0) =>
  numbers.reduce((total, each) => total + each, 0) + gap * Math.max(numbers.length - 1, 0);

const widthOf = (line: string, size: number) =>
  (line.replace(NO_WIDTH, '').length - (line.match(HALF_WIDTH)?.length ?? 0) / 2) *
  size *
  LETTER_WIDTH;

const textsOf = (piece: TextPiece | FlowPiece): TextPiece[] =>
  piece.type === 'text' ? [piece] : piece.pieces.flatMap(textsOf);

const heightOf = (piece: Piece, width: number): number => {
  switch (piece.type) {
    case 'text': {
      const lines = piece.text.split('\n').map(line => widthOf(line, piece.size) / width);
      return sum(lines.map(Math.ceil)) * piece.size * LINE_HEIGHT;
    }
    case 'flow': {
      const texts = textsOf(piece);
      const widths = texts.map(({text, size}) => widthOf(text, size));
      const size = Math.max(0, ...texts.map(each => each.size));
      return Math.ceil(sum(widths, piece.gap) / width) * size * LINE_HEIGHT;
    }
    case 'row': {
      const taken = piece.cells.map(cell => cell.width ?? 0);
      const shares = piece.cells.filter(cell => cell.width === null).length;
      const share = (width - sum(taken, piece.gap)) / shares;
      const shown = piece.cells.filter(cell => cell.width !== 0);
      return Math.max(...shown.map(cell => heightOf(cell.piece, cell.width ?? share)));
    }
    case 'stack': {
      const heights = piece.pieces.map(each => heightOf(each, width));
      return sum(heights, piece.gap);
    }
    case 'frame':
      return heightOf(piece.piece, width - 2 * piece.padding) + 2 * piece.padding;
    case 'picture':
      return piece.height;
    case 'icon':
      return piece.size;
    case 'rule':
      return 0;
  }
};

/** An estimate that needs no font, so that the server and the device reach the same one. */
export const fitsOnePage = ({width, height, margins, parts}: Layout) => {
  const inner = width - margins.left - margins.right;
  const used = sum(parts.map(({piece, gapAbove}) => gapAbove + heightOf(piece, inner)));
  return margins.top + used + margins.bottom <= (height ?? Infinity);
};
