import type {GroupExtras} from '../../../contract/schemas/groups';
import {useTranslation} from '../../shared/ui/useTranslation';

/** Names what a group carries beside its medicines. */
export const useGroupText = () => {
  const {t} = useTranslation(['prescribing', 'followUps']);
  return ({diagnosis, tests, advice, followUpInterval}: Partial<GroupExtras>) =>
    [
      diagnosis,
      tests?.join(', '),
      advice && t('advice.label'),
      followUpInterval &&
        t('plan.followUpIn', {interval: t(`followUps:intervals.${followUpInterval}`)}),
    ]
      .filter(Boolean)
      .join(' · ');
};
