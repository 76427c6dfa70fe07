import {useState} from 'react';
import Plus from 'lucide-react-native/icons/plus';

import {suggestByName} from '../../../contract/rules/chart/suggestByName';
import {suggestSubstances} from '../../../contract/rules/recall/soughtMedicines';
import type {RecallFilters} from '../../../contract/schemas/recall';
import {useSafetyKnowledge} from '../../features/api/medicines/medicinesApi';
import {ChipRow} from '../../shared/ui/ChipRow';
import {OptionSheet} from '../../shared/ui/modals/OptionSheet';
import {Gutter} from '../../shared/ui/screen/Gutter';
import {useTranslation} from '../../shared/ui/useTranslation';
import {FilterChip} from '../forms/FilterChip';
import {FilterSearchSheet} from './FilterSearchSheet';
import {useFilterNames} from './useFilterNames';

const FILTERS = ['condition', 'medicine', 'notSeenMonths', 'refill'] as const;
const MONTHS = [1, 2, 3, 6, 12, 24];

type Filter = (typeof FILTERS)[number];
type RecallFilterBarProps = {value: RecallFilters; onChange: (filters: RecallFilters) => void};

export const RecallFilterBar = ({value, onChange}: RecallFilterBarProps) => {
  const {t} = useTranslation('recall');
  const knowledge = useSafetyKnowledge();
  const {namesOf, conditionOf, periodOf} = useFilterNames();
  const [open, setOpen] = useState<Filter>();
  const names = namesOf(value);

  const close = () => setOpen(undefined);
  const add = (filter: RecallFilters) => {
    close();
    onChange({...value, ...filter});
  };

  const handlePress = (filter: Filter) => {
    const {[filter]: chosen, ...others} = value;
    if (chosen) {
      onChange(others);
    } else if (filter === 'refill') {
      add({refill: 'overdue'});
    } else {
      setOpen(filter);
    }
  };

  const suggesters = {
    condition: (typed: string) =>
      suggestByName(typed, knowledge?.conditions ?? []).map(({name}) => ({
        value: name,
        label: conditionOf(name),
      })),
    medicine: (typed: string) =>
      (typed && knowledge ? suggestSubstances(typed, knowledge) : []).map(({name, isClass}) => ({
        value: name,
        label: name,
        detail: t(isClass ? 'wholeClass' : 'anyBrand'),
      })),
  };

  return (
    <Gutter>
      <ChipRow>
        {FILTERS.map(filter => (
          <FilterChip
            key={filter}
            label={t(`filters.${filter}`)}
            chosen={names[filter]}
            icon={filter === 'refill' ? Plus : undefined}
            onPress={() => handlePress(filter)}
          />
        ))}
      </ChipRow>
      {(open === 'condition' || open === 'medicine') && (
        <FilterSearchSheet
          filter={open}
          suggest={suggesters[open]}
          onPick={text => add({[open]: text})}
          onClose={close}
        />
      )}
      {open === 'notSeenMonths' && (
        <OptionSheet
          title={t('notSeenAtLeast')}
          options={MONTHS.map(months => ({value: months, label: periodOf(months)}))}
          onSelect={notSeenMonths => add({notSeenMonths})}
          onClose={close}
        />
      )}
    </Gutter>
  );
};
