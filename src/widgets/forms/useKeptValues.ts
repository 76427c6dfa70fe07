import {useEffect, useEffectEvent, useRef, useState} from 'react';
import type {FieldValues, UseFormReturn} from 'react-hook-form';

import {serverNow} from '../../features/clock/serverTime';
import {
  applyChanges,
  findChanges,
  findConflicts,
  findRemaining,
  isSame,
} from '../../features/drafts/formChanges';
import {formHidden, formShown} from '../../features/drafts/formsSlice';
import {sweepKeptFiles} from '../../features/drafts/keptFiles';
import {type FormId, type KeptForm, keptForms, toFormKey} from '../../features/drafts/keptForms';
import {rootNavigation} from '../../features/navigation/rootNavigation';
import {selectListedWrites} from '../../features/outbox/outboxSlice';
import {useAppStore} from '../../features/redux/hooks';
import {useIsScreenShown} from '../../shared/ui/screen/useIsScreenShown';

export type Keep = {
  /** Must hold the ID of every record that the form is about, or it would show under another. */
  id: FormId;
  /** With `about`, names it in the list of unfinished forms. */
  title: string;
  about?: string;
  /** For a sheet that the patient's record also opens: the list leads there, and not to this screen. */
  patientId?: string;
  /** Plain data that `useReopen` needs in order to open the sheet again. */
  openedWith?: unknown;
};

type Form<Values extends FieldValues> = Pick<
  UseFormReturn<Values>,
  'getValues' | 'resetDefaultValues' | 'setValues' | 'watch'
>;

const findRoute = ({patientId}: Keep, isShown: boolean): KeptForm['route'] => {
  if (patientId) {
    return {name: 'PatientDetail', params: {patientId}};
  }
  const current = isShown && rootNavigation.isReady() && rootNavigation.getCurrentRoute();
  return current ? {name: current.name, params: {...current.params}} : undefined;
};

/** Saves a form's changes as they are typed, and restores them when it next opens. */
export const useKeptValues = <Values extends FieldValues>(
  {getValues, resetDefaultValues, setValues, watch}: Form<Values>,
  defaultValues: FieldValues,
  keep: Keep | false,
  hasSecret: () => boolean,
) => {
  const {dispatch, getState, subscribe} = useAppStore();
  const isShown = useIsScreenShown();
  const [key] = useState(keep && toFormKey(keep.id));
  const [opened, setOpened] = useState(defaultValues);
  const [restored, setRestored] = useState(() =>
    key ? keptForms.select(getState(), key) : undefined,
  );
  const saved = useRef<KeptForm>(restored);
  const isMounted = useRef(false);

  // After a restart the form opens over the device's copy, and the server's arrives a moment later.
  if (restored && !isSame(opened, defaultValues)) {
    setOpened(defaultValues);
  }

  // Another form may have used the key since: in a second tab, or after this one closed.
  const forget = () => {
    if (key && saved.current && keptForms.select(getState(), key) === saved.current) {
      dispatch(keptForms.remove(key));
    }
  };

  const save = () => {
    // A copy, since the store freezes what it is given.
    const changes = findChanges(opened, JSON.parse(JSON.stringify(getValues())));
    if (!keep || !key || !changes || hasSecret()) {
      forget();
      saved.current = undefined;
      return;
    }
    const {title, about, openedWith} = keep;
    const route = findRoute(keep, isShown) ?? saved.current?.route;
    const typedAt = new Date(serverNow(getState())).toISOString();
    saved.current = {...changes, key, title, about, openedWith, route, typedAt};
    dispatch(keptForms.put(key, saved.current));
  };

  const handleChange = useEffectEvent(() => {
    if (!isSame(findChanges(opened, getValues())?.typed, saved.current?.typed)) {
      setRestored(restored && findRemaining(restored, getValues()));
      save();
    }
  });

  useEffect(() => {
    if (!key) {
      return;
    }
    isMounted.current = true;
    if (saved.current) {
      resetDefaultValues(opened as Values);
      setValues(applyChanges(opened, saved.current) as Values, {shouldDirty: true});
    }
    const {unsubscribe} = watch(() => handleChange());
    return () => {
      isMounted.current = false;
      unsubscribe();
      dispatch(sweepKeptFiles());
    };
  }, [key, opened, dispatch, resetDefaultValues, setValues, watch]);

  useEffect(() => {
    if (key && isShown) {
      dispatch(formShown(key));
      return () => {
        dispatch(formHidden(key));
      };
    }
  }, [key, isShown, dispatch]);

  /** Once the send queue has the work, a restart must not offer it again. */
  const handOver = async (action: () => unknown) => {
    const listKeys = () => selectListedWrites(getState()).map(write => write.key);
    let earlier = listKeys();
    // A form may queue several writes, and change between them.
    const stop = subscribe(() => {
      if (listKeys().some(each => !earlier.includes(each))) {
        earlier = listKeys();
        forget();
      }
    });
    setRestored(undefined);
    try {
      return await action();
    } finally {
      stop();
    }
  };

  return {
    /** When the restored values were typed, for as long as the form holds one of them. */
    restoredFrom: restored?.typedAt,
    conflicts: restored ? findConflicts(opened, restored) : [],
    forget,
    handOver,
    keepAgain: () => isMounted.current && save(),
  };
};
