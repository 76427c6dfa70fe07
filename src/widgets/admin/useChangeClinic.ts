import type {ClinicChangeInput} from '../../../contract/schemas/clinicSettings';
import {changeClinic} from '../../features/api/clinic/clinicWrites';
import {useSend} from '../../features/outbox/useSend';
import {useToaster} from '../../features/toasts/useToaster';

/** `save` rejects on failure, for a form. `apply` shows a toast instead. */
export const useChangeClinic = () => {
  const send = useSend();
  const toaster = useToaster();
  const save = (change: ClinicChangeInput) => send(changeClinic(change));
  return {save, apply: (change: ClinicChangeInput) => save(change).catch(toaster.problem)};
};
