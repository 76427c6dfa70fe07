import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {v4 as newId} from 'uuid';

import {replaceItem, withoutItem} from '../../../contract/rules/prescribing/mergeItems';
import {stopMedicineInput} from '../../../contract/schemas/chart';
import type {Patient} from '../../../contract/schemas/patients';
import type {Warning} from '../../../contract/schemas/prescriptions';
import {stopMedicine} from '../../features/api/chart/chartWrites';
import type {TakenNow} from '../../features/api/chart/usePatientPast';
import {useSend} from '../../features/outbox/useSend';
import {useToaster} from '../../features/toasts/useToaster';
import {space} from '../../shared/theme/metrics';
import {Button} from '../../shared/ui/Button';
import {ButtonRow} from '../../shared/ui/ButtonRow';
import {Chip} from '../../shared/ui/Chip';
import {ChipRow} from '../../shared/ui/ChipRow';
import {DetailText} from '../../shared/ui/DetailText';
import {useTranslation} from '../../shared/ui/useTranslation';
import {FormSheet} from '../forms/FormSheet';
import {FormTextField} from '../forms/FormTextField';
import {useAppForm} from '../forms/useAppForm';
import {DoseSheet} from '../prescribing/dose/DoseSheet';
import {WarningNotices} from '../prescribing/WarningNotices';
import {type Continuing, hasDirections} from './useContinueMedicines';
import {useCourseText} from './useCourseText';

const REASONS = ['sideEffect', 'notNeeded', 'notWorking', 'notTaking', 'mistake'] as const;

const stopForm = stopMedicineInput.pick({reason: true});

type CurrentMedicineSheetProps = {
  patient: Patient;
  medicine: TakenNow;
  warnings: Warning[];
  continuing?: Continuing;
  onClose: () => void;
};

export const CurrentMedicineSheet = ({
  patient,
  medicine,
  warnings,
  continuing,
  onClose,
}: CurrentMedicineSheetProps) => {
  const {t} = useTranslation('chart');
  const {directions, length, supply} = useCourseText()(medicine);
  const send = useSend();
  const toaster = useToaster().about(patient.name);
  const [isChanging, setIsChanging] = useState(false);
  const {medicineId, name, prescriptionId} = medicine;
  const {id: patientId, name: patientName} = patient;
  const form = useAppForm({
    schema: stopForm,
    defaultValues: {reason: ''},
    keep: {
      id: ['stop', patientId, medicineId],
      title: t('stop.named', {name}),
      about: patientName,
      patientId,
      openedWith: medicineId,
    },
    onSubmit: async ({reason}) => {
      const {draft, subject} = continuing ?? {};
      if (draft?.read().some(item => item.medicineId === medicineId)) {
        draft.write(withoutItem(draft.read(), medicine));
      }
      const stop = {id: newId(), medicineId, name, prescriptionId, reason};
      if (await send(stopMedicine({...stop, patientId, patientName, visitId: subject?.visitId}))) {
        toaster.success(t('stop.done', {name}));
      }
    },
    onSuccess: onClose,
  });

  if (continuing && isChanging) {
    const {draft, toItem, findDrafted, addItems} = continuing;
    const drafted = findDrafted(medicine, draft.read());
    return (
      <DoseSheet
        item={drafted ?? toItem(medicine)}
        listId={draft.id}
        listed={draft.read()}
        patient={continuing.patient}
        onSave={item =>
          drafted ? draft.write(replaceItem(draft.read(), drafted, item)) : addItems([item])
        }
        onClose={onClose}
      />
    );
  }

  const handleChange = () => {
    form.forget();
    setIsChanging(true);
  };
  const handleContinue = () => {
    form.forget();
    continuing?.continueAll([medicine]);
    onClose();
  };

  return (
    <FormSheet
      isDanger
      title={name}
      subtitle={directions}
      form={form}
      submitLabel={t('stop.action')}
      cancelLabel={null}
      onClose={onClose}>
      <DetailText isCentred>{length}</DetailText>
      <DetailText isCentred tone="warning">
        {supply}
      </DetailText>
      <WarningNotices warnings={warnings} />
      {continuing && (
        <ButtonRow style={styles.choices}>
          <Button
            variant="tint"
            icon={Pencil}
            label={t('medicines.change')}
            onPress={handleChange}
          />
          <Button
            variant="tint"
            icon={Repeat}
            label={t('medicines.continue')}
            onPress={hasDirections(medicine) ? handleContinue : handleChange}
          />
        </ButtonRow>
      )}
      <FormTextField
        form={form}
        name="reason"
        label={t('stop.reason')}
        hint={t('advice.hint', {ns: 'prescribing'})}
      />
      <ChipRow isSingleLine>
        {REASONS.map(key => t(`stop.reasons.${key}`)).map(reason => (
          <Chip
            key={reason}
            isCompact
            label={reason}
            onPress={() => form.setValue('reason', reason, {shouldDirty: true})}
          />
        ))}
      </ChipRow>
    </FormSheet>
  );
};

const styles = StyleSheet.create({choices: {marginVertical: space.sm}});
