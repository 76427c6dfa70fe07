import {memo} from 'react';

import {mergeItems} from '../../../contract/rules/prescribing/mergeItems';
import type {Visit} from '../../../contract/schemas/visits';
import type {ShownPrescription} from '../../features/api/prescriptions/prescriptionsApi';
import {dateOfPrescription, isWithdrawn} from '../../features/api/prescriptions/useHistory';
import {typedText} from '../../features/api/visits/typedText';
import type {VisitSubject} from '../../features/api/visits/visitWrites';
import {useAppSelector} from '../../features/redux/hooks';
import {AfterPaint} from '../../shared/ui/AfterPaint';
import {MedicineSearch} from './MedicineSearch';
import {QuickPicks} from './QuickPicks';
import {RepeatLastRow} from './RepeatLastRow';
import type {DosedPatient} from './useDosedPatient';
import {useDraftList} from './useDraftList';
import {usePickMedicine} from './usePickMedicine';

type PrescribePanelProps = {
  subject: VisitSubject;
  visit: Visit;
  patient: DosedPatient;
  history: readonly ShownPrescription[];
};

/** The last earlier visit's prescriptions as one. If two have the same medicine, the later dose counts. */
const findLastPrescribed = (history: readonly ShownPrescription[], openVisitId: string) => {
  const [last, ...earlier] = history.filter(
    past => past.visitId !== openVisitId && !isWithdrawn(past),
  );
  const ofSameVisit = earlier
    .filter(past => past.visitId === last?.visitId)
    .flatMap(past => past.items);
  return last && {date: dateOfPrescription(last), items: mergeItems(last.items, ofSameVisit).items};
};

export const PrescribePanel = memo(({subject, visit, patient, history}: PrescribePanelProps) => {
  const {propose, take, pick, addItems, doseSheet} = usePickMedicine(
    useDraftList(subject),
    patient,
  );
  const diagnosis =
    useAppSelector(state => typedText.select(state, visit.id)?.diagnosis) ?? visit.diagnosis;
  const last = findLastPrescribed(history, visit.id);

  return (
    <>
      <MedicineSearch patient={patient} propose={propose} onTake={take}>
        {last && <RepeatLastRow {...last} onPress={() => addItems(last.items)} />}
        <AfterPaint>
          <QuickPicks patient={patient} diagnosis={diagnosis} onPick={pick} onAddItems={addItems} />
        </AfterPaint>
      </MedicineSearch>
      {doseSheet}
    </>
  );
});
