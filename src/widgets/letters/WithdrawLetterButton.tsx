import {type Letter, withdrawLetterInput} from '../../../contract/schemas/letters';
import {withdrawLetter} from '../../features/api/letters/letterWrites';
import {useToday} from '../../features/clock/useClock';
import {useSend} from '../../features/outbox/useSend';
import {useMember} from '../../features/session/useSession';
import {Button} from '../../shared/ui/Button';
import {useTranslation} from '../../shared/ui/useTranslation';
import {EditSheet} from '../forms/EditSheet';
import {useKeptSheet} from '../forms/useReopen';

export const WithdrawLetterButton = ({letter: {id, patientId, patient}}: {letter: Letter}) => {
  const {t} = useTranslation('letters', {keyPrefix: 'withdrawal'});
  const send = useSend();
  const date = useToday();
  const doctorName = useMember()?.displayName ?? '';
  const [isAsking, setIsAsking] = useKeptSheet(['letterWithdrawal', id]);

  return (
    <>
      <Button variant="link" label={t('action')} onPress={() => setIsAsking(true)} />
      <EditSheet
        isOpen={isAsking}
        title={t('title')}
        label={t('reason')}
        field={{hint: t('help')}}
        keep={{id: ['letterWithdrawal', id], about: patient.name}}
        schema={withdrawLetterInput.shape.reason}
        saveLabel={t('action')}
        onSave={reason =>
          send(withdrawLetter({id, patientId, patient, withdrawal: {date, doctorName, reason}}))
        }
        onClose={() => setIsAsking(false)}
      />
    </>
  );
};
