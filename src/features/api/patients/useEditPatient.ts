import type {EditPatientInput, Patient} from '../../../../contract/schemas/patients';
import {useSend} from '../../outbox/useSend';
import {useAppSelector} from '../../redux/hooks';
import {editPatient, registerPatient} from './patientWrites';

/** Editing a patient whose registration was refused corrects the registration itself. */
export const useEditPatient = () => {
  const send = useSend();
  const refused = useAppSelector(registerPatient.selectNeedingAttention);

  return ({id, name}: Pick<Patient, 'id' | 'name'>, changes: EditPatientInput) => {
    const entered = refused.find(({input}) => input.id === id)?.input;
    return entered
      ? send(registerPatient({...entered, ...changes}))
      : send(editPatient({id, name, changes}));
  };
};
