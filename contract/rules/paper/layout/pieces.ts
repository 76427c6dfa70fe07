export type Ink = 'ink' | 'secondary' | 'accent' | 'danger' | 'pale';

type TextStyle = {size: number; ink: Ink; isBold: boolean; align: 'left' | 'center' | 'right'};

export type TextPiece = TextStyle & {type: 'text'; text: string};

/** Side by side, wrapping. Each keeps its own direction, so Arabic never reorders its neighbours. */
export type FlowPiece = {type: 'flow'; gap: number; pieces: (TextPiece | FlowPiece)[]};

/** Cells with no width share what the others leave. */
export type Cell = {width: number | null; piece: Piece};

export type RowPiece = {
  type: 'row';
  gap: number;
  align: 'top' | 'middle' | 'bottom';
  cells: Cell[];
};

export type Piece =
  | TextPiece
  | FlowPiece
  | RowPiece
  | {type: 'stack'; gap: number; pieces: Piece[]}
  | {type: 'frame'; ink: Ink; weight: number; padding: number; piece: Piece}
  | {type: 'rule'; ink: Ink; weight: number}
  /** Fitted into the middle of its height. With no ID, that is left blank. */
  | {type: 'picture'; id: string | null; height: number}
  /** An outline on a square of 24, as SVG path data. It is centred. */
  | {type: 'icon'; path: string; size: number};

export type Part = {piece: Piece; gapAbove: number; canSplit: boolean; staysWithNext: boolean};

/** Lengths are in units of `scale` points. A page with no height is as long as its content. */
export type Layout = {
  title: string;
  scale: number;
  width: number;
  height: number | null;
  margins: {top: number; right: number; bottom: number; left: number};
  parts: Part[];
  /** Under the parts on every page, with the page's number to its right. */
  footer: Piece | null;
  watermark: string | null;
};

/** A layout with the JPEGs that it names, in base64 by their IDs. */
export type PageDrawing = {layout: Layout; pictures: Record<string, string>};

export const SIZES = {tiny: 5.5, small: 7, body: 8, large: 9, title: 13};

export const QUIET = {size: SIZES.small, ink: 'secondary'} as const;

const isPresent = (piece: Piece) => piece.type !== 'text' || piece.text !== '';

export const text = (value: string, style: Partial<TextStyle> = {}): TextPiece => ({
  type: 'text',
  text: value.replace(/\r\n?/g, '\n').replace(/\t/g, ' '),
  size: SIZES.body,
  ink: 'ink',
  isBold: false,
  align: 'left',
  ...style,
});

export const flow = (pieces: FlowPiece['pieces'], gap = 8): FlowPiece => ({
  type: 'flow',
  gap,
  pieces: pieces.filter(isPresent),
});

export const stack = (pieces: Piece[], gap = 0): Piece => ({
  type: 'stack',
  gap,
  pieces: pieces.filter(isPresent),
});

export const cell = (piece: Piece, width: Cell['width'] = null): Cell => ({piece, width});

export const row = (cells: Cell[], gap = 6, align: RowPiece['align'] = 'top'): Piece => ({
  type: 'row',
  gap,
  align,
  cells,
});

export const rule = (ink: Ink = 'pale', weight = 0.4): Piece => ({type: 'rule', ink, weight});

const CHARACTERS_IN_A_LINE = 60;
const MAX_UNSPLIT_LINES = 12;

/** Whether these texts may be too tall to keep on one page. */
export const isLong = (texts: string[]) =>
  texts
    .flatMap(each => each.split('\n'))
    .reduce((count, line) => count + 1 + Math.floor(line.length / CHARACTERS_IN_A_LINE), 0) >
  MAX_UNSPLIT_LINES;

export const part = (piece: Piece, gapAbove: number, options: Partial<Part> = {}): Part => ({
  piece,
  gapAbove,
  canSplit: false,
  staysWithNext: false,
  ...options,
});
