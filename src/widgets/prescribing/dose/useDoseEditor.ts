import {useEffect} from 'react';

import {UNKNOWN_PRODUCT} from '../../../../contract/rules/directions/product';
import {isVaccine} from '../../../../contract/rules/medicines/vaccines';
import {toDoseFields} from '../../../../contract/rules/prescribing/doseFields';
import type {ChildDoseOffer} from '../../../../contract/rules/prescribing/offerChildDose';
import type {Medicine} from '../../../../contract/schemas/medicines';
import {ownDefaultInput, type PrescriptionItem} from '../../../../contract/schemas/prescriptions';
import {setOwnDefault} from '../../../features/api/groups/groupWrites';
import {selectFindMedicine} from '../../../features/api/medicines/selectMedicines';
import {useNewVitals} from '../../../features/api/vitals/useNewVitals';
import {recordVitals} from '../../../features/api/vitals/vitalsWrites';
import {useToday} from '../../../features/clock/useClock';
import {enqueue} from '../../../features/outbox/outboxActions';
import {useAppDispatch, useAppSelector} from '../../../features/redux/hooks';
import {useTranslation} from '../../../shared/ui/useTranslation';
import {NOT_SUBMITTED, useAppForm} from '../../forms/useAppForm';
import {useQueryVitals} from '../../vitals/useQueryVitals';
import type {DosedPatient} from '../useDosedPatient';
import {
  doseFormInput,
  type DoseValues,
  readDoseValues,
  toDoseValues,
  weightInput,
} from './doseValues';

export type DoseEditorOptions = {
  item: PrescriptionItem;
  /** The visit or group that it is for. A new group has none. */
  listId: string | undefined;
  /** Omitted when editing a group. */
  patient?: DosedPatient;
  onSave: (item: PrescriptionItem) => void;
  onClose: () => void;
};

export const useDoseEditor = ({
  item: opened,
  listId,
  patient,
  onSave,
  onClose,
}: DoseEditorOptions) => {
  const {t} = useTranslation('prescribing');
  const dispatch = useAppDispatch();
  const isMeant = useQueryVitals();
  const newVitals = useNewVitals();
  const findMedicine = useAppSelector(selectFindMedicine);

  const form = useAppForm({
    schema: doseFormInput(findMedicine, useToday(), missing => t(`dose.missing.${missing}`)),
    defaultValues: toDoseValues(opened, findMedicine(opened.medicineId)),
    keep: {
      id: ['dose', listId, opened.medicineId],
      title: opened.name,
      about: patient?.name,
      openedWith: opened,
    },
    onSubmit: async ({item, weightKg, isToBeDefault, isGivenHere}) => {
      // Queued ahead of Finalise, so that the server checks the dose with the same weight.
      if (patient && weightKg) {
        const vitals = {...newVitals(patient.id), weightKg};
        if (!(await isMeant(vitals, patient.dob))) {
          return NOT_SUBMITTED;
        }
        await dispatch(enqueue(recordVitals({vitals, patientName: patient.name})));
      }
      if (isToBeDefault) {
        const {medicineId, name} = item;
        const directions = ownDefaultInput.parse({...item, isGivenHere});
        await dispatch(enqueue(setOwnDefault({medicineId, name, directions})));
      }
      onSave(item);
    },
    onSuccess: onClose,
  });
  const values = form.watch();
  const medicine = findMedicine(values.medicineId);

  // One field can fix another's error, so after a failed submit each change validates them all.
  const {trigger} = form;
  const refusedValues = form.formState.isSubmitted && JSON.stringify(values);
  useEffect(() => {
    if (refusedValues) {
      void trigger();
    }
  }, [refusedValues, trigger]);

  const change = (changes: Partial<DoseValues>) =>
    form.setValues({...form.getValues(), ...changes}, {shouldDirty: true});

  const offerOf = (product: Medicine | undefined, typedWeight: string) =>
    product && patient?.offerDose(product, weightInput.safeParse(typedWeight).data ?? undefined);
  const offer = offerOf(medicine, values.weightKg);
  const [step, ...laterSteps] = values.steps;
  const hasOfferedDose =
    offer?.kind === 'offer' && step?.dose === offer.typed.dose && laterSteps.length === 0;

  /** The offered dose and timing, with the days and instructions that are already there. */
  const fieldsOf = ({typed}: Extract<ChildDoseOffer, {kind: 'offer'}>) =>
    toDoseFields({
      ...typed,
      days: Number(step?.days) || typed.days,
      instructions: values.instructions || typed.instructions,
    });

  /** A blank or offered dose follows the weight and the strength. The doctor's own does not. */
  const follow = (next?: ChildDoseOffer) => {
    if (!step || laterSteps.length > 0 || (step.dose && !hasOfferedDose)) {
      return {};
    }
    if (next?.kind !== 'offer') {
      return {steps: [{...step, dose: ''}]};
    }
    return step.frequency ? {steps: [{...step, dose: next.typed.dose}]} : fieldsOf(next);
  };

  return {
    form,
    values,
    medicine,
    product: medicine ?? UNKNOWN_PRODUCT,
    ...readDoseValues(values, medicine),
    isVaccination: values.isGivenHere && isVaccine(medicine ?? values),
    change,
    offer,
    hasOfferedDose,
    takeOffer: () => offer?.kind === 'offer' && change(fieldsOf(offer)),
    setWeight: (weightKg: string) => change({weightKg, ...follow(offerOf(medicine, weightKg))}),
    switchTo: (next: Medicine) =>
      change({medicineId: next.id, name: next.name, ...follow(offerOf(next, values.weightKg))}),
  };
};

export type DoseEditor = ReturnType<typeof useDoseEditor>;
