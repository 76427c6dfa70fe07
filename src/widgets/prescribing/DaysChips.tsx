import {DURATION_CHIPS_DAYS} from '../../../contract/rules/medicines/chips';
import {useFormats} from '../../features/localisation/useFormats';
import {ChoiceChips} from '../../shared/ui/ChoiceChips';
import {useTranslation} from '../../shared/ui/useTranslation';

type DaysChipsProps = {days?: number; isSingleLine?: boolean; onChange: (days: number) => void};

export const DaysChips = ({days, ...chips}: DaysChipsProps) => {
  const {t} = useTranslation('prescribing');
  const {duration} = useFormats();
  return (
    <ChoiceChips<number>
      {...chips}
      isCompact
      label={t('dose.usualDurations')}
      options={DURATION_CHIPS_DAYS.map(value => ({value, label: duration(value, 'days')}))}
      value={days}
    />
  );
};
