import {DATE_ORDERS, type DateOrder, type ImportPreview} from '../../../contract/schemas/imports';
import {useFormats} from '../../features/localisation/useFormats';
import {Card} from '../../shared/ui/Card';
import {ChoiceChips} from '../../shared/ui/ChoiceChips';
import {Text} from '../../shared/ui/Text';
import {useTranslation} from '../../shared/ui/useTranslation';

type DateQuestionProps = {
  date: NonNullable<ImportPreview['unclearDate']>;
  value?: DateOrder;
  onChange: (order: DateOrder) => void;
};

export const DateQuestion = ({date, value, onChange}: DateQuestionProps) => {
  const {t} = useTranslation('imports');
  const formats = useFormats();
  const question = t('dates.question', {text: date.text});

  return (
    <Card variant="text">
      <Text variant="title" role="heading">
        {question}
      </Text>
      <Text tone="secondary">{t('dates.help')}</Text>
      <ChoiceChips
        label={question}
        options={DATE_ORDERS.map(order => ({
          value: order,
          label: t(`dates.${order}`, {date: formats.date(date[order])}),
        }))}
        value={value}
        onChange={onChange}
      />
    </Card>
  );
};
