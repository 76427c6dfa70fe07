import {useState} from 'react';

import {isClinical} from '../../../contract/rules/needsPasswordToSwitch';
import type {Account} from '../../../contract/schemas/members';
import {formatPhone} from '../../features/localisation/formatPhone';
import {useAppNavigation} from '../../features/navigation/useAppNavigation';
import {useMember} from '../../features/session/useSession';
import {Card} from '../../shared/ui/Card';
import {SettingsRow} from '../../shared/ui/rows/SettingsRow';
import {useTranslation} from '../../shared/ui/useTranslation';
import {ChangePasswordSheet} from './ChangePasswordSheet';
import {OwnPhoneSheet} from './OwnPhoneSheet';
import {TwoStepSheets} from './twoStep/TwoStepSheets';

export const SignInDetailsCard = ({account: {email, phone, twoStep}}: {account: Account}) => {
  const {t} = useTranslation(['accounts', 'common']);
  const navigation = useAppNavigation();
  const role = useMember()?.role;
  const [editing, setEditing] = useState<'phone' | 'password' | 'twoStep'>();
  const handleClose = () => setEditing(undefined);
  return (
    <>
      <Card variant="rows">
        {!!email && <SettingsRow label={t('fields.email')} value={email} />}
        <SettingsRow
          label={t('fields.phone')}
          value={formatPhone(phone)}
          placeholder={t('common:states.notSet')}
          onPress={email ? () => setEditing('phone') : undefined}
        />
        {!!email && (
          <>
            <SettingsRow label={t('password.title')} onPress={() => setEditing('password')} />
            {(isClinical(role) || twoStep) && (
              <SettingsRow
                label={t('twoStep.title')}
                value={
                  twoStep ? t('twoStep.on', {count: twoStep.recoveryCodesLeft}) : t('twoStep.off')
                }
                onPress={() => setEditing('twoStep')}
              />
            )}
          </>
        )}
        <SettingsRow label={t('sessions.title')} onPress={() => navigation.navigate('Sessions')} />
      </Card>
      {editing === 'phone' && <OwnPhoneSheet hasPhone={phone !== null} onClose={handleClose} />}
      {editing === 'password' && <ChangePasswordSheet onClose={handleClose} />}
      {editing === 'twoStep' && <TwoStepSheets isOn={Boolean(twoStep)} onClose={handleClose} />}
    </>
  );
};
