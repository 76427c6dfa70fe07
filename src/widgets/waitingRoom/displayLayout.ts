type Size = {width: number; height: number};

// What a doctor's card needs, in units of its smallest text.
const SHAPES = [
  {width: 12, height: 20, tokensPerRow: 3},
  {width: 19, height: 17.5, tokensPerRow: 6},
] as const;

const MIN_FONT_SIZE = 9;
const GAP_SHARE = 0.02;
const BAR_SHARE = 0.11;
const MIN_BAR_HEIGHT = 56;

export const LINE_HEIGHT = 1.3;
/** A bold letter's width, as a share of the font size, with room to spare. */
const LETTER_WIDTH = 0.72;

const countLines = (words: string[], lettersPerLine: number) => {
  let [lines, used] = [1, -1];
  for (const {length} of words) {
    const fits = used + 1 + length <= lettersPerLine;
    lines += fits ? 0 : 1;
    used = fits ? used + 1 + length : length;
  }
  return words.some(({length}) => length > lettersPerLine) ? Infinity : lines;
};

/** The largest font, up to `largest`, at which the whole text fits the box with no word broken. */
export const fitText = (text: string, {width, height}: Size, largest: number) => {
  const words = text.split(/\s+/);
  const fits = (size: number) =>
    countLines(words, width / (size * LETTER_WIDTH)) * size * LINE_HEIGHT <= height;
  let fontSize = largest;
  while (fontSize > MIN_FONT_SIZE && !fits(fontSize)) {
    fontSize *= 0.95;
  }
  return {fontSize, lineHeight: fontSize * LINE_HEIGHT};
};

/** The grid that shows every doctor at once in the largest text. Nobody scrolls a TV. */
export const layOutDisplay = (screen: Size, doctorCount: number) => {
  const shortSide = Math.min(screen.width, screen.height);
  const gap = Math.round(GAP_SHARE * shortSide);
  const barHeight = Math.max(MIN_BAR_HEIGHT, BAR_SHARE * shortSide);
  const cards = Array.from({length: Math.max(1, doctorCount)}, (_, index) => index + 1).flatMap(
    columns => {
      const rows = Math.max(1, Math.ceil(doctorCount / columns));
      const width = Math.floor((screen.width - gap) / columns - gap);
      const height = Math.floor((screen.height - barHeight - 2 * gap) / rows - gap);
      return SHAPES.map(shape => ({
        ...shape,
        width,
        height,
        unit: Math.min(width / shape.width, height / shape.height),
      }));
    },
  );
  const card = cards.reduce((best, each) => (each.unit > best.unit ? each : best));
  return {gap, barHeight, card};
};

export type DisplayCard = ReturnType<typeof layOutDisplay>['card'];
