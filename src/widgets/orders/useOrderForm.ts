import {useState} from 'react';
import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {v4 as newId} from 'uuid';

import {COMMON_TESTS} from '../../../contract/rules/commonTests';
import type {Centre} from '../../../contract/schemas/centres';
import {orderForm} from '../../../contract/schemas/orders';
import {useLastCentreId} from '../../features/api/centres/useCentres';
import {toApiError} from '../../features/http/apiError';
import {placeOrders} from '../../features/api/orders/orderWrites';
import {useSend} from '../../features/outbox/useSend';
import {useToaster} from '../../features/toasts/useToaster';
import type {ShownProblem} from '../../shared/ui/useProblemText';

export type OrderTarget = {visitId: string; patientId: string; patientName: string};

export const useOrderForm = (target: OrderTarget, centres: Centre[], onSent: () => void) => {
  const {t} = useTranslation('centres');
  const send = useSend();
  const toaster = useToaster();
  const lastId = useLastCentreId();
  const [chosenId, setChosenId] = useState<string>();
  const [problem, setProblem] = useState<ShownProblem>();
  const {control, handleSubmit, setValue, watch, formState} = useForm({
    resolver: zodResolver(orderForm),
    defaultValues: {tests: [], typed: '', note: ''},
  });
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

  const submit = handleSubmit(async ({note}) => {
    if (!centre) {
      return;
    }
    const {id: centreId, name: centreName, type: centreType} = centre;
    try {
      const wanted = withTyped.map(testType => ({id: newId(), testType}));
      if (
        await send(placeOrders({...target, centreId, centreName, centreType, note, tests: wanted}))
      ) {
        toaster.success(t('ordering.sent', {centre: centreName}));
      }
      onSent();
    } catch (error) {
      setProblem(toApiError(error));
    }
  });

  return {
    control,
    centre,
    /** Everything that will be ordered, with what is typed and not yet added. */
    tests: withTyped,
    problem,
    submit,
    isDirty: formState.isDirty,
    /** Chosen tests stay in sight while typing narrows the rest. */
    offered: [
      ...withTyped.filter(test => !common.includes(test)),
      ...common.filter(
        test => tests.includes(test) || test.toLowerCase().includes(typed.toLowerCase()),
      ),
    ],
    addTyped: () => setTests(withTyped),
    toggle: (test: string) =>
      setTests(tests.includes(test) ? tests.filter(other => other !== test) : [...tests, test]),
    chooseCentre: (id: string) => {
      setChosenId(id);
      // A blood test must not follow the doctor to an X-ray centre.
      if (centres.find(other => other.id === id)?.type !== centre?.type) {
        setValue(
          'tests',
          tests.filter(test => !common.includes(test)),
        );
      }
    },
  };
};
