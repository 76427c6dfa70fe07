import * as z from 'zod';

import {problem} from '../../../contract/problems/problems';
import {findDeathProblem} from '../../../contract/rules/patients/death';
import {dateInput} from '../../../contract/schemas/common';
import type {Patient} from '../../../contract/schemas/patients';
import {recordDeath} from '../../features/api/patients/patientWrites';
import {useToday} from '../../features/clock/useClock';
import {useSend} from '../../features/outbox/useSend';
import {Notice} from '../../shared/ui/Notice';
import {useTranslation} from '../../shared/ui/useTranslation';
import {FormDateField} from '../forms/FormDateField';
import {FormSheet} from '../forms/FormSheet';
import {useAppForm} from '../forms/useAppForm';
import {DeathNotice} from './DeathNotice';
import {usePatientFacts} from './usePatientFacts';

const deathForm = (patient: Patient, today: string) =>
  z.object({
    diedOn: dateInput.superRefine((diedOn, context) => {
      const code = findDeathProblem({...patient, diedOn}, today);
      if (code) {
        context.addIssue({code: 'custom', message: problem(code)});
      }
    }),
  });

/** Asks before a death is recorded. The date starts empty, so a stray Enter records nothing. */
export const DeathSheet = ({patient, onClose}: {patient: Patient; onClose: () => void}) => {
  const {t} = useTranslation('patients');
  const send = useSend();
  const today = useToday();
  const factsOf = usePatientFacts();
  const {id, name} = patient;
  const form = useAppForm({
    schema: deathForm(patient, today),
    defaultValues: {diedOn: patient.diedOn ?? ''},
    keep: {id: ['death', id], title: t('fields.diedOn'), about: name},
    onSubmit: ({diedOn}) => send(recordDeath({id, name, diedOn})),
    onSuccess: onClose,
  });

  return (
    <FormSheet
      title={patient.diedOn ? name : t('death.question', {name})}
      subtitle={factsOf(patient)}
      form={form}
      submitLabel={patient.diedOn ? undefined : t('death.confirm')}
      onClose={onClose}>
      {patient.diedOn ? (
        <DeathNotice id={id} name={name} diedOn={patient.diedOn} onUndone={onClose} />
      ) : (
        <Notice tone="warning" text={t('death.help')} />
      )}
      <FormDateField
        autoFocus={!form.restoredFrom}
        form={form}
        name="diedOn"
        label={t('fields.diedOn')}
        max={today}
      />
    </FormSheet>
  );
};
