import BookOpenText from 'lucide-react-native/icons/book-open-text';
import Wallet from 'lucide-react-native/icons/wallet';

import {selectUnsettled} from '../../features/api/bills/selectBills';
import {useAppNavigation} from '../../features/navigation/useAppNavigation';
import {useAppSelector} from '../../features/redux/hooks';
import {useLayout} from '../../shared/theme/useLayout';
import {Button} from '../../shared/ui/Button';
import {IconButton} from '../../shared/ui/IconButton';
import {useTranslation} from '../../shared/ui/useTranslation';

/** Links to "To pay", with today's count, and to the cash book. */
export const MoneyLinks = ({isLabelled = false}) => {
  const {t} = useTranslation('bills');
  const {navigate} = useAppNavigation();
  const {isWide} = useLayout();
  const count = useAppSelector(
    state => selectUnsettled(state).filter(({group}) => group !== 'earlier').length,
  );
  const toPay = {icon: Wallet, label: t('toPay.open', {count}), onPress: () => navigate('ToPay')};
  const cashBook = {
    icon: BookOpenText,
    label: t('cashBook.title'),
    onPress: () => navigate('CashBook'),
  };

  return isWide || isLabelled ? (
    <>
      <Button variant="tint" isCompact {...toPay} />
      <Button variant="link" {...cashBook} />
    </>
  ) : (
    <>
      <IconButton {...toPay} count={count} />
      <IconButton {...cashBook} />
    </>
  );
};
