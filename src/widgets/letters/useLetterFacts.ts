import {shallowEqual} from 'react-redux';

import {toPrintedItem} from '../../../contract/rules/directions/toPrintedItem';
import {joinPresent} from '../../../contract/rules/directions/wording/phrases';
import type {LetterFacts} from '../../../contract/rules/letters/fillLetter';
import type {Patient} from '../../../contract/schemas/patients';
import type {PrescriptionItem} from '../../../contract/schemas/prescriptions';
import type {Visit} from '../../../contract/schemas/visits';
import {type TakenNow, usePatientPast} from '../../features/api/chart/usePatientPast';
import {isWithdrawn} from '../../features/api/prescriptions/useHistory';
import {selectVisitAsTyped} from '../../features/api/visits/typedText';
import {useAppSelector} from '../../features/redux/hooks';

export const useLetterFacts = (patient: Patient, stored: Visit) => {
  const {chart, current, history, vitals, labValues, findMedicine} = usePatientPast(patient.id);
  const visit = useAppSelector(state => selectVisitAsTyped(state, stored), shallowEqual);

  // A sent item keeps the wording that it was signed with.
  const word = (item: PrescriptionItem) => ({
    ...toPrintedItem(item, findMedicine(item.medicineId)),
    ...item,
  });
  // A medicine from elsewhere has no number of days to state.
  const wordTaken = (item: TakenNow) => {
    const typed = joinPresent([item.dose, item.frequency], ', ');
    return {...word(item), ...(!item.prescriptionId && {wording: {en: typed, hi: typed}})};
  };

  const facts: LetterFacts = {
    patient,
    visit,
    conditions: chart.conditions,
    vitals,
    given: history.known
      .filter(each => each.visitId === visit.id && !isWithdrawn(each))
      .flatMap(({items}) => items.filter(item => item.isGivenHere).map(word)),
    medicines: current.map(wordTaken),
    labValues: labValues.valid,
  };
  return {facts, isChartKnown: chart.isKnown};
};
