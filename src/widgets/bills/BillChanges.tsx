import {formatMoney} from '../../../contract/rules/money/currency';
import type {Bill} from '../../../contract/schemas/bills';
import {billsApi} from '../../features/api/bills/billsApi';
import {pickShown} from '../../features/cache/useSource';
import {useTimeFormats} from '../../features/clock/useTimeFormats';
import {Text} from '../../shared/ui/Text';
import {useTranslation} from '../../shared/ui/useTranslation';

/** Who changed the bill and when, and what it came to before. */
export const BillChanges = ({bill: {id, currency}}: {bill: Bill}) => {
  const {t} = useTranslation('bills');
  const {dayAndTime} = useTimeFormats();
  const {currentData} = billsApi.useBillChangesQuery({id}, {selectFromResult: pickShown});
  const lines = currentData?.items.map(({at, memberName, before}) =>
    [t('changedFrom', {amount: formatMoney(before.total, currency)}), memberName, dayAndTime(at)]
      .filter(Boolean)
      .join(' · '),
  );

  return (
    !!lines?.length && (
      <Text variant="small" tone="secondary" isCentred>
        {lines.join('\n')}
      </Text>
    )
  );
};
