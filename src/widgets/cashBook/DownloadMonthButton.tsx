import Download from 'lucide-react-native/icons/download';

import {useFormats} from '../../features/localisation/useFormats';
import {Button} from '../../shared/ui/Button';
import {useTranslation} from '../../shared/ui/useTranslation';
import {useDownload} from '../exports/useDownload';

export const DownloadMonthButton = ({date}: {date: string}) => {
  const {t} = useTranslation('bills');
  const month = useFormats().month(date);
  const {downloadCashBook} = useDownload();
  return (
    <Button
      variant="link"
      icon={Download}
      label={t('cashBook.download', {month})}
      onPress={() => downloadCashBook(date)}
    />
  );
};
