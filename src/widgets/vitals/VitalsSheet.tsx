import {NO_MEASURES} from '../../../contract/schemas/measures';
import type {Patient} from '../../../contract/schemas/patients';
import {type Measures, measuresInput, type Vitals} from '../../../contract/schemas/visits';
import {useNewVitals} from '../../features/api/vitals/useNewVitals';
import {recordVitals, removeVitals} from '../../features/api/vitals/vitalsWrites';
import {useSend} from '../../features/outbox/useSend';
import {Button} from '../../shared/ui/Button';
import {useConfirm} from '../../shared/ui/modals/useConfirm';
import {useTranslation} from '../../shared/ui/useTranslation';
import {FormSheet} from '../forms/FormSheet';
import {NOT_SUBMITTED, useAppForm} from '../forms/useAppForm';
import {useQueryVitals} from './useQueryVitals';
import {VitalsFields} from './VitalsFields';

type VitalsSheetProps = {
  patient: Pick<Patient, 'id' | 'name' | 'dob'>;
  /** The reading to correct. Left out, a new one is taken. */
  reading?: Vitals;
  onClose: () => void;
};

export const VitalsSheet = ({patient, reading, onClose}: VitalsSheetProps) => {
  const {t} = useTranslation('records');
  const send = useSend();
  const confirm = useConfirm();
  const isMeant = useQueryVitals();
  const newVitals = useNewVitals();
  const defaultValues: Measures = reading ?? NO_MEASURES;
  const patientName = patient.name;
  const form = useAppForm({
    schema: measuresInput,
    defaultValues,
    keep: {
      id: ['vitals', patient.id, reading?.id],
      title: t('vitals.title'),
      about: patientName,
      patientId: patient.id,
      openedWith: {reading},
    },
    onSubmit: async measures => {
      const vitals = {...(reading ?? newVitals(patient.id)), ...measures};
      return (await isMeant(vitals, patient.dob))
        ? send(recordVitals({vitals, patientName}))
        : NOT_SUBMITTED;
    },
    onSuccess: onClose,
  });

  const markInError = async (vitals: Vitals) => {
    const isSure = await confirm({
      title: t('vitals.removeQuestion'),
      text: t('vitals.removeHelp'),
      confirmLabel: t('vitals.inError'),
      isDanger: true,
    });
    if (isSure) {
      await form.run(() => send(removeVitals({vitals, patientName})));
    }
  };

  return (
    <FormSheet title={t('vitals.title')} subtitle={patientName} onClose={onClose} form={form}>
      <VitalsFields autoFocus form={form} pathOf={measure => measure} />
      {reading && (
        <Button variant="link" label={t('vitals.remove')} onPress={() => markInError(reading)} />
      )}
    </FormSheet>
  );
};
