import Trash from 'lucide-react-native/icons/trash';

import type {Visit} from '../../../contract/schemas/visits';
import {selectHasDraftItems} from '../../features/api/prescriptions/selectDrafts';
import {selectVisitAsTyped} from '../../features/api/visits/typedText';
import {visitPlans} from '../../features/api/visits/visitPlan';
import {useAppSelector} from '../../features/redux/hooks';
import {Button} from '../../shared/ui/Button';
import {DetailText} from '../../shared/ui/DetailText';
import {Dialog} from '../../shared/ui/modals/Dialog';
import {Notice} from '../../shared/ui/Notice';
import {useTranslation} from '../../shared/ui/useTranslation';
import {selectReferrals} from '../prescribing/sendPlan';
import {useGroupText} from '../prescribing/useGroupText';

type UnsentDraftDialogProps = {
  visit: Visit;
  onSend: () => unknown;
  onDiscard: () => unknown;
  onClose: () => void;
};

/** Asked at Finish, so that nothing drafted is sent or dropped without the doctor's word. */
export const UnsentDraftDialog = ({visit, onSend, onDiscard, onClose}: UnsentDraftDialogProps) => {
  const {t} = useTranslation(['prescribing', 'centres', 'common']);
  const describe = useGroupText();
  const hasItems = useAppSelector(state => selectHasDraftItems(state, visit.id));
  const referrals = useAppSelector(state => selectReferrals(state, visit.id));
  const followUp = useAppSelector(state => visitPlans.select(state, visit.id)?.followUp);
  const hasText = useAppSelector(state => {
    const {diagnosis, advice} = selectVisitAsTyped(state, visit);
    return Boolean(diagnosis || advice);
  });
  const planned = [
    ...referrals.map(({centre, tests}) =>
      [
        centre?.name ?? t('centres:order.anyLab'),
        tests.map(({testType}) => testType).join(', '),
      ].join(': '),
    ),
    describe({followUpInterval: followUp?.interval}),
  ].filter(Boolean);

  return (
    <Dialog
      title={t('consultation.unsentTitle')}
      text={t(hasItems ? 'consultation.unsentText' : 'plan.unsentText')}
      confirmLabel={t(hasItems ? 'consultation.finalise' : 'plan.sendNow')}
      cancelLabel={t('warnings.goBack')}
      onConfirm={onSend}
      onClose={onClose}>
      {planned.length > 0 && <Notice tone="neutral" text={planned.join('\n')} />}
      <Button variant="link" icon={Trash} label={t('common:actions.discard')} onPress={onDiscard} />
      {hasText && <DetailText isCentred>{t('plan.textStays')}</DetailText>}
    </Dialog>
  );
};
