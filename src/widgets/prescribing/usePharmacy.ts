import type {Draft} from '../../features/api/prescriptions/prescriptionWrites';
import {useMember} from '../../features/session/useSession';

/** Where a draft will go: the pharmacy chosen for it, or else the doctor's default. */
export const usePharmacy = (chosenId: Draft['pharmacyId']): {id: string | null; name?: string} => {
  const defaultId = useMember()?.defaultPharmacyId ?? null;
  return {id: chosenId === undefined ? defaultId : chosenId};
};
