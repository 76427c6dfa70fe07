import {useState} from 'react';

import {allergiesNotIn} from '../../../contract/rules/patients/allergies';
import type {Patient} from '../../../contract/schemas/patients';
import {changeAllergies} from '../../features/api/patients/patientWrites';
import {useSend} from '../../features/outbox/useSend';
import {Notice} from '../../shared/ui/Notice';
import {useTranslation} from '../../shared/ui/useTranslation';
import {FormSheet} from '../forms/FormSheet';
import {useAppForm} from '../forms/useAppForm';
import {
  allergiesOf,
  AllergyField,
  type AllergyAnswer,
  answersNoneKnown,
  allergyForm,
} from './AllergyField';

export const AllergySheet = ({patient, onClose}: {patient: Patient; onClose: () => void}) => {
  const {t} = useTranslation('patients');
  const send = useSend();
  // Changes are measured from what was shown, so an allergy added elsewhere meanwhile survives.
  const [shown] = useState(patient);
  const wasNoneKnown = shown.allergiesAsked && shown.allergies.length === 0;

  const changeOf = (answer: AllergyAnswer) => {
    const add = allergiesNotIn(allergiesOf(answer), shown.allergies);
    const remove = allergiesNotIn(shown.allergies, allergiesOf(answer));
    const noneKnown = answersNoneKnown(answer) && !wasNoneKnown;
    return add.length > 0 || remove.length > 0 || noneKnown ? {add, remove, noneKnown} : undefined;
  };

  const form = useAppForm({
    schema: allergyForm,
    defaultValues: {
      allergyAnswer: {allergies: shown.allergies, isNoneKnown: wasNoneKnown, typed: ''},
    },
    keep: {
      id: ['allergies', shown.id],
      title: t('allergies.title'),
      about: shown.name,
      patientId: shown.id,
    },
    onSubmit: ({allergyAnswer}) => {
      const change = changeOf(allergyAnswer);
      return change && send(changeAllergies({id: shown.id, name: shown.name, change}));
    },
    onSuccess: onClose,
  });
  const change = changeOf(form.watch('allergyAnswer'));

  return (
    <FormSheet
      title={t('allergies.title')}
      subtitle={shown.name}
      form={form}
      isDirty={Boolean(change)}
      cancelLabel={null}
      onClose={onClose}>
      <AllergyField autoFocus form={form} name="allergyAnswer" wasNoneKnown={wasNoneKnown} />
      {change && change.remove.length > 0 && (
        <Notice
          tone="warning"
          text={t('allergies.removing', {allergies: change.remove.join(', ')})}
        />
      )}
    </FormSheet>
  );
};
