import type {PageDrawing} from '../../../../contract/rules/paper/layout/pieces';
import {drawPages} from './drawPages';

const SCREEN_DOTS_PER_POINT = 2;

const latest = new WeakMap<HTMLElement, PageDrawing>();

/** The page that was there stays until the new one is ready, so that a preview does not flicker. */
export const showFirstPage = async (holder: HTMLElement, drawing: PageDrawing) => {
  latest.set(holder, drawing);
  const [canvas] = await drawPages(drawing, SCREEN_DOTS_PER_POINT);
  if (canvas && latest.get(holder) === drawing) {
    canvas.style.cssText = 'display: block; width: 100%';
    holder.replaceChildren(canvas);
  }
};
