import {useTranslation} from 'react-i18next';
import * as z from 'zod';

import {COMMON_TESTS} from '../../../contract/rules/commonTests';
import type {Centre} from '../../../contract/schemas/centres';
import {orderForm} from '../../../contract/schemas/orders';
import {useLastCentreId} from '../../features/api/centres/useCentres';
import {useAppForm} from '../forms/useAppForm';
import {type OrderTarget, usePlaceOrders} from './usePlaceOrders';

export const useOrderForm = (target: OrderTarget, centres: Centre[], onSent: () => void) => {
  const {t} = useTranslation('centres');
  const place = usePlaceOrders(target);
  const lastId = useLastCentreId();
  const form = useAppForm({
    schema: orderForm.safeExtend({centreId: z.string().optional()}),
    defaultValues: {centreId: undefined, tests: [], typed: '', note: ''},
    keep: {id: ['order', target.visitId], title: t('ordering.title'), about: target.patientName},
    onSubmit: ({note}): unknown => centre && place(centre, withTyped, note),
    onSuccess: onSent,
  });
  const {setValue, watch, formState} = form;
  const chosenId = watch('centreId');
  const centre =
    centres.find(({id}) => id === (chosenId ?? lastId)) ??
    centres.find(({type}) => type === 'lab') ??
    centres[0];
  const common = centre ? COMMON_TESTS[centre.type] : [];
  const tests = watch('tests');
  const typed = watch('typed').trim();
  const typedTest = common.find(test => test.toLowerCase() === typed.toLowerCase()) ?? typed;
  const withTyped = [...new Set([...tests, typedTest])].filter(Boolean);

  const setTests = (next: string[]) => {
    setValue('tests', next, {shouldDirty: true});
    setValue('typed', '', {shouldValidate: formState.isSubmitted});
  };

  return {
    form,
    centre,
    /** Everything that will be ordered, with what is typed and not yet added. */
    tests: withTyped,
    /** Typing filters the common tests, but chosen ones stay listed. */
    offered: [
      ...withTyped.filter(test => !common.includes(test)),
      ...common.filter(
        test => tests.includes(test) || test.toLowerCase().includes(typed.toLowerCase()),
      ),
    ],
    /** With nothing to add, it submits. */
    addTyped: () => (typed ? setTests(withTyped) : form.submit()),
    toggle: (test: string) =>
      setTests(tests.includes(test) ? tests.filter(other => other !== test) : [...tests, test]),
    chooseCentre: (id: string) => {
      setValue('centreId', id);
      // Common tests of one type of centre do not apply to another.
      if (centres.find(other => other.id === id)?.type !== centre?.type) {
        setValue(
          'tests',
          tests.filter(test => !common.includes(test)),
        );
      }
    },
  };
};
