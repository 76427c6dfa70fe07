/**
 * A press leaves an unseen caret in the control. Once that is hidden or gone, Chromium searches all
 * hidden screens for a new place for it, in each frame.
 */
export const clearCaretOnPress = () =>
  document.addEventListener(
    'click',
    ({target}) => {
      const isControl =
        target instanceof Element &&
        target.closest('button, [role=tab], [role=radio], [role=checkbox]');
      if (isControl && !document.activeElement?.matches('input, textarea')) {
        getSelection()?.removeAllRanges();
      }
    },
    {capture: true},
  );
