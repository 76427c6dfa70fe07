import {StyleSheet, View} from 'react-native';

import {PAYMENT_METHODS} from '../../../contract/schemas/bills';
import {useMoney} from '../../features/api/bills/useBills';
import type {ShownCashBook} from '../../features/api/cashBook/useCashBook';
import {space} from '../../shared/theme/metrics';
import {GroupedCard} from '../../shared/ui/GroupedCard';
import {useTranslation} from '../../shared/ui/useTranslation';
import {AmountRow} from '../bills/AmountRow';

const SHARES = ['byDoctor', 'byTaker'] as const;

export const TakingsCards = ({book}: {book: ShownCashBook}) => {
  const {t} = useTranslation('bills');
  const {money} = useMoney();
  const {refunded} = book;

  return (
    <View style={styles.cards}>
      <GroupedCard variant="text" caption={t('cashBook.takings')} style={styles.whole}>
        {PAYMENT_METHODS.map(method => (
          <AmountRow
            key={method}
            label={t(`methods.${method}`)}
            amount={money(book.byMethod[method])}
          />
        ))}
        <AmountRow
          isTotal
          label={t('total')}
          detail={refunded > 0 ? t('cashBook.afterRefunds', {amount: money(refunded)}) : undefined}
          amount={money(book.total)}
        />
      </GroupedCard>
      {book.payments.length > 0 &&
        SHARES.map(share => (
          <GroupedCard
            key={share}
            variant="text"
            caption={t(`cashBook.${share}`)}
            style={styles.half}>
            {book[share].map(({id, name, amount, cash}) => (
              <AmountRow
                key={id}
                label={name}
                detail={
                  share === 'byTaker' ? t('cashBook.inCash', {amount: money(cash)}) : undefined
                }
                amount={money(amount)}
              />
            ))}
          </GroupedCard>
        ))}
    </View>
  );
};

const styles = StyleSheet.create({
  cards: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: space.md},
  whole: {width: '100%'},
  half: {flexGrow: 1, flexShrink: 1, flexBasis: 300},
});
