import {View} from 'react-native';

import {formatMoney} from '../../../contract/rules/money/currency';
import {toUpiLink, UPI_CURRENCY} from '../../../contract/rules/money/upi';
import {useClinic} from '../../features/api/clinic/useClinic';
import {Text} from '../../shared/ui/Text';
import {useTranslation} from '../../shared/ui/useTranslation';
import {QrCode} from '../tokenLink/QrCode';

export const UpiCode = ({amount}: {amount: number}) => {
  const {t} = useTranslation('bills');
  const clinic = useClinic();
  const upiId = clinic?.fees?.upiId;
  if (!upiId || clinic.currency !== UPI_CURRENCY) {
    return null;
  }
  return (
    <View>
      <QrCode
        text={toUpiLink({upiId, name: clinic.name, amount})}
        label={t('pay.qr', {amount: formatMoney(amount, UPI_CURRENCY)})}
      />
      <Text variant="small" tone="secondary" isCentred>
        {t('pay.qrHelp', {upiId})}
      </Text>
    </View>
  );
};
