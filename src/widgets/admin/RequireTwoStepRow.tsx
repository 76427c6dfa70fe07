import {useClinic} from '../../features/api/clinic/useClinic';
import {memberRequests} from '../../features/api/members/memberRequests';
import {useRequest} from '../../features/cache/useRequest';
import {useToaster} from '../../features/toasts/useToaster';
import {useConfirm} from '../../shared/ui/modals/useConfirm';
import {SwitchRow} from '../../shared/ui/rows/SwitchRow';
import {useTranslation} from '../../shared/ui/useTranslation';

export const RequireTwoStepRow = () => {
  const {t} = useTranslation('admin');
  const toaster = useToaster();
  const confirm = useConfirm();
  const requireTwoStep = useRequest(memberRequests.requireTwoStep);
  const isOn = useClinic()?.requiresTwoStep ?? false;

  const handleChange = async (isRequired: boolean) => {
    const question = {
      title: t('members.requireTwoStep'),
      text: t('members.requireTwoStepText'),
      confirmLabel: t('members.require'),
    };
    if (!isRequired || (await confirm(question))) {
      await requireTwoStep({isRequired}).catch(toaster.problem);
    }
  };

  return (
    <SwitchRow
      label={t('members.requireTwoStep')}
      detail={t('members.requireTwoStepDetail')}
      isOn={isOn}
      onChange={handleChange}
    />
  );
};
