import type {Ink} from '../../../../contract/rules/paper/layout/pieces';
import {colors} from '../../theme/colors';

type Paint = (context: CanvasRenderingContext2D) => void;

/** One thing on a page, which is never cut in two. It paints from its own top left corner. */
export type Mark = {left: number; top: number; height: number; paint: Paint; text?: string};

export type Measured = {width: number; height: number; marks: Mark[]};

export const shift = (marks: Mark[], across: number, down: number) =>
  marks.map(mark => ({...mark, left: mark.left + across, top: mark.top + down}));

export const oneMark = (width: number, height: number, paint: Paint, text?: string): Measured => ({
  width,
  height,
  marks: [{left: 0, top: 0, height, paint, text}],
});

export const strokePath =
  (path: string, ink: Ink, weight: number): Paint =>
  context => {
    Object.assign(context, {strokeStyle: colors[ink], lineWidth: weight, lineCap: 'round'});
    context.stroke(new Path2D(path));
  };
