import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useState} from 'react';

import {useConfirmDiscard} from '../../shared/ui/modals/useConfirm';
import type {FormStatus} from './useAppForm';

/** Asks before leaving a screen with unsaved changes. The returned function leaves without asking. */
export const useLeaveGuard = (form: FormStatus, isDirty = form.isDirty) => {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const [exit, setExit] = useState<{leave: () => void}>();

  usePreventRemove(isDirty && !exit, async ({data}) => {
    if (await confirmDiscard()) {
      form.forget();
      navigation.dispatch(data.action);
    }
  });
  useEffect(() => exit?.leave(), [exit]);

  return (leave: () => void) => setExit({leave});
};
