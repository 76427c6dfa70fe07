import type {RecallFilters} from '../../../contract/schemas/recall';
import {useSafetyKnowledge} from '../../features/api/medicines/medicinesApi';
import {useFormats} from '../../features/localisation/useFormats';
import {useTranslation} from '../../shared/ui/useTranslation';

const toPeriod = (months: number): [number, 'years' | 'months'] =>
  months % 12 === 0 ? [months / 12, 'years'] : [months, 'months'];

export const useFilterNames = () => {
  const {t, i18n} = useTranslation('recall');
  const {duration} = useFormats();
  const knowledge = useSafetyKnowledge();

  const periodOf = (months: number) => duration(...toPeriod(months));

  const notSeenFor = (months: number) => {
    const [count, unit] = toPeriod(months);
    return t(`notSeenFor.${unit}`, {count});
  };

  /** A listed condition is kept by its English name, so that one saved list serves both languages. */
  const conditionOf = (text: string) =>
    (i18n.language === 'hi' && knowledge?.conditions.find(({name}) => name === text)?.nameHi) ||
    text;

  const namesOf = ({condition, medicine, notSeenMonths, refill}: RecallFilters) => ({
    condition: condition && conditionOf(condition),
    medicine,
    notSeenMonths: notSeenMonths ? notSeenFor(notSeenMonths) : undefined,
    refill: refill && t('filters.refill'),
  });

  return {periodOf, conditionOf, namesOf};
};
