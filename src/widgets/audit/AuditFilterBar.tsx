import {useState} from 'react';

import type {DateRange} from '../../../contract/schemas/audit';
import {ACTION_TYPES, type ActionType} from '../../../contract/schemas/auditActions';
import {useFormats} from '../../features/localisation/useFormats';
import {ChipRow} from '../../shared/ui/ChipRow';
import {OptionSheet} from '../../shared/ui/modals/OptionSheet';
import {Sheet} from '../../shared/ui/modals/Sheet';
import {Gutter} from '../../shared/ui/screen/Gutter';
import {useTranslation} from '../../shared/ui/useTranslation';
import {FilterChip} from '../forms/FilterChip';
import {PatientPicker} from '../patients/PatientPicker';
import {DateRangeSheet} from './DateRangeSheet';
import {MemberFilterSheet} from './MemberFilterSheet';

const FILTERS = ['patient', 'member', 'type', 'dates'] as const;

type Filter = (typeof FILTERS)[number];
type Person = {id: string; name: string};

export type ChosenFilters = {
  patient?: Person;
  member?: Person;
  type?: ActionType;
  dates?: DateRange;
};

type AuditFilterBarProps = {value: ChosenFilters; onChange: (filters: ChosenFilters) => void};

export const AuditFilterBar = ({value, onChange}: AuditFilterBarProps) => {
  const {t} = useTranslation('audit');
  const {date} = useFormats();
  const [open, setOpen] = useState<Filter>();
  const {patient, member, type, dates} = value;
  const names = {
    patient: patient?.name,
    member: member?.name,
    type: type && t(`types.${type}`),
    dates: dates && [...new Set([date(dates.from), date(dates.to)])].join(' – '),
  };

  const close = () => setOpen(undefined);
  const change = (changes: ChosenFilters) => {
    close();
    onChange({...value, ...changes});
  };

  const renderChip = (filter: Filter) => (
    <FilterChip
      key={filter}
      label={t(`filters.${filter}`)}
      chosen={names[filter]}
      onPress={() => (names[filter] ? change({[filter]: undefined}) : setOpen(filter))}
    />
  );

  return (
    <Gutter>
      <ChipRow>{FILTERS.map(renderChip)}</ChipRow>
      {open === 'patient' && (
        <Sheet title={t('filters.patient')} onClose={close} hasList>
          <PatientPicker onPick={picked => change({patient: picked})} />
        </Sheet>
      )}
      {open === 'member' && (
        <MemberFilterSheet onPick={picked => change({member: picked})} onClose={close} />
      )}
      {open === 'type' && (
        <OptionSheet
          title={t('filters.type')}
          options={ACTION_TYPES.map(each => ({value: each, label: t(`types.${each}`)}))}
          onSelect={picked => change({type: picked})}
          onClose={close}
        />
      )}
      {open === 'dates' && (
        <DateRangeSheet onPick={picked => change({dates: picked})} onClose={close} />
      )}
    </Gutter>
  );
};
