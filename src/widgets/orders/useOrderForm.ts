import * as z from 'zod';

import {COMMON_TESTS} from '../../../contract/rules/commonTests';
import {type Centre, CENTRE_TYPES} from '../../../contract/schemas/centres';
import {orderForm} from '../../../contract/schemas/orders';
import {selectLastCentreId} from '../../features/api/centres/useCentres';
import {useAppSelector} from '../../features/redux/hooks';
import {useTranslation} from '../../shared/ui/useTranslation';
import {useAppForm} from '../forms/useAppForm';
import {offerTests, toggleTest} from './offerTests';
import {type OrderTarget, usePlaceOrders} from './usePlaceOrders';

export const useOrderForm = (target: OrderTarget, centres: Centre[], onSent: () => void) => {
  const {t} = useTranslation('centres');
  const place = usePlaceOrders(target);
  const lastId = useAppSelector(selectLastCentreId);
  const form = useAppForm({
    schema: orderForm.safeExtend({centreId: z.string().nullish()}),
    defaultValues: {centreId: undefined, tests: [], typed: '', note: ''},
    keep: {id: ['order', target.visitId], title: t('ordering.title'), about: target.patientName},
    onSubmit: ({note}): unknown => place(centre, chosen, note),
    onSuccess: onSent,
  });
  const {setValue, watch, formState} = form;
  const {centreId = lastId, tests, typed} = watch();
  const linked =
    centres.find(({id}) => id === centreId) ??
    centres.find(({type}) => type === 'lab') ??
    centres[0];
  const centre = centreId === null ? null : (linked ?? null);
  const {chosen, offered} = offerTests(tests, typed, centre?.type);

  const setTests = (next: string[]) => {
    setValue('tests', next, {shouldDirty: true});
    setValue('typed', '', {shouldValidate: formState.isSubmitted});
  };

  return {
    form,
    centre,
    /** Everything that will be ordered, with what is typed and not yet added. */
    tests: chosen,
    offered,
    /** With nothing to add, it submits. */
    addTyped: () => (typed.trim() ? setTests(chosen) : form.submit()),
    toggle: (test: string) => setTests(toggleTest(tests, test)),
    chooseCentre: (id: string | null) => {
      setValue('centreId', id);
      // Common tests of one type of centre do not apply to another. Any lab takes them all.
      const type = centres.find(other => other.id === id)?.type;
      const ofOthers = CENTRE_TYPES.flatMap(each =>
        type && each !== type ? COMMON_TESTS[each] : [],
      );
      setValue(
        'tests',
        tests.filter(test => !ofOthers.includes(test)),
      );
    },
  };
};
