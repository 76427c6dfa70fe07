import {useState} from 'react';

import type {Product} from '../../../../contract/rules/directions/product';
import {
  DAILY_MAXIMUM_CHIPS,
  dailyChipsOf,
  DAYS_APART_CHIPS,
  HOURS_APART_CHIPS,
  type Timing,
  TIMINGS,
  WEEKDAY_CHIPS,
} from '../../../../contract/rules/medicines/chips';
import {
  asNeededOf,
  isSameTiming,
  TIMING_KINDS,
  type TimingKind,
  timingKindOf,
  toAsNeeded,
  toggleWeekday,
  weekdaysOf,
} from '../../../../contract/rules/prescribing/editTiming';
import {Chip} from '../../../shared/ui/Chip';
import {ChipRow} from '../../../shared/ui/ChipRow';
import {SegmentedTabs} from '../../../shared/ui/SegmentedTabs';
import {useTranslation} from '../../../shared/ui/useTranslation';

type TimingChipsProps = {product: Product; frequency: string; onChange: (text: string) => void};

/** The kind of timing, then that kind's usual choices. Each chip types a frequency. */
export const TimingChips = ({product, frequency, onChange}: TimingChipsProps) => {
  const {t} = useTranslation('prescribing');
  const [chosenKind, setChosenKind] = useState<TimingKind>();
  const kind = chosenKind ?? timingKindOf(frequency);
  const daily = dailyChipsOf(product);
  const asNeeded = asNeededOf(frequency);

  const handlePress = (text: string) => {
    setChosenKind(kind);
    onChange(text);
  };

  const renderChip = (
    label: string,
    text: string,
    isSelected = isSameTiming(text, frequency),
    role?: 'checkbox',
  ) => (
    <Chip
      key={label}
      isCompact
      role={role}
      label={label}
      isSelected={isSelected}
      onPress={() => handlePress(text)}
    />
  );
  const renderTiming = (timing: Timing) => renderChip(t(`dose.timings.${timing}`), TIMINGS[timing]);

  const chips = {
    daily: () => [
      daily.patterns.map(pattern => renderChip(pattern, pattern)),
      daily.timings.map(renderTiming),
    ],
    hours: () =>
      HOURS_APART_CHIPS.map(hours =>
        renderChip(t('dose.hoursApart', {hours}), `Every ${hours} hours`),
      ),
    weekly: () => [
      DAYS_APART_CHIPS.map(renderTiming),
      WEEKDAY_CHIPS.map(day =>
        renderChip(
          t(`dose.weekdays.${day}`),
          toggleWeekday(frequency, day),
          weekdaysOf(frequency).includes(day),
          'checkbox',
        ),
      ),
    ],
    asNeeded: () =>
      [...DAILY_MAXIMUM_CHIPS, undefined].map(most =>
        renderChip(
          most ? t('dose.dailyMaximum', {most}) : t('dose.noMaximum'),
          toAsNeeded(frequency, most),
          asNeeded !== undefined && asNeeded.maxDoses === most,
        ),
      ),
  };

  return (
    <>
      <SegmentedTabs
        options={TIMING_KINDS.map(value => ({value, label: t(`dose.kinds.${value}`)}))}
        value={kind}
        onChange={setChosenKind}
      />
      <ChipRow key={kind} role="group" aria-label={t('dose.usualFrequencies')} isSingleLine>
        {chips[kind]()}
      </ChipRow>
    </>
  );
};
