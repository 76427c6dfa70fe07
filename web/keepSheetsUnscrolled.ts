/**
 * A field that takes the focus while its sheet is still rising makes the browser scroll the
 * sheet's clipped frame to it, which would leave the title out of sight for good.
 */
export const keepSheetsUnscrolled = () =>
  document.addEventListener(
    'scroll',
    ({target}) => {
      if (
        target instanceof HTMLDivElement &&
        target.closest('[aria-modal]') &&
        getComputedStyle(target).overflowY === 'hidden'
      ) {
        target.scrollTop = 0;
      }
    },
    {capture: true, passive: true},
  );
