import {SUBMIT_ID_PREFIX} from '../src/widgets/forms/submitId';

const CHOSEN = ':is([role=radio], [role=checkbox])[aria-checked=true]';

/**
 * A one-line field submits its form by itself. This adds Enter on a chip or a box that is already
 * chosen, and Ctrl+Enter anywhere, since Enter in a longer field starts a new line.
 */
export const submitSheetsOnEnter = () =>
  document.addEventListener(
    'keydown',
    event => {
      const {target, key, repeat, ctrlKey, metaKey} = event;
      if (key !== 'Enter' || repeat || !(target instanceof HTMLElement)) {
        return;
      }
      const submit = target
        .closest('[aria-modal]')
        ?.querySelector<HTMLElement>(`[id^=${SUBMIT_ID_PREFIX}]`);
      if (submit && (ctrlKey || metaKey || target.matches(CHOSEN))) {
        event.preventDefault();
        event.stopPropagation();
        submit.click();
      }
    },
    {capture: true},
  );
