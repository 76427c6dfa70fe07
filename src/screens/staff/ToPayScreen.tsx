import CircleCheck from 'lucide-react-native/icons/circle-check';

import {useReportViews} from '../../features/api/audit/useReportViews';
import {billsApi, duesApi} from '../../features/api/bills/billsApi';
import {selectUnsettled} from '../../features/api/bills/selectBills';
import {
  pickShown,
  pickShownPages,
  useListSource,
  usePagedSource,
} from '../../features/cache/useSource';
import {useTimeFormats} from '../../features/clock/useTimeFormats';
import {useAppSelector} from '../../features/redux/hooks';
import {DataList} from '../../shared/ui/lists/DataList';
import {Screen} from '../../shared/ui/screen/Screen';
import {useTranslation} from '../../shared/ui/useTranslation';
import {BillRow} from '../../widgets/bills/BillRow';
import {BillSheets} from '../../widgets/bills/BillSheets';
import {useOpenBill} from '../../widgets/bills/openBill';

const UnsettledList = () => {
  const {t} = useTranslation('bills');
  const {day} = useTimeFormats();
  const openBill = useOpenBill();
  const todays = useListSource(
    billsApi.useTodaysBillsQuery(undefined, {selectFromResult: pickShown}),
  );
  const earlier = usePagedSource(
    duesApi.useDuesInfiniteQuery(undefined, {selectFromResult: pickShownPages}),
  );
  const unsettled = useAppSelector(selectUnsettled);
  useReportViews('bill', 'today', todays.items);

  return (
    <DataList
      source={{
        ...earlier,
        ...todays,
        items: todays.items && unsettled,
        refresh: () => Promise.all([todays.refresh(), earlier.refresh()]),
      }}
      keyOf={({bill}) => bill.id}
      captionOf={({bill, group}) => (group === 'earlier' ? day(bill.date) : t(`toPay.${group}`))}
      renderRow={({bill}) => <BillRow bill={bill} onPress={openBill} />}
      empty={{icon: CircleCheck, title: t('toPay.empty'), text: t('toPay.emptyHelp')}}
    />
  );
};

export const ToPayScreen = () => {
  const {t} = useTranslation('bills');
  return (
    <Screen title={t('toPay.title')}>
      <BillSheets>
        <UnsettledList />
      </BillSheets>
    </Screen>
  );
};
