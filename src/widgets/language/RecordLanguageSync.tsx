import {useEffect, useEffectEvent} from 'react';

import {editPatient} from '../../features/api/patients/patientWrites';
import {applyChoiceOnce, onLanguageChosen} from '../../features/localisation/languages';
import {enqueue} from '../../features/outbox/outboxActions';
import {useAppDispatch} from '../../features/redux/hooks';
import {useToaster} from '../../features/toasts/useToaster';
import {useDevice} from '../../shared/device/useDevice';

type RecordLanguageSyncProps = {memberId: string; id: string; name: string};

/** Makes the language chosen on this device that of the open patient's texts and PDFs too. */
export const RecordLanguageSync = ({memberId, id, name}: RecordLanguageSyncProps) => {
  const device = useDevice();
  const toaster = useToaster();
  const dispatch = useAppDispatch();

  const sync = useEffectEvent(() =>
    applyChoiceOnce(device, memberId, language =>
      dispatch(enqueue(editPatient({id, name, changes: {language}}))),
    ).catch(toaster.problem),
  );

  useEffect(() => {
    void sync();
    return onLanguageChosen(() => sync());
  }, []);
  return null;
};
