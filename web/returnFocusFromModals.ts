const MODAL = '[aria-modal]';

/** react-native-web forgets what opened a modal when a field inside takes the focus by itself. */
export const returnFocusFromModals = () => {
  const openers = new Map<Element, HTMLElement>();
  // Not the event's `relatedTarget`: a button that disables itself has lost the focus by then.
  let lastFocused: EventTarget | null = null;

  document.addEventListener('focusin', ({target}) => {
    const modal = target instanceof Element && target.closest(MODAL);
    if (modal && !openers.has(modal) && lastFocused instanceof HTMLElement) {
      openers.set(modal, lastFocused);
    }
    lastFocused = target;
  });

  new MutationObserver(() =>
    openers.forEach((opener, modal) => {
      if (!modal.isConnected) {
        openers.delete(modal);
        requestAnimationFrame(() => document.activeElement === document.body && opener.focus());
      }
    }),
  ).observe(document.body, {childList: true});
};
