import {toByteArray} from 'base64-js';

import {
  cell,
  type PageDrawing,
  QUIET,
  row,
  text,
} from '../../../../contract/rules/paper/layout/pieces';
import {colors} from '../../theme/colors';
import {createMeasure} from './createMeasure';
import {type Mark, shift} from './marks';
import {paginate} from './paginate';

export const PRINT_DOTS_PER_POINT = 300 / 72;
const PAGE_NUMBER_WIDTH = 50;

const createContext = (width = 1, height = 1) => {
  const context = Object.assign(document.createElement('canvas'), {width, height}).getContext('2d');
  if (!context) {
    throw new Error('The page could not be drawn');
  }
  context.fillStyle = colors.surface;
  context.fillRect(0, 0, width, height);
  return context;
};

const decodePictures = async (pictures: PageDrawing['pictures']) => {
  const decoded = Object.entries(pictures).map(async ([id, jpeg]) => {
    const file = new Blob([toByteArray(jpeg).slice()], {type: 'image/jpeg'});
    return [id, await createImageBitmap(file)] as const;
  });
  return new Map(await Promise.all(decoded));
};

const paintMarks = (context: CanvasRenderingContext2D, marks: Mark[]) =>
  marks.forEach(({left, top, paint, text: words}) => {
    context.save();
    context.translate(left, top);
    paint(context);
    context.restore();
    // Screen readers read what is inside a canvas.
    context.canvas.append(words ? `${words}\n` : '');
  });

/** The device's counterpart of the server's `page.typ`. */
export const drawPages = async (drawing: PageDrawing, dotsPerPoint = PRINT_DOTS_PER_POINT) => {
  const {width, height, scale, margins, parts, footer, watermark} = drawing.layout;
  const measure = createMeasure(createContext(), await decodePictures(drawing.pictures));
  const innerWidth = width - margins.left - margins.right;
  const {pages, used} = paginate(
    parts.map(part => ({...part, ...measure(part.piece, innerWidth)})),
    (height ?? Infinity) - margins.top - margins.bottom,
  );
  const pageHeight = height ?? margins.top + used + margins.bottom;
  const dots = scale * dotsPerPoint;

  return pages.map((marks, index) => {
    const context = createContext(Math.round(width * dots), Math.round(pageHeight * dots));
    context.scale(dots, dots);
    paintMarks(context, shift(marks, margins.left, margins.top));
    if (footer) {
      const number = text(`Page ${index + 1} of ${pages.length}`, {...QUIET, align: 'right'});
      const line = measure(row([cell(footer), cell(number, PAGE_NUMBER_WIDTH)], 0), innerWidth);
      paintMarks(context, shift(line.marks, margins.left, pageHeight - margins.bottom + 4));
    }
    if (watermark) {
      const style = {size: width / 8, ink: 'danger', isBold: true, align: 'center'} as const;
      const stamp = measure(text(watermark, style), width);
      context.globalAlpha = 0.2;
      context.translate(width / 2, pageHeight / 2);
      context.rotate(-Math.PI / 6);
      paintMarks(context, shift(stamp.marks, -width / 2, -stamp.height / 2));
    }
    return context.canvas;
  });
};
