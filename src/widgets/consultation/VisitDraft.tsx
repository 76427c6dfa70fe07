import type {DraftCheck} from '../../features/api/chart/useDraftCheck';
import type {PatientPast} from '../../features/api/chart/usePatientPast';
import {useLayout} from '../../shared/theme/useLayout';
import {OrderedInVisit} from '../orders/OrderedInVisit';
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
export const VisitDraft = ({patient, check, past, ...field}: VisitDraftProps) => {
  const {hasTwoPanes} = useLayout();
  const {visit, subject} = field;
  const history = past.history.known;

  return (
    <>
      <DraftCard
        {...field}
        patient={patient}
        check={check}
        hidesWhenEmpty={hasFinalised(history, visit.id)}
      />
      <PlanCard {...field} showsDiagnosis={!hasTwoPanes} />
      <SendPlanButton {...field} />
      <FinalisedInVisit visitId={visit.id} history={history} />
      {past.chart.orderedTests.length > 0 && <OrderedInVisit {...subject} />}
      <AdviceCard {...field} />
    </>
  );
};
