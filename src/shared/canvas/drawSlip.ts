import {toCanvas} from 'qrcode';

import type {Slip} from '../device/files';

/** The printable width of an 80 mm receipt printer, in dots. */
const WIDTH = 576;
const MARGIN = 24;
const TEXT_WIDTH = WIDTH - 2 * MARGIN;
const CODE_SIZE = 360;
const LINE_SPACING = 1.35;

type Line = {text: string; font: string; height: number};

const wrap = (
  context: CanvasRenderingContext2D,
  text: string,
  size: number,
  weight = 400,
): Line[] => {
  const font = `${weight} ${size}px system-ui, sans-serif`;
  context.font = font;
  const lines: string[] = [];
  for (const word of text.split(/\s+/).filter(Boolean)) {
    const joined = `${lines[lines.length - 1]} ${word}`;
    if (lines.length > 0 && context.measureText(joined).width <= TEXT_WIDTH) {
      lines[lines.length - 1] = joined;
    } else {
      lines.push(word);
    }
  }
  return lines.map(line => ({text: line, font, height: size * LINE_SPACING}));
};

export const drawSlip = async (slip: Slip) => {
  const canvas = document.createElement('canvas');
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error('The slip could not be drawn');
  }
  const rows = [
    ...wrap(context, slip.title, 38, 700),
    ...wrap(context, slip.subtitle, 30),
    {text: '', font: context.font, height: MARGIN},
    ...wrap(context, slip.figureLabel, 30),
    ...wrap(context, slip.figure, 130, 700),
    await toCanvas(slip.link, {width: CODE_SIZE}),
    ...slip.notes.flatMap(note => wrap(context, note, 26)),
  ];

  canvas.width = WIDTH;
  canvas.height = rows.reduce((total, row) => total + row.height, 2 * MARGIN);
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.fillStyle = 'black';
  context.textAlign = 'center';
  context.textBaseline = 'middle';

  let top = MARGIN;
  for (const row of rows) {
    if ('text' in row) {
      context.font = row.font;
      context.fillText(row.text, WIDTH / 2, top + row.height / 2, TEXT_WIDTH);
    } else {
      context.drawImage(row, Math.round((WIDTH - row.width) / 2), Math.round(top));
    }
    top += row.height;
  }
  return canvas;
};
