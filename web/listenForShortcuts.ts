import {SHORTCUTS} from '../src/shared/ui/shortcuts';
import {isShown} from './isShown';

const KEYS: string[] = Object.values(SHORTCUTS);
const FIELDS = 'input, textarea';
const PRESSED = 'button, [role=tab]';

const listTargets = (keys?: string) =>
  document.querySelector('[aria-modal]')
    ? []
    : [...document.querySelectorAll<HTMLElement>('[aria-keyshortcuts]')].filter(
        target => isShown(target) && (!keys || target.getAttribute('aria-keyshortcuts') === keys),
      );

// With a Hindi layout, or Option on a Mac, `key` is no Latin letter, so the key's place is used.
const keysOf = ({key, code}: KeyboardEvent) =>
  `Alt+${/^[a-z]$/i.test(key) ? key.toUpperCase() : code.replace(/^(Key|Numpad)/, '')}`;

const moveFocusInto = (keys: string) => {
  const target = listTargets(keys).find(each => !each.matches(PRESSED));
  const inner = (selector: string) => target?.querySelector<HTMLElement>(selector);
  (inner(FIELDS) ?? inner('button, [tabindex="0"]') ?? target)?.focus();
  return Boolean(target);
};

const run = (keys: string) => {
  if (!moveFocusInto(keys)) {
    listTargets(keys)[0]?.click();
    // The press may have shown a field with the same shortcut.
    requestAnimationFrame(() => moveFocusInto(keys));
  }
};

const labelled: Element[] = [];

const showHints = () =>
  listTargets().forEach(target => {
    // A field can hold no label of its own, so its frame does.
    const holder = (target.matches(FIELDS) && target.parentElement) || target;
    const keys = target.getAttribute('aria-keyshortcuts') ?? '';
    holder.setAttribute('data-key', keys.replace('Alt+', ''));
    labelled.push(holder);
  });

const hideHints = () => labelled.splice(0).forEach(each => each.removeAttribute('data-key'));

/** Runs the shortcuts of the screen that is showing, never behind a dialog. Holding Alt labels them. */
export const listenForShortcuts = () => {
  // Captured, since a field stops its keys and would take Alt+Enter for Enter.
  window.addEventListener(
    'keydown',
    event => {
      if (!event.altKey || event.ctrlKey || event.metaKey || event.shiftKey) {
        return;
      }
      const keys = keysOf(event);
      if (event.key === 'Alt') {
        showHints();
      } else if (KEYS.includes(keys) && document.querySelector('[aria-keyshortcuts]')) {
        // Also in a dialog, where a repeated Alt+Enter must not answer a warning.
        event.preventDefault();
        event.stopPropagation();
        if (!event.repeat) {
          run(keys);
        }
      }
    },
    {capture: true},
  );
  window.addEventListener('keyup', ({altKey}) => altKey || hideHints(), {capture: true});
  window.addEventListener('blur', hideHints);
};
