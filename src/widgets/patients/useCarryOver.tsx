import {allergiesNotIn} from '../../../contract/rules/patients/allergies';
import type {EditPatientInput, Patient} from '../../../contract/schemas/patients';
import {changeAllergies} from '../../features/api/patients/patientWrites';
import {selectPatient} from '../../features/api/patients/selectPatients';
import {useEditPatient} from '../../features/api/patients/useEditPatient';
import {useToday} from '../../features/clock/useClock';
import {findChanges} from '../../features/drafts/formChanges';
import {useSend} from '../../features/outbox/useSend';
import {useAppStore} from '../../features/redux/hooks';
import {useSession} from '../../features/session/useSession';
import {useToaster} from '../../features/toasts/useToaster';
import {useConfirm} from '../../shared/ui/modals/useConfirm';
import {Notice} from '../../shared/ui/Notice';
import {useTranslation} from '../../shared/ui/useTranslation';
import {allergiesOf, type AllergyAnswer, answersNoneKnown} from './AllergyField';
import {DifferenceChoice} from './DifferenceChoice';
import {findDifferences, isStartOfName, type TypedDetails} from './findDifferences';
import type {Registered} from './usePatientSchema';

/** Puts what was typed for a new patient onto a record that exists. Each way resolves with the record. */
export const useCarryOver = () => {
  const {t} = useTranslation(['patients', 'common']);
  const store = useAppStore();
  const send = useSend();
  const editPatient = useEditPatient();
  const confirm = useConfirm();
  const toaster = useToaster();
  const today = useToday();
  const {clinic} = useSession();

  const update = async (
    patient: Patient,
    changes: EditPatientInput,
    answer: AllergyAnswer,
    remove: string[] = [],
  ) => {
    const {id, name} = patient;
    const add = allergiesNotIn(allergiesOf(answer), patient.allergies);
    const noneKnown = answersNoneKnown(answer) && (!patient.allergiesAsked || remove.length > 0);
    // First, so that a refused detail cannot hold an allergy back.
    if (add.length > 0 || remove.length > 0 || noneKnown) {
      const isSent = await send(changeAllergies({id, name, change: {add, remove, noneKnown}}));
      if (isSent && add.length > 0) {
        toaster.about(name).success(t('lookAlikes.added', {allergies: add.join(', ')}));
      }
    }
    const edited =
      Object.keys(changes).length > 0 ? await editPatient(patient, changes) : undefined;
    return edited ?? selectPatient(store.getState(), id) ?? patient;
  };

  /** Allergies are always added. Other details are offered. Resolves with nothing if the user goes back. */
  const toLookAlike = async (patient: Patient, typed: TypedDetails, answer: AllergyAnswer) => {
    const differences = findDifferences(typed, patient, today, clinic?.country).filter(
      ({changes: {name}}) => !name || !isStartOfName(name, patient.name),
    );
    const chosen = new Set(differences.filter(({fillsGap}) => fillsGap));
    const allergies = allergiesNotIn(allergiesOf(answer), patient.allergies).join(', ');
    const isConfirmed =
      differences.length === 0 ||
      (await confirm({
        title: t('lookAlikes.updateTitle', {name: patient.name}),
        text: t('lookAlikes.updateHelp'),
        confirmLabel: t('common:actions.continue'),
        cancelLabel: t('common:actions.back'),
        children: (
          <>
            {differences.map(difference => (
              <DifferenceChoice
                key={difference.field}
                patient={patient}
                difference={difference}
                onChange={isChosen =>
                  isChosen ? chosen.add(difference) : chosen.delete(difference)
                }
              />
            ))}
            {!!allergies && <Notice text={t('lookAlikes.willAdd', {allergies})} />}
          </>
        ),
      }));
    const changes = Object.assign({}, ...[...chosen].map(each => each.changes));
    return isConfirmed ? update(patient, changes, answer) : undefined;
  };

  /** The form made this record a moment ago, so whatever changed since is a correction. */
  const toRegistered = (
    patient: Patient,
    before: Registered,
    typed: TypedDetails,
    answer: AllergyAnswer,
  ) => {
    const changes: EditPatientInput = findChanges(before.details, typed)?.typed ?? {};
    const birth = ('dob' in changes || 'age' in changes) && {dob: typed.dob, age: typed.age};
    return update(
      patient,
      {...changes, ...birth},
      answer,
      allergiesNotIn(before.allergies, allergiesOf(answer)),
    );
  };

  return {toLookAlike, toRegistered};
};
