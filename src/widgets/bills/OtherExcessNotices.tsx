import {shallowEqual} from 'react-redux';

import {formatMoney} from '../../../contract/rules/money/currency';
import {selectBillsOf} from '../../features/api/bills/selectBills';
import type {ShownBill} from '../../features/api/bills/shownBill';
import {useFormats} from '../../features/localisation/useFormats';
import {useAppSelector} from '../../features/redux/hooks';
import {Notice} from '../../shared/ui/Notice';
import {useTranslation} from '../../shared/ui/useTranslation';
import {useOpenBill} from './openBill';

/** What the clinic holds on the patient's other bills, so that they are not asked to pay twice. */
export const OtherExcessNotices = ({bill}: {bill: ShownBill}) => {
  const {t} = useTranslation('bills');
  const {date} = useFormats();
  const openBill = useOpenBill();
  const others = useAppSelector(
    state => selectBillsOf(state, bill.patientId).filter(({id, due}) => due < 0 && id !== bill.id),
    shallowEqual,
  );

  return others.map(other => (
    <Notice
      key={other.id}
      tone="warning"
      text={t('otherExcess', {
        amount: formatMoney(-other.due, other.currency),
        date: date(other.date),
      })}
      action={{label: t('openBill'), onPress: () => openBill?.(other)}}
    />
  ));
};
