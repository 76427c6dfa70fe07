import {v4 as newId} from 'uuid';
import * as z from 'zod';

import {typedAmount} from '../../../contract/rules/money/readAmount';
import {closeDayInput} from '../../../contract/schemas/cashBook';
import {useMoney} from '../../features/api/bills/useBills';
import {closeDay} from '../../features/api/cashBook/cashBookApi';
import {useToday} from '../../features/clock/useClock';
import {useFormats} from '../../features/localisation/useFormats';
import {useSend} from '../../features/outbox/useSend';
import {useMember} from '../../features/session/useSession';
import {Card} from '../../shared/ui/Card';
import {useTranslation} from '../../shared/ui/useTranslation';
import {AmountRow} from '../bills/AmountRow';
import {FormSheet} from '../forms/FormSheet';
import {FormTextField} from '../forms/FormTextField';
import {useAppForm} from '../forms/useAppForm';
import {DifferenceNotice} from './DifferenceNotice';

type CloseDaySheetProps = {date: string; expected: number; onClose: () => void};

export const CloseDaySheet = ({date, expected, onClose}: CloseDaySheetProps) => {
  const {t} = useTranslation('bills');
  const {money, currency} = useMoney();
  const day = useFormats().weekdayDate(date);
  const today = useToday();
  const send = useSend();
  const closedByName = useMember()?.displayName ?? '';
  const title = t('closing.close');
  const form = useAppForm({
    schema: z.object({counted: typedAmount(currency), note: closeDayInput.shape.note}),
    defaultValues: {counted: '', note: ''},
    keep: {id: ['closeDay', date], title, about: day, openedWith: date},
    onSubmit: count => send(closeDay({...count, id: newId(), date, expected, closedByName})),
    onSuccess: onClose,
  });
  const {data: counted} = typedAmount(currency).safeParse(form.watch('counted'));

  return (
    <FormSheet title={title} subtitle={day} submitLabel={title} form={form} onClose={onClose}>
      <Card variant="text">
        <AmountRow isTotal label={t('closing.expected')} amount={money(expected)} />
      </Card>
      <FormTextField
        autoFocus
        form={form}
        name="counted"
        kind="decimal"
        label={t('closing.counted')}
        hint={t(date < today ? 'closing.countedLateHint' : 'closing.countedHint')}
      />
      {counted !== undefined && <DifferenceNotice difference={counted - expected} />}
      <FormTextField form={form} name="note" label={t('closing.note')} />
    </FormSheet>
  );
};
