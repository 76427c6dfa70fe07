import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import {useFieldArray} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {v4 as newId} from 'uuid';

import {formatMoney, sumAmounts, toAmountText} from '../../../contract/rules/money/currency';
import {FEE_KEY, feeOfDoctor, toFeeLine} from '../../../contract/rules/money/fees';
import {type Bill, FEE_KINDS, type FeeKind} from '../../../contract/schemas/bills';
import {useClinic} from '../../features/api/clinic/useClinic';
import {space} from '../../shared/theme/metrics';
import {Chip} from '../../shared/ui/Chip';
import {ChipRow} from '../../shared/ui/ChipRow';
import {ChoiceChips} from '../../shared/ui/ChoiceChips';
import {IconButton} from '../../shared/ui/IconButton';
import {useTranslation} from '../../shared/ui/useTranslation';
import {FormTextField} from '../forms/FormTextField';
import {AmountRow} from './AmountRow';
import {type BillForm, billFormSchema, toTypedLine} from './billForm';
import {useBillText} from './useBillText';

export const BillFields = ({form, bill}: {form: BillForm; bill: Bill}) => {
  const {t} = useTranslation('bills');
  const {nameLine} = useBillText();
  const fees = useClinic()?.fees;
  const {currency} = bill;
  const {fields, append, prepend, remove, update} = useFieldArray({
    control: form.control,
    name: 'lines',
  });
  const {data: charges} = billFormSchema(currency).safeParse(form.watch());
  const doctorFee = bill.isForVisit ? feeOfDoctor(fees, bill.doctorId) : undefined;
  const feeIndex = fields.findIndex(({key}) => key === FEE_KEY);

  const chooseFee = (kind: FeeKind) => {
    const amount = kind === 'review' ? 0 : (doctorFee?.[kind] ?? 0);
    const line = toTypedLine(toFeeLine({kind, amount}), currency);
    return feeIndex < 0 ? prepend(line, {shouldFocus: false}) : update(feeIndex, line);
  };
  const addLine = (name = '', amount = '') =>
    append({key: newId(), kind: 'other', name, amount}, {shouldFocus: !name});

  return (
    <>
      {doctorFee && (
        <ChoiceChips
          isCompact
          label={t('edit.fee')}
          options={FEE_KINDS.map(value => ({value, label: t(`kinds.${value}`)}))}
          value={FEE_KINDS.find(kind => kind === fields[feeIndex]?.kind)}
          onChange={chooseFee}
        />
      )}
      {fields.map((line, index) => (
        <View key={line.id} style={styles.line}>
          {line.kind === 'other' && (
            <FormTextField
              form={form}
              name={`lines.${index}.name`}
              label={t('edit.item')}
              style={styles.name}
            />
          )}
          <FormTextField
            form={form}
            name={`lines.${index}.amount`}
            kind="decimal"
            label={line.kind === 'other' ? t('pay.amount') : nameLine(line)}
            style={styles.amount}
            trailing={
              <IconButton
                icon={X}
                label={t('edit.remove', {name: nameLine(line) || t('edit.item')})}
                onPress={() => remove(index)}
              />
            }
          />
        </View>
      ))}
      <ChipRow>
        {fees?.prices.map(({name, amount}) => (
          <Chip
            key={name}
            isCompact
            icon={Plus}
            tone="accent"
            label={`${name} ${formatMoney(amount, currency)}`}
            onPress={() => addLine(name, toAmountText(amount, currency))}
          />
        ))}
        <Chip
          isCompact
          icon={Plus}
          tone="accent"
          label={t('edit.other')}
          onPress={() => addLine()}
        />
      </ChipRow>
      <FormTextField form={form} name="discount" kind="decimal" label={t('discount')} />
      <View style={styles.total}>
        <AmountRow
          isTotal
          label={t('total')}
          amount={
            charges ? formatMoney(sumAmounts(charges.lines) - charges.discount, currency) : '–'
          }
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  line: {flexDirection: 'row', gap: space.sm},
  name: {flex: 4},
  amount: {flex: 3},
  total: {paddingHorizontal: space.md},
});
