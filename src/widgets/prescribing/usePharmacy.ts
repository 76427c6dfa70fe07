import {useProfile} from '../../features/api/accounts/useProfile';
import {useCentres} from '../../features/api/centres/useCentres';
import type {Draft} from '../../features/api/prescriptions/prescriptionWrites';
import {useTranslation} from '../../shared/ui/useTranslation';

/** Where a draft will go: the pharmacy chosen for it, or else the doctor's default, if still linked. */
export const usePharmacy = (chosenId?: Draft['pharmacyId']) => {
  const {t} = useTranslation('centres');
  const defaultId = useProfile()?.defaultPharmacyId ?? null;
  const linked = useCentres().items;
  const id = chosenId === undefined ? defaultId : chosenId;
  if (id && !linked) {
    return {id, name: t('types.pharmacy')};
  }
  return linked?.find(centre => centre.id === id) ?? {id: null, name: t('pharmacy.none')};
};
