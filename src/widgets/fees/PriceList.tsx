import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import * as z from 'zod';

import {problem} from '../../../contract/problems/problems';
import {toAmountText} from '../../../contract/rules/money/currency';
import {priceKey} from '../../../contract/rules/money/fees';
import {typedAmount} from '../../../contract/rules/money/readAmount';
import {MAX_PRICES, type Price, priceNameInput} from '../../../contract/schemas/fees';
import {useMoney} from '../../features/api/bills/useBills';
import {changeFees} from '../../features/api/clinic/clinicWrites';
import {useSend} from '../../features/outbox/useSend';
import {Button} from '../../shared/ui/Button';
import {Card} from '../../shared/ui/Card';
import {Chip} from '../../shared/ui/Chip';
import {ChipRow} from '../../shared/ui/ChipRow';
import {SettingsRow} from '../../shared/ui/rows/SettingsRow';
import {Text} from '../../shared/ui/Text';
import {useTranslation} from '../../shared/ui/useTranslation';
import {FormSheet} from '../forms/FormSheet';
import {FormTextField} from '../forms/FormTextField';
import {useAppForm} from '../forms/useAppForm';
import {useReopen} from '../forms/useReopen';

const USUAL_PRICES = ['injection', 'dressing', 'nebulisation', 'certificate'] as const;

type Edited = {price?: Price};
type PriceSheetProps = Edited & {prices: Price[]; onClose: () => void};

const PriceSheet = ({price, prices, onClose}: PriceSheetProps) => {
  const {t} = useTranslation(['bills', 'common']);
  const {currency} = useMoney();
  const send = useSend();
  const title = price?.name ?? t('fees.addPrice');
  const isOwn = (name: string) => priceKey(name) === priceKey(price?.name ?? '');
  const isFree = (name: string) =>
    isOwn(name) || prices.every(other => priceKey(other.name) !== priceKey(name));

  const form = useAppForm({
    schema: z.object({
      name: priceNameInput.refine(isFree, problem('price_exists')),
      amount: typedAmount(currency),
    }),
    defaultValues: {
      name: price?.name ?? '',
      amount: price ? toAmountText(price.amount, currency) : '',
    },
    keep: {id: ['price', price?.name ?? ''], title, openedWith: {price}},
    onSubmit: saved => {
      const removePrices = price && !isOwn(saved.name) ? [price.name] : [];
      return send(changeFees({prices: [saved], removePrices}));
    },
    onSuccess: onClose,
  });

  return (
    <FormSheet
      title={title}
      subtitle={t('fees.inCurrency', {currency})}
      form={form}
      onClose={onClose}>
      {!price && (
        <ChipRow>
          {USUAL_PRICES.map(key => t(`fees.usual.${key}`))
            .filter(isFree)
            .map(name => (
              <Chip
                key={name}
                isCompact
                label={name}
                onPress={() => form.setValue('name', name, {shouldDirty: true})}
              />
            ))}
        </ChipRow>
      )}
      <FormTextField form={form} name="name" label={t('fees.name')} hint={t('fees.pricesHelp')} />
      <FormTextField form={form} name="amount" kind="decimal" label={t('fees.price')} />
      {price && (
        <Button
          variant="link"
          label={t('common:actions.remove')}
          onPress={() => form.run(() => send(changeFees({removePrices: [price.name]})))}
        />
      )}
    </FormSheet>
  );
};

export const PriceList = ({prices}: {prices: Price[]}) => {
  const {t} = useTranslation('bills');
  const {money} = useMoney();
  const [edited, setEdited] = useState<Edited>();
  useReopen<Edited>(['price'], setEdited);

  return (
    <>
      <Card variant="rows">
        {prices.map(price => (
          <SettingsRow
            key={price.name}
            label={price.name}
            trailing={<Text variant="value">{money(price.amount)}</Text>}
            onPress={() => setEdited({price})}
          />
        ))}
        {prices.length < MAX_PRICES && (
          <SettingsRow icon={Plus} label={t('fees.addPrice')} onPress={() => setEdited({})} />
        )}
      </Card>
      {edited && <PriceSheet {...edited} prices={prices} onClose={() => setEdited(undefined)} />}
    </>
  );
};
