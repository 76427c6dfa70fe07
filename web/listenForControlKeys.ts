const CHOICES = '[role=tab], [role=radio]';
const GROUPS = '[role=tablist], [role=radiogroup]';
const ROWS = '[role=listitem] > button:first-child';
const STEPS: Record<string, number> = {ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1};

/** react-native-web gives these controls only Enter; people expect Space and the arrows too. */
export const listenForControlKeys = () =>
  document.addEventListener('keydown', event => {
    const {target, key} = event;
    if (!(target instanceof HTMLElement) || event.altKey || event.metaKey) {
      return;
    }
    if (key === ' ' && target.matches(`${CHOICES}, [role=switch], [role=checkbox]`)) {
      event.preventDefault();
      target.click();
    }
    const step = STEPS[key];
    if (step && target.matches(CHOICES)) {
      const choices = [...(target.closest(GROUPS)?.querySelectorAll<HTMLElement>(CHOICES) ?? [])];
      event.preventDefault();
      choices.at((choices.indexOf(target) + step) % choices.length)?.focus();
    }
    if (step && target.matches(ROWS)) {
      const row = target.parentElement;
      event.preventDefault();
      (step > 0 ? row?.nextElementSibling : row?.previousElementSibling)
        ?.querySelector('button')
        ?.focus();
    }
  });
