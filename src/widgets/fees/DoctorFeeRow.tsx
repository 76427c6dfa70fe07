import * as z from 'zod';

import {toAmountText} from '../../../contract/rules/money/currency';
import {typedAmount} from '../../../contract/rules/money/readAmount';
import {toAsciiDigits} from '../../../contract/rules/toAsciiDigits';
import type {Doctor} from '../../../contract/schemas/clinics';
import {type DoctorFee, reviewDaysInput} from '../../../contract/schemas/fees';
import {useMoney} from '../../features/api/bills/useBills';
import {changeFees} from '../../features/api/clinic/clinicWrites';
import {useFormats} from '../../features/localisation/useFormats';
import {useSend} from '../../features/outbox/useSend';
import {Button} from '../../shared/ui/Button';
import {FieldPair} from '../../shared/ui/fields/FieldPair';
import {SettingsRow} from '../../shared/ui/rows/SettingsRow';
import {useTranslation} from '../../shared/ui/useTranslation';
import {FormSheet} from '../forms/FormSheet';
import {FormTextField} from '../forms/FormTextField';
import {useAppForm} from '../forms/useAppForm';
import {useKeptSheet} from '../forms/useReopen';

type DoctorFeeProps = {doctor: Doctor; fee?: DoctorFee};

const NO_FEE = {first: 0, repeat: 0, freeReviewDays: 0};

const DoctorFeeSheet = ({doctor, fee, onClose}: DoctorFeeProps & {onClose: () => void}) => {
  const {t} = useTranslation('bills');
  const {currency} = useMoney();
  const send = useSend();
  const save = (amounts: typeof NO_FEE) =>
    send(changeFees({doctors: [{...amounts, doctorId: doctor.id}]}));

  const form = useAppForm({
    schema: z.object({
      first: typedAmount(currency),
      repeat: typedAmount(currency),
      freeReviewDays: z.string().transform(toAsciiDigits).transform(Number).pipe(reviewDaysInput),
    }),
    defaultValues: {
      first: fee ? toAmountText(fee.first, currency) : '',
      repeat: fee ? toAmountText(fee.repeat, currency) : '',
      freeReviewDays: String(fee?.freeReviewDays || ''),
    },
    keep: {id: ['fee', doctor.id], title: t('fees.title'), about: doctor.displayName},
    onSubmit: save,
    onSuccess: onClose,
  });

  return (
    <FormSheet
      title={doctor.displayName}
      subtitle={t('fees.inCurrency', {currency})}
      form={form}
      onClose={onClose}>
      <FieldPair>
        <FormTextField autoFocus form={form} name="first" kind="decimal" label={t('kinds.first')} />
        <FormTextField form={form} name="repeat" kind="decimal" label={t('kinds.repeat')} />
      </FieldPair>
      <FormTextField
        form={form}
        name="freeReviewDays"
        kind="integer"
        label={t('fees.reviewDays')}
        hint={t('fees.reviewHint')}
      />
      {fee && (
        <Button
          variant="link"
          label={t('fees.removeFee')}
          onPress={() => form.run(() => save(NO_FEE))}
        />
      )}
    </FormSheet>
  );
};

export const DoctorFeeRow = ({doctor, fee}: DoctorFeeProps) => {
  const {t} = useTranslation('bills');
  const {money} = useMoney();
  const {duration} = useFormats();
  const [isOpen, setIsOpen] = useKeptSheet(['fee', doctor.id]);
  const days = fee?.freeReviewDays;

  return (
    <>
      <SettingsRow
        label={doctor.displayName}
        value={fee && t('fees.summary', {first: money(fee.first), repeat: money(fee.repeat)})}
        placeholder={t('free')}
        detail={days ? t('fees.freeFor', {days: duration(days, 'days')}) : undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DoctorFeeSheet doctor={doctor} fee={fee} onClose={() => setIsOpen(false)} />}
    </>
  );
};
