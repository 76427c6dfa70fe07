import {rootNavigation} from '../src/features/navigation/rootNavigation';

const isShown = (element: Element) => element.getClientRects().length > 0;

/**
 * A covered screen takes the focus out of sight with it. It moves to the new screen's title, and on
 * the way back to the control that was used.
 */
export const moveFocusBetweenScreens = () => {
  let openers: HTMLElement[] = [];
  let lastFocused: EventTarget | null = null;
  document.addEventListener('focusin', ({target}) => {
    lastFocused = target;
  });

  const moveFocus = () => {
    const {activeElement, body} = document;
    if (activeElement && activeElement !== body && isShown(activeElement)) {
      return;
    }
    const target = [...openers, ...document.querySelectorAll('h1')].find(isShown);
    openers = [lastFocused, ...openers].filter(
      (opener): opener is HTMLButtonElement =>
        opener instanceof HTMLButtonElement && opener.isConnected && !isShown(opener),
    );
    if (target instanceof HTMLHeadingElement) {
      target.tabIndex = -1;
    }
    target?.focus({preventScroll: true});
  };
  // Only once the new screen has been painted, since focusing lays the page out again.
  rootNavigation.addListener('state', () => requestAnimationFrame(() => setTimeout(moveFocus)));
};
