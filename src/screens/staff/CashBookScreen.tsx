import BookOpenText from 'lucide-react-native/icons/book-open-text';
import {useState} from 'react';

import {useCashBook} from '../../features/api/cashBook/useCashBook';
import {selectOpenFrom} from '../../features/api/queue/selectQueue';
import {useToday} from '../../features/clock/useClock';
import {useFormats} from '../../features/localisation/useFormats';
import {useAppSelector} from '../../features/redux/hooks';
import {useMember} from '../../features/session/useSession';
import {Button} from '../../shared/ui/Button';
import {DataList} from '../../shared/ui/lists/DataList';
import {Gutter} from '../../shared/ui/screen/Gutter';
import {Screen} from '../../shared/ui/screen/Screen';
import {SegmentedTabs} from '../../shared/ui/SegmentedTabs';
import {useTranslation} from '../../shared/ui/useTranslation';
import {BillSheets} from '../../widgets/bills/BillSheets';
import {CashEntryRow} from '../../widgets/cashBook/CashEntryRow';
import {CloseDaySheet} from '../../widgets/cashBook/CloseDaySheet';
import {ClosingCard} from '../../widgets/cashBook/ClosingCard';
import {DownloadMonthButton} from '../../widgets/cashBook/DownloadMonthButton';
import {DuesCard} from '../../widgets/cashBook/DuesCard';
import {ReductionsCard} from '../../widgets/cashBook/ReductionsCard';
import {TakingsCards} from '../../widgets/cashBook/TakingsCards';
import {useReopen} from '../../widgets/forms/useReopen';
import {PeriodStepper} from '../../widgets/summary/PeriodStepper';

export const CashBookScreen = () => {
  const {t} = useTranslation('bills');
  const {day, weekdayDate} = useFormats();
  const today = useToday();
  const isAdmin = useMember()?.isAdmin;
  const [chosenDate, setChosenDate] = useState<string>();
  const [isClosing, setIsClosing] = useState(false);
  // Until 04:00 this is yesterday, the day that a desk working late has to close.
  const openFrom = useAppSelector(selectOpenFrom);
  const date = chosenDate && (isAdmin || chosenDate >= openFrom) ? chosenDate : openFrom;
  const source = useCashBook(date);
  const book = source.data;
  const lastClosing = book?.closings.at(-1);
  useReopen<string>(['closeDay'], closedDate => {
    setChosenDate(closedDate);
    setIsClosing(true);
  });

  return (
    <Screen
      title={t('cashBook.title')}
      subtitle={isAdmin ? undefined : weekdayDate(date)}
      footer={
        book && (
          <Button
            label={t(lastClosing ? 'closing.again' : 'closing.close')}
            variant={lastClosing ? 'tint' : 'gradient'}
            onPress={() => setIsClosing(true)}
          />
        )
      }>
      <BillSheets>
        <DataList
          source={{...source, items: book?.payments}}
          keyOf={entry => entry.id}
          captionOf={() => t('cashBook.payments')}
          renderRow={entry => <CashEntryRow entry={entry} />}
          empty={{icon: BookOpenText, title: t('cashBook.empty'), text: t('cashBook.emptyHelp')}}
          header={
            <>
              {isAdmin && (
                <Gutter>
                  <PeriodStepper period="day" date={date} onChange={setChosenDate} />
                  <DownloadMonthButton date={date} />
                </Gutter>
              )}
              {!isAdmin && openFrom < today && (
                <Gutter>
                  <SegmentedTabs
                    options={[openFrom, today].map(value => ({value, label: day(value, today)}))}
                    value={date}
                    onChange={setChosenDate}
                  />
                </Gutter>
              )}
              {book?.closings.map(closing => (
                <ClosingCard
                  key={closing.id}
                  closing={closing}
                  cashNow={closing === lastClosing ? book.byMethod.cash : undefined}
                />
              ))}
              {book && <TakingsCards book={book} />}
              {!!book?.dues.length && <DuesCard key={date} dues={book.dues} />}
              {!!book?.reduced.length && <ReductionsCard bills={book.reduced} />}
            </>
          }
        />
      </BillSheets>
      {isClosing && book && (
        <CloseDaySheet
          date={date}
          expected={book.byMethod.cash}
          onClose={() => setIsClosing(false)}
        />
      )}
    </Screen>
  );
};
