import Printer from 'lucide-react-native/icons/printer';

import {hideLinkSecret} from '../../../contract/privateAddresses';
import type {WaitEntry} from '../../../contract/schemas/queue';
import {useFormats} from '../../features/localisation/useFormats';
import {useSession} from '../../features/session/useSession';
import {useToaster} from '../../features/toasts/useToaster';
import {useDevice} from '../../shared/device/useDevice';
import {Button} from '../../shared/ui/Button';
import {useTranslation} from '../../shared/ui/useTranslation';
import {QrLinkSheet} from './QrLinkSheet';

type TokenSlipSheetProps = {
  entry: Pick<WaitEntry, 'token' | 'linkKey' | 'doctorId' | 'date'>;
  onClose: () => void;
};

export const TokenSlipSheet = ({entry, onClose}: TokenSlipSheetProps) => {
  const {t} = useTranslation('wait');
  const {weekdayDate} = useFormats();
  const {serverUrl, output} = useDevice();
  const {clinic} = useSession();
  const toaster = useToaster();
  const link = hideLinkSecret(`${serverUrl}/app/t/${entry.linkKey}`);
  const doctorName = clinic?.doctors.find(({id}) => id === entry.doctorId)?.displayName ?? '';

  const handlePrint = () =>
    output
      .printSlip({
        title: clinic?.name ?? '',
        subtitle: doctorName,
        figureLabel: t('token'),
        figure: String(entry.token),
        link,
        notes: [t('slip.scan'), weekdayDate(entry.date)],
      })
      .catch(toaster.problem);

  return (
    <QrLinkSheet
      title={t('tokenNumber', {token: entry.token})}
      subtitle={doctorName}
      link={link}
      help={t('slip.scan')}
      action={<Button icon={Printer} label={t('slip.print')} onPress={handlePrint} />}
      onClose={onClose}
    />
  );
};
