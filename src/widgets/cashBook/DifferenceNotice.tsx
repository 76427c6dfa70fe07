import {useMoney} from '../../features/api/bills/useBills';
import {Notice} from '../../shared/ui/Notice';
import {useTranslation} from '../../shared/ui/useTranslation';

export const DifferenceNotice = ({difference}: {difference: number}) => {
  const {t} = useTranslation('bills');
  const amount = useMoney().money(Math.abs(difference));
  return difference === 0 ? (
    <Notice tone="success" text={t('closing.tallies')} />
  ) : (
    <Notice tone="warning" text={t(difference < 0 ? 'closing.short' : 'closing.over', {amount})} />
  );
};
