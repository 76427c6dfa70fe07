import type {Part} from '../../../../contract/rules/paper/layout/pieces';
import {type Mark, type Measured, shift} from './marks';

type MeasuredPart = Omit<Part, 'piece'> & Measured;

/** The room that a part which may split needs in order to begin on a page. */
const FIRST_LINES = 30;

const roomToBegin = ([first, ...rest]: MeasuredPart[]): number =>
  first
    ? first.gapAbove +
      (first.canSplit ? Math.min(first.height, FIRST_LINES) : first.height) +
      (first.staysWithNext ? roomToBegin(rest) : 0)
    : 0;

/** Deals the parts out to pages of this height. `used` is how much of the last one they fill. */
export const paginate = (parts: MeasuredPart[], height: number) => {
  const pages: Mark[][] = [];
  let page: Mark[] = [];
  let used = 0;
  const turnPage = () => {
    pages.push(page);
    page = [];
  };

  parts.forEach((part, index) => {
    if (used > 0 && used + roomToBegin(parts.slice(index)) > height) {
      turnPage();
      used = 0;
    }
    const top = used && used + part.gapAbove;
    let marks = shift(part.marks, 0, top);
    used = top + part.height;
    while (marks.length > 0) {
      const over = marks.filter(mark => mark.top > 0 && mark.top + mark.height > height);
      page.push(...marks.filter(mark => !over.includes(mark)));
      const cut = Math.min(...over.map(mark => mark.top));
      if (over.length > 0) {
        turnPage();
        used -= cut;
      }
      marks = shift(over, 0, -cut);
    }
  });
  return {pages: [...pages, page], used};
};
