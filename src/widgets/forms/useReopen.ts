import {useContext, useEffect, useEffectEvent, useState} from 'react';

import {type FormId, type KeptForm, keptForms, toFormKey} from '../../features/drafts/keptForms';
import {useAppSelector} from '../../features/redux/hooks';
import {ScreenShownContext, whenShown} from '../../shared/ui/screen/useIsScreenShown';

/**
 * Calls `open` when a kept form whose ID starts with `id` is wanted: after a lock or a restart, or
 * when it is chosen in the list of unfinished forms.
 */
export const useReopen = <OpenedWith>(id: FormId, open: (openedWith: OpenedWith) => void) => {
  const prefix = toFormKey(id);
  const isShown = useContext(ScreenShownContext);
  const wanted = useAppSelector(state => {
    const {wantedKey} = state.forms;
    return wantedKey?.startsWith(prefix) ? keptForms.select(state, wantedKey) : undefined;
  });
  const handleWanted = useEffectEvent(({openedWith}: KeptForm) => open(openedWith as OpenedWith));

  // Listens only while a form is wanted, so that no opener re-renders on each navigation.
  useEffect(() => wanted && whenShown(isShown, () => handleWanted(wanted)), [wanted, isShown]);
};

/** Whether a form's sheet is open, as `useState(false)` would hold it, but reopened when wanted. */
export const useKeptSheet = (id: FormId) => {
  const [isOpen, setIsOpen] = useState(false);
  useReopen(id, () => setIsOpen(true));
  return [isOpen, setIsOpen] as const;
};
