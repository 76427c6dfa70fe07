import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Mail from 'lucide-react-native/icons/mail';
import UserRound from 'lucide-react-native/icons/user-round';

import {
  type InvitePreview,
  acceptAsNewUserInput,
  acceptInviteInput,
} from '../../../contract/schemas/members';
import {signInRequests} from '../../features/api/accounts/signInRequests';
import {useRequest} from '../../features/cache/useRequest';
import {useMember} from '../../features/session/useSession';
import {TextField} from '../../shared/ui/fields/TextField';
import {Notice} from '../../shared/ui/Notice';
import {useTranslation} from '../../shared/ui/useTranslation';
import {FormChipsField} from '../forms/FormChipsField';
import {FormTextField} from '../forms/FormTextField';
import {useAppForm} from '../forms/useAppForm';
import {ForgotPasswordLink} from './ForgotPasswordLink';
import {NewPasswordField} from './NewPasswordField';
import {SecondStepField} from './SecondStepField';
import {SignInFrame} from './SignInFrame';
import {useReplaceSession} from './useReplaceSession';

type InviteStepProps = {token: string; invite: InvitePreview};

export const InviteStep = ({
  token,
  invite: {email, role, placeName, hasAccount, ownCentreName},
}: InviteStepProps) => {
  const {t} = useTranslation('accounts');
  const member = useMember();
  const takeOver = useReplaceSession();
  const accept = useRequest(signInRequests.acceptInvite);
  const schema = hasAccount ? acceptInviteInput : acceptAsNewUserInput;
  const form = useAppForm({
    schema: schema.omit({token: true}),
    defaultValues: {displayName: '', password: '', code: '', isNewCentre: false},
    keep: false,
    onSubmit: async values => takeOver(await accept({...values, token}), email),
  });
  return (
    <SignInFrame
      title={t('invite.join', {place: placeName})}
      text={t(`invite.as.${role}`)}
      form={form}
      submitLabel={t('invite.accept')}>
      {ownCentreName && (
        <FormChipsField
          form={form}
          name="isNewCentre"
          label={t('invite.ownCentre', {name: ownCentreName})}
          options={[
            {value: false, label: t('invite.sameCentre')},
            {value: true, label: t('invite.otherCentre')},
          ]}
        />
      )}
      <TextField
        readOnly
        kind="email"
        icon={Mail}
        label={t('fields.email')}
        autoComplete="username"
        value={email}
      />
      <FormTextField
        form={form}
        name="displayName"
        kind="name"
        icon={UserRound}
        label={t('fields.name')}
        hint={role === 'doctor' ? t('invite.doctorNameHint') : undefined}
        autoComplete="name"
        autoFocus
      />
      {hasAccount ? (
        <>
          <FormTextField
            form={form}
            name="password"
            kind="password"
            icon={LockKeyhole}
            label={t('fields.password')}
            hint={t('invite.existing')}
          />
          <SecondStepField form={form} name="code" />
          <ForgotPasswordLink getEmail={() => email} />
        </>
      ) : (
        <NewPasswordField form={form} name="password" />
      )}
      {member && <Notice text={t('invite.signedIn', {name: member.displayName})} />}
    </SignInFrame>
  );
};
