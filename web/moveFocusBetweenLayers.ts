import {LAYER_ID_PREFIX} from '../src/shared/ui/modals/LayerView';

const LAYER = `[id^=${LAYER_ID_PREFIX}]`;

/**
 * Moves the focus into each new sheet or dialog, and back to where it was when that closes.
 * react-native-web only keeps it inside the one modal that holds them all.
 */
export const moveFocusBetweenLayers = () => {
  const root: Element = document.getElementById('root')!;
  const lastFocused = new WeakMap<Element, HTMLElement>();
  let top = root;
  // A screen may ask for the focus one render before the sheet over it has gone.
  let refused: HTMLElement | undefined;

  window.addEventListener(
    'focus',
    ({target}) => {
      if (target instanceof HTMLElement) {
        const scope = root.contains(target) ? root : target.closest(LAYER);
        if (scope === root && top !== root && top.isConnected) {
          refused = target;
          setTimeout(() => (refused = undefined));
        } else if (scope) {
          lastFocused.set(scope, target);
        }
      }
    },
    {capture: true},
  );

  const focusTop = () => {
    if (!top.contains(document.activeElement)) {
      lastFocused.get(top)?.focus({preventScroll: true});
    }
  };
  const focusFirst = () => {
    if (top !== root && !top.contains(document.activeElement)) {
      top.querySelector('button')?.focus({preventScroll: true});
    }
  };

  const observer = new MutationObserver(() => {
    const layer = [...document.querySelectorAll(LAYER)].pop();
    if (layer?.parentElement) {
      observer.observe(layer.parentElement, {childList: true});
    }
    if ((layer ?? root) === top) {
      return;
    }
    top = layer ?? root;
    if (!layer) {
      refused?.focus();
    }
    (lastFocused.has(top) ? focusTop : focusFirst)();
    // A button that asked a question is disabled until it has the answer.
    requestAnimationFrame(() => {
      focusTop();
      focusFirst();
    });
  });
  observer.observe(document.body, {childList: true});
};
