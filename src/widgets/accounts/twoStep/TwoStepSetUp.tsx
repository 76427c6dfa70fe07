import {useState} from 'react';

import type {ConfirmedTotp, TotpSetup} from '../../../../contract/schemas/twoStep';
import {accountRequests} from '../../../features/api/accounts/accountRequests';
import {useRequest} from '../../../features/cache/useRequest';
import {useTranslation} from '../../../shared/ui/useTranslation';
import {ConfirmPasswordSheet} from '../ConfirmPasswordSheet';
import {AuthenticatorSheet} from './AuthenticatorSheet';
import {RecoveryCodesSheet} from './RecoveryCodesSheet';

type TwoStepSetUpProps = {
  isReplacing?: boolean;
  /** Gets what opens a Member with no further code. */
  onDone: (proof: {password: string; unlockKey: string}) => unknown;
  onClose: () => void;
};

/** The password, then the authenticator's first code, then the recovery codes. */
export const TwoStepSetUp = ({isReplacing, onDone, onClose}: TwoStepSetUpProps) => {
  const {t} = useTranslation('accounts');
  const start = useRequest(accountRequests.startTotp);
  const [started, setStarted] = useState<TotpSetup & {password: string}>();
  const [confirmed, setConfirmed] = useState<ConfirmedTotp>();

  if (!started) {
    return (
      <ConfirmPasswordSheet
        title={t('twoStep.title')}
        subtitle={t('twoStep.text')}
        hasTwoStep={isReplacing}
        onSubmit={async proof => setStarted({...(await start(proof)), password: proof.password})}
        onClose={onClose}
      />
    );
  }
  if (!confirmed) {
    return <AuthenticatorSheet setup={started} onConfirmed={setConfirmed} onClose={onClose} />;
  }
  return (
    <RecoveryCodesSheet
      codes={confirmed.recoveryCodes}
      onDone={() => onDone({password: started.password, unlockKey: confirmed.unlockKey})}
    />
  );
};
