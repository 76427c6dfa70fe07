const MODAL = '[aria-modal]';

/** react-native-web forgets what opened a modal when a field inside takes the focus by itself. */
export const returnFocusFromModals = () => {
  const openers = new Map<Element, HTMLElement>();

  document.addEventListener('focusin', ({target, relatedTarget}) => {
    const modal = target instanceof Element && target.closest(MODAL);
    if (modal && !openers.has(modal) && relatedTarget instanceof HTMLElement) {
      openers.set(modal, relatedTarget);
    }
  });

  new MutationObserver(() =>
    openers.forEach((opener, modal) => {
      if (!modal.isConnected) {
        openers.delete(modal);
        if (document.activeElement === document.body) {
          opener.focus();
        }
      }
    }),
  ).observe(document.body, {childList: true});
};
