import {selectHasDraftItems} from '../../features/api/prescriptions/selectDrafts';
import {type VisitPlan, visitPlans} from '../../features/api/visits/visitPlan';
import {useAppDispatch, useAppSelector} from '../../features/redux/hooks';
import {useToaster} from '../../features/toasts/useToaster';
import {Button} from '../../shared/ui/Button';
import {Gutter} from '../../shared/ui/screen/Gutter';
import {useTranslation} from '../../shared/ui/useTranslation';
import {sendPlan} from '../prescribing/sendPlan';
import type {VisitFieldProps} from '../visits/useTypedField';

const partsOf = ({tests, followUp}: VisitPlan) => {
  const withTests = followUp ? 'both' : 'tests';
  return tests.length > 0 ? withTests : 'followUp';
};

/** Finalise sends drafted tests and a follow-up too. This does it for a visit with no medicine. */
export const SendPlanButton = ({visit, subject}: VisitFieldProps) => {
  const {t} = useTranslation('prescribing');
  const dispatch = useAppDispatch();
  const toaster = useToaster();
  const plan = useAppSelector(
    state => !selectHasDraftItems(state, visit.id) && visitPlans.select(state, visit.id),
  );

  return (
    plan && (
      <Gutter>
        <Button
          variant="tint"
          label={t(`plan.send.${partsOf(plan)}`)}
          onPress={() => dispatch(sendPlan(subject)).catch(toaster.problem)}
        />
      </Gutter>
    )
  );
};
