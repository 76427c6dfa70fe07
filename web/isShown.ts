/** A hidden screen keeps its layout, so its controls still have a size. */
export const isShown = (element: Element) =>
  !element.closest('[aria-hidden=true]') && element.getClientRects().length > 0;
