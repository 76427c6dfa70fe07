import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {shiftDate} from '../../../contract/rules/calendar';
import {type DateRange, dateRangeForm} from '../../../contract/schemas/audit';
import {useToday} from '../../features/clock/useClock';
import {space} from '../../shared/theme/metrics';
import {Button} from '../../shared/ui/Button';
import {Chip} from '../../shared/ui/Chip';
import {ChipRow} from '../../shared/ui/ChipRow';
import {FormDateField} from '../../shared/ui/fields/FormDateField';
import {Sheet} from '../../shared/ui/modals/Sheet';

const RECENT_SPANS_DAYS = [7, 30];

type DateRangeSheetProps = {onPick: (range: DateRange) => void; onClose: () => void};

export const DateRangeSheet = ({onPick, onClose}: DateRangeSheetProps) => {
  const {t} = useTranslation(['audit', 'common']);
  const today = useToday();
  const yesterday = shiftDate(today, -1);
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(dateRangeForm),
    defaultValues: {from: '', to: today},
  });
  const shortcuts = [
    {label: t('common:day.today'), from: today, to: today},
    {label: t('common:day.yesterday'), from: yesterday, to: yesterday},
    ...RECENT_SPANS_DAYS.map(days => ({
      label: t('lastDays', {days}),
      from: shiftDate(today, 1 - days),
      to: today,
    })),
  ];

  return (
    <Sheet
      title={t('filters.dates')}
      onClose={onClose}
      footer={<Button label={t('show')} onPress={handleSubmit(range => onPick(range))} />}>
      <ChipRow style={styles.shortcuts}>
        {shortcuts.map(({label, ...range}) => (
          <Chip key={label} label={label} isCompact onPress={() => onPick(range)} />
        ))}
      </ChipRow>
      <FormDateField control={control} name="from" label={t('from')} max={today} />
      <FormDateField control={control} name="to" label={t('to')} max={today} />
    </Sheet>
  );
};

const styles = StyleSheet.create({shortcuts: {marginBottom: space.gutter}});
