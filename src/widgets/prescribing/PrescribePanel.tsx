import {memo, useCallback} from 'react';

import {listToDispense} from '../../../contract/rules/prescribing/givenHere';
import {mergeItems} from '../../../contract/rules/prescribing/mergeItems';
import type {Group} from '../../../contract/schemas/groups';
import type {Visit} from '../../../contract/schemas/visits';
import type {DraftCheck} from '../../features/api/chart/useDraftCheck';
import type {ShownPrescription} from '../../features/api/prescriptions/prescriptionsApi';
import {dateOfPrescription, isWithdrawn} from '../../features/api/prescriptions/useHistory';
import {selectDiagnosis} from '../../features/api/visits/typedText';
import type {VisitSubject} from '../../features/api/visits/visitWrites';
import {useAppSelector} from '../../features/redux/hooks';
import {AfterPaint} from '../../shared/ui/AfterPaint';
import {MedicineSearch} from './MedicineSearch';
import {QuickPicks} from './QuickPicks';
import {RepeatLastRow} from './RepeatLastRow';
import {useApplyGroup} from './useApplyGroup';
import type {DosedPatient} from './useDosedPatient';
import {useDraftList} from './useDraftList';
import {usePickMedicine} from './usePickMedicine';

type PrescribePanelProps = {
  subject: VisitSubject;
  visit: Visit;
  patient: DosedPatient;
  history: readonly ShownPrescription[];
  findStop: DraftCheck['findStop'];
};

/** The last earlier visit's prescriptions as one. If two have the same medicine, the later dose counts. */
const findLastPrescribed = (history: readonly ShownPrescription[], openVisitId: string) => {
  const [last, ...earlier] = history
    .map(past => ({...past, items: listToDispense(past.items)}))
    .filter(past => past.visitId !== openVisitId && !isWithdrawn(past) && past.items.length > 0);
  const ofSameVisit = earlier
    .filter(past => past.visitId === last?.visitId)
    .flatMap(past => past.items);
  return last && {date: dateOfPrescription(last), items: mergeItems(last.items, ofSameVisit).items};
};

export const PrescribePanel = memo(
  ({subject, visit, patient, history, findStop}: PrescribePanelProps) => {
    const {propose, take, pick, addItems, doseSheet} = usePickMedicine(
      useDraftList(subject),
      patient,
    );
    const applyGroup = useApplyGroup(visit);
    const pickGroup = useCallback(
      (group: Group) => {
        addItems(group.items, group.id);
        applyGroup(group);
      },
      [addItems, applyGroup],
    );
    const diagnosis = useAppSelector(state => selectDiagnosis(state, visit));
    const last = findLastPrescribed(history, visit.id);
    const items = last?.items.filter(item => !findStop(item.medicineId)) ?? [];

    return (
      <>
        <MedicineSearch patient={patient} propose={propose} onTake={take}>
          {last && items.length > 0 && (
            <RepeatLastRow date={last.date} items={items} onPress={() => addItems(items)} />
          )}
          <AfterPaint>
            <QuickPicks
              patient={patient}
              diagnosis={diagnosis}
              onPick={pick}
              onPickGroup={pickGroup}
            />
          </AfterPaint>
        </MedicineSearch>
        {doseSheet}
      </>
    );
  },
);
