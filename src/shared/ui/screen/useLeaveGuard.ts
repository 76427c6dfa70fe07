import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useState} from 'react';

import {useConfirmDiscard} from '../modals/useConfirm';

/** Asks before leaving a screen with unsaved changes. The returned function leaves without asking. */
export const useLeaveGuard = (isDirty: boolean) => {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const [exit, setExit] = useState<{leave: () => void}>();

  usePreventRemove(isDirty && !exit, async ({data}) => {
    if (await confirmDiscard()) {
      navigation.dispatch(data.action);
    }
  });
  useEffect(() => exit?.leave(), [exit]);

  return (leave: () => void) => setExit({leave});
};
