import {toExtras, visitPlans} from '../../features/api/visits/visitPlan';
import {useAppSelector} from '../../features/redux/hooks';
import {DetailText} from '../../shared/ui/DetailText';
import {useTranslation} from '../../shared/ui/useTranslation';
import {useGroupText} from '../prescribing/useGroupText';

/** Names drafted tests beside Finalise, since a long draft pushes them out of view. */
export const PlanSummary = ({visitId}: {visitId: string}) => {
  const {t} = useTranslation('prescribing');
  const describe = useGroupText();
  const plan = useAppSelector(state => visitPlans.select(state, visitId));
  return (
    plan && (
      <DetailText numberOfLines={2} isCentred>
        {t('plan.also', {parts: describe(toExtras(plan))})}
      </DetailText>
    )
  );
};
