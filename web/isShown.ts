export const isShown = (element: Element) => element.getClientRects().length > 0;
