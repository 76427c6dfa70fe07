import MailCheck from 'lucide-react-native/icons/mail-check';

import {EmptyState} from '../../shared/ui/EmptyState';
import {useTranslation} from '../../shared/ui/useTranslation';
import {SignInFrame} from './SignInFrame';

type MailSentStepProps = {text: string; onCorrect: () => void};

export const MailSentStep = ({text, onCorrect}: MailSentStepProps) => {
  const {t} = useTranslation('accounts');
  return (
    <SignInFrame title={t('mailSent.title')} text={text}>
      <EmptyState
        icon={MailCheck}
        text={t('mailSent.help')}
        action={{label: t('mailSent.correct'), onPress: onCorrect}}
      />
    </SignInFrame>
  );
};
