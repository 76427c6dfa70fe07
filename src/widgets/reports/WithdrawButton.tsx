import {type Report, withdrawalInput} from '../../../contract/schemas/reports';
import {withdrawReport} from '../../features/api/reports/reportWrites';
import {useAppNavigation} from '../../features/navigation/useAppNavigation';
import {useSend} from '../../features/outbox/useSend';
import {useMember} from '../../features/session/useSession';
import {useToaster} from '../../features/toasts/useToaster';
import {Button} from '../../shared/ui/Button';
import {useTranslation} from '../../shared/ui/useTranslation';
import {EditSheet} from '../forms/EditSheet';
import {useKeptSheet} from '../forms/useReopen';

export const WithdrawButton = ({report}: {report: Report}) => {
  const {t} = useTranslation('centres', {keyPrefix: 'withdrawal'});
  const navigation = useAppNavigation();
  const send = useSend();
  const toaster = useToaster();
  const role = useMember()?.role;
  const [isAsking, setIsAsking] = useKeptSheet(['withdrawal', report.id]);
  const {orderId} = report;
  const mayWithdraw =
    !report.withdrawnAt && role !== 'patient' && (role !== 'staff' || !report.centreId);

  const handleWithdraw = async (reason: string) => {
    if (await send(withdrawReport({report, reason}))) {
      toaster.success(t('done'));
    }
    if (role === 'centre' && orderId) {
      navigation.popTo('Order', {orderId});
    }
  };

  return (
    <>
      {mayWithdraw && (
        <Button variant="link" label={t('action')} onPress={() => setIsAsking(true)} />
      )}
      <EditSheet
        isOpen={isAsking}
        title={t('title')}
        label={t('reason')}
        field={{hint: t('help')}}
        keep={{id: ['withdrawal', report.id], about: report.title}}
        schema={withdrawalInput.shape.reason}
        saveLabel={t('action')}
        onSave={handleWithdraw}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
};
