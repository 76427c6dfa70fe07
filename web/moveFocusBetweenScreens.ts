import {shallowEqual} from 'react-redux';

import {rootNavigation} from '../src/features/navigation/rootNavigation';
import {isShown} from './isShown';

/**
 * Moves the focus to a new screen's title, and on return to the control that opened that screen.
 * Otherwise it would stay on the hidden screen.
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

  let lastRoute: object | undefined;
  rootNavigation.addListener('state', () => {
    const route = rootNavigation.getCurrentRoute();
    // Preloading changes the state, but not the screen.
    if (!shallowEqual(route, lastRoute)) {
      // Only once the new screen has been painted, since focusing lays the page out again.
      requestAnimationFrame(() => setTimeout(moveFocus));
    }
    lastRoute = route;
  });
};
