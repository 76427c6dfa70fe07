import {useState} from 'react';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldOff from 'lucide-react-native/icons/shield-off';

import {isClinical} from '../../../../contract/rules/needsPasswordToSwitch';
import {accountRequests} from '../../../features/api/accounts/accountRequests';
import {useClinic} from '../../../features/api/clinic/useClinic';
import {useRequest} from '../../../features/cache/useRequest';
import {useMember} from '../../../features/session/useSession';
import {useToaster} from '../../../features/toasts/useToaster';
import {Sheet} from '../../../shared/ui/modals/Sheet';
import {Notice} from '../../../shared/ui/Notice';
import {SettingsRow} from '../../../shared/ui/rows/SettingsRow';
import {useTranslation} from '../../../shared/ui/useTranslation';
import {ConfirmPasswordSheet} from '../ConfirmPasswordSheet';
import {TwoStepSetUp} from './TwoStepSetUp';

/** Sets two-step sign-in up or, where it is on, offers to replace or remove it. */
export const TwoStepSheets = ({isOn, onClose}: {isOn: boolean; onClose: () => void}) => {
  const {t} = useTranslation('accounts');
  const toaster = useToaster();
  const clinic = useClinic();
  const role = useMember()?.role;
  const remove = useRequest(accountRequests.removeTotp);
  const [task, setTask] = useState<'choose' | 'setUp' | 'replace' | 'remove'>(
    isOn ? 'choose' : 'setUp',
  );

  if (task === 'choose') {
    return (
      <Sheet title={t('twoStep.title')} onClose={onClose}>
        <SettingsRow
          icon={RefreshCw}
          label={t('twoStep.replace')}
          onPress={() => setTask('replace')}
        />
        {clinic?.requiresTwoStep && isClinical(role) ? (
          <Notice text={t('twoStep.staysOn', {place: clinic.name})} />
        ) : (
          <SettingsRow
            icon={ShieldOff}
            label={t('twoStep.remove')}
            onPress={() => setTask('remove')}
          />
        )}
      </Sheet>
    );
  }
  if (task === 'remove') {
    return (
      <ConfirmPasswordSheet
        hasTwoStep
        title={t('twoStep.title')}
        submitLabel={t('twoStep.remove')}
        onSubmit={async proof => {
          await remove(proof);
          toaster.success(t('twoStep.removed'));
          onClose();
        }}
        onClose={onClose}
      />
    );
  }
  return <TwoStepSetUp isReplacing={task === 'replace'} onDone={onClose} onClose={onClose} />;
};
