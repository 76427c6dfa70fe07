import {memo, useState} from 'react';

import type {DraftCheck} from '../../features/api/chart/useDraftCheck';
import type {PatientPast} from '../../features/api/chart/usePatientPast';
import {useAppStore} from '../../features/redux/hooks';
import {useLayout} from '../../shared/theme/useLayout';
import {Card} from '../../shared/ui/Card';
import {OrderedInVisit} from '../orders/OrderedInVisit';
import {AlwaysPrintRow} from '../prescribing/AlwaysPrintRow';
import {DraftCard} from '../prescribing/DraftCard';
import {PlanCard} from '../prescribing/PlanCard';
import type {DosedPatient} from '../prescribing/useDosedPatient';
import {AdviceCard} from '../visits/AdviceCard';
import type {VisitFieldProps} from '../visits/useTypedField';
import {FinalisedInVisit, hasFinalised} from './FinalisedInVisit';
import {SendPlanButton} from './SendPlanButton';

type VisitDraftProps = VisitFieldProps & {
  patient: DosedPatient;
  check: DraftCheck;
  past: PatientPast;
};

/** What the patient will leave with: first what is still drafted, then what has been sent. */
export const VisitDraft = memo(({patient, check, past, ...field}: VisitDraftProps) => {
  const {hasTwoPanes} = useLayout();
  const {visit, subject} = field;
  const history = past.history.known;
  const hasSent = hasFinalised(history, visit.id);
  // Read once, so that the switch stays in view after it is turned on.
  const {getState} = useAppStore();
  const [offersAlwaysPrint] = useState(() => !getState().session.member?.alwaysPrints);

  return (
    <>
      <DraftCard {...field} patient={patient} check={check} hidesWhenEmpty={hasSent} />
      <PlanCard {...field} showsDiagnosis={!hasTwoPanes} />
      <SendPlanButton {...field} />
      <FinalisedInVisit visitId={visit.id} history={history} />
      {past.chart.orderedTests.length > 0 && <OrderedInVisit {...subject} />}
      <AdviceCard {...field} isTight={!hasSent && past.current.length > 0} />
      {hasSent && offersAlwaysPrint && (
        <Card>
          <AlwaysPrintRow />
        </Card>
      )}
    </>
  );
});
