import {StyleSheet} from 'react-native';

import {shiftDate} from '../../../contract/rules/calendar';
import {type DateRange, dateRangeForm} from '../../../contract/schemas/audit';
import {useToday} from '../../features/clock/useClock';
import {space} from '../../shared/theme/metrics';
import {Chip} from '../../shared/ui/Chip';
import {ChipRow} from '../../shared/ui/ChipRow';
import {useTranslation} from '../../shared/ui/useTranslation';
import {FormDateField} from '../forms/FormDateField';
import {FormSheet} from '../forms/FormSheet';
import {useAppForm} from '../forms/useAppForm';

const RECENT_SPANS_DAYS = [7, 30];

type DateRangeSheetProps = {onPick: (range: DateRange) => void; onClose: () => void};

export const DateRangeSheet = ({onPick, onClose}: DateRangeSheetProps) => {
  const {t} = useTranslation(['audit', 'common']);
  const today = useToday();
  const yesterday = shiftDate(today, -1);
  const form = useAppForm({
    schema: dateRangeForm,
    defaultValues: {from: '', to: today},
    keep: false,
    onSubmit: onPick,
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
    <FormSheet
      title={t('filters.dates')}
      form={form}
      isDirty={false}
      submitLabel={t('show')}
      cancelLabel={null}
      onClose={onClose}>
      <ChipRow style={styles.shortcuts}>
        {shortcuts.map(({label, ...range}) => (
          <Chip key={label} label={label} isCompact onPress={() => onPick(range)} />
        ))}
      </ChipRow>
      <FormDateField form={form} name="from" label={t('from')} max={today} />
      <FormDateField form={form} name="to" label={t('to')} max={today} />
    </FormSheet>
  );
};

const styles = StyleSheet.create({shortcuts: {marginBottom: space.gutter}});
