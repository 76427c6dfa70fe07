import {useNavigation, usePreventRemove} from '@react-navigation/native';

import {useConfirmDiscard} from '../modals/useConfirm';

/** Asks before leaving a screen that holds typed, unsaved text. */
export const useLeaveGuard = (isDirty: boolean) => {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();

  usePreventRemove(isDirty, async ({data}) => {
    if (await confirmDiscard()) {
      navigation.dispatch(data.action);
    }
  });
};
