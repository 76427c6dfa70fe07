import {memo} from 'react';

import type {Visit} from '../../../contract/schemas/visits';
import type {ShownPrescription} from '../../features/api/prescriptions/prescriptionsApi';
import {isWithdrawn} from '../../features/api/prescriptions/useHistory';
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

export const PrescribePanel = memo(({subject, visit, patient, history}: PrescribePanelProps) => {
  const {propose, take, pick, addItems, doseSheet} = usePickMedicine(
    useDraftList(subject),
    patient,
  );
  const diagnosis =
    useAppSelector(state => typedText.select(state, visit.id)?.diagnosis) ?? visit.diagnosis;
  const last = history.find(past => past.visitId !== visit.id && !isWithdrawn(past));

  return (
    <>
      <MedicineSearch patient={patient} propose={propose} onTake={take}>
        {last && <RepeatLastRow last={last} onPress={() => addItems(last.items)} />}
        <AfterPaint>
          <QuickPicks patient={patient} diagnosis={diagnosis} onPick={pick} onAddItems={addItems} />
        </AfterPaint>
      </MedicineSearch>
      {doseSheet}
    </>
  );
});
