import type {
  FlowPiece,
  Piece,
  RowPiece,
  TextPiece,
} from '../../../../contract/rules/paper/layout/pieces';
import {colors} from '../../theme/colors';
import {type Measured, oneMark, shift, strokePath} from './marks';
import {wrapText} from './wrapText';

const LINE_HEIGHT = 1.35;
const ICON_SQUARE = 24;
/** Small type is measured in whole pixels, so text is set this much larger and scaled down. */
const TYPE_ZOOM = 10;
const SHARE_BEFORE = {left: 0, top: 0, center: 0.5, middle: 0.5, right: 1, bottom: 1};

const stackUp = (items: Measured[], gap: number): Measured => {
  let top = 0;
  const marks = items.flatMap(item => {
    const placed = shift(item.marks, 0, top);
    top += item.height + gap;
    return placed;
  });
  return {
    width: Math.max(0, ...items.map(({width}) => width)),
    height: Math.max(0, top - gap),
    marks,
  };
};

const lineUp = (items: Measured[], gap: number, align: RowPiece['align']): Measured => {
  const height = Math.max(0, ...items.map(item => item.height));
  let left = 0;
  const marks = items.flatMap(item => {
    const placed = shift(item.marks, left, (height - item.height) * SHARE_BEFORE[align]);
    left += item.width + gap;
    return placed;
  });
  return {width: left - gap, height, marks};
};

/** Returns a function that sets a piece in a width. */
export const createMeasure = (
  ruler: CanvasRenderingContext2D,
  pictures: Map<string, ImageBitmap>,
) => {
  const measureText = ({text, size, ink, isBold, align}: TextPiece, width: number) => {
    const font = `${isBold ? 700 : 400} ${size * TYPE_ZOOM}px "Noto Sans", system-ui, sans-serif`;
    ruler.font = font;
    const widthOf = (line: string) => ruler.measureText(line).width / TYPE_ZOOM;
    const lines = wrapText(text, line => widthOf(line) <= width).map(line => {
      const used = widthOf(line);
      return oneMark(
        used,
        size * LINE_HEIGHT,
        context => {
          Object.assign(context, {font, fillStyle: colors[ink]});
          context.translate((width - used) * SHARE_BEFORE[align], size);
          context.scale(1 / TYPE_ZOOM, 1 / TYPE_ZOOM);
          context.fillText(line, 0, 0);
        },
        line,
      );
    });
    return stackUp(lines, 0);
  };

  const measureFlow = ({pieces, gap}: FlowPiece, width: number) => {
    const lines: Measured[] = [];
    for (const item of pieces.map(piece => measure(piece, width))) {
      const last = lines.at(-1);
      if (last && last.width + gap + item.width <= width) {
        lines.splice(-1, 1, lineUp([last, item], gap, 'bottom'));
      } else {
        lines.push(item);
      }
    }
    return stackUp(lines, 0);
  };

  const measureRow = ({cells, gap, align}: RowPiece, width: number) => {
    const taken = cells.reduce((total, cell) => total + (cell.width ?? 0) + gap, -gap);
    const share = (width - taken) / cells.filter(cell => cell.width === null).length;
    const items = cells.map(cell => {
      const own = cell.width ?? share;
      return {...measure(cell.piece, own), width: own};
    });
    return lineUp(items, gap, align);
  };

  const measure = (piece: Piece, width: number): Measured => {
    switch (piece.type) {
      case 'text':
        return measureText(piece, width);
      case 'flow':
        return measureFlow(piece, width);
      case 'row':
        return measureRow(piece, width);
      case 'stack':
        return stackUp(
          piece.pieces.map(each => measure(each, width)),
          piece.gap,
        );
      case 'rule':
        return oneMark(width, 0, strokePath(`M0 0H${width}`, piece.ink, piece.weight));
      case 'frame': {
        const {padding, ink, weight} = piece;
        const inner = measure(piece.piece, width - 2 * padding);
        const height = inner.height + 2 * padding;
        const frame = oneMark(width, height, strokePath(`M0 0H${width}V${height}H0z`, ink, weight));
        return {...frame, marks: [...frame.marks, ...shift(inner.marks, padding, padding)]};
      }
      case 'icon':
        return oneMark(width, piece.size, context => {
          context.translate((width - piece.size) / 2, 0);
          context.scale(piece.size / ICON_SQUARE, piece.size / ICON_SQUARE);
          strokePath(piece.path, 'ink', 2)(context);
        });
      case 'picture':
        return oneMark(width, piece.height, context => {
          const picture = pictures.get(piece.id ?? '');
          if (picture) {
            const scale = Math.min(width / picture.width, piece.height / picture.height);
            context.translate(width / 2, piece.height / 2);
            context.scale(scale, scale);
            context.drawImage(picture, -picture.width / 2, -picture.height / 2);
          }
        });
    }
  };

  return measure;
};
