import type {PageDrawing} from '../../../../contract/rules/paper/layout/pieces';
import {drawPages} from './drawPages';

/** A canvas that is shrunk by more than half loses its thin strokes. */
const DOTS_PER_PIXEL = 2;

const latest = new WeakMap<HTMLElement, PageDrawing>();

/** The page that was there stays until the new one is ready, so that a preview does not flicker. */
export const showFirstPage = async (holder: HTMLElement, drawing: PageDrawing) => {
  latest.set(holder, drawing);
  const points = drawing.layout.width * drawing.layout.scale;
  const pixels = holder.clientWidth * window.devicePixelRatio || points;
  const [canvas] = await drawPages(drawing, (DOTS_PER_PIXEL * pixels) / points);
  if (canvas && latest.get(holder) === drawing) {
    canvas.style.cssText = 'display: block; width: 100%';
    holder.replaceChildren(canvas);
  }
};
