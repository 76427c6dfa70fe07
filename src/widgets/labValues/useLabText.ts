import {type JudgedLabValue, sideOf} from '../../../contract/rules/chart/judgeLabValue';
import {type Bounds, readFigure, readRange} from '../../../contract/rules/chart/labText';
import type {LabValue} from '../../../contract/schemas/labValues';
import {useFormats} from '../../features/localisation/useFormats';
import {useLanguage} from '../../features/localisation/useLanguage';
import {useTranslation} from '../../shared/ui/useTranslation';
import {markOf} from '../vitals/markOf';

type Shown = JudgedLabValue & Pick<LabValue, 'value' | 'unit' | 'range'>;

/** A ratio is written with no unit. */
export const writtenUnit = (unit: string | null) => (unit === 'ratio' ? '' : (unit ?? ''));

export const unitOf = ({value, unit, reading}: Shown) =>
  readFigure(value)?.unit ? '' : writtenUnit(reading.unit ?? unit);

export const useLabText = () => {
  const {t} = useTranslation('labs');
  const language = useLanguage();
  const formats = useFormats();

  /** For a figure that was worked out. A typed one is shown as it was written. */
  const rounded = (number: number) =>
    number >= 100 ? formats.number(Math.round(number)) : String(Number(number.toPrecision(3)));

  const nameOf = ({name, nameHi}: {name: string; nameHi: string}) =>
    language === 'hi' ? nameHi : name;

  const spanOf = (bounds: Bounds | null | undefined) => {
    const {low, high} = bounds ?? {};
    if (high === undefined) {
      return low === undefined ? '' : `≥\u00a0${rounded(low)}`;
    }
    return low ? `${rounded(low)}–${rounded(high)}` : `≤\u00a0${rounded(high)}`;
  };

  return {
    nameOf,
    rounded,
    spanOf,
    lineOf: (value: Shown) => [nameOf(value.reading), value.value, unitOf(value)].join(' ').trim(),
    /** A lab's range that could not be read is shown too, after the one that the flag went by. */
    rangeOf: ({range, reading}: Shown) => {
      const usual = !readRange(range ?? '') && spanOf(reading.range);
      return [usual && t('range.usual', {range: usual}), range && t('range.own', {range})]
        .filter(Boolean)
        .join(' · ');
    },
    egfrOf: ({egfr}: JudgedLabValue) => (egfr === null ? '' : t('egfr', {egfr})),
    /** The props of a `StatusTag`, unless the value is normal or was not judged. */
    tagOf: (value: JudgedLabValue) => {
      const side = sideOf(value);
      const isCritical = value.flag === 'critical';
      return value.flag && value.flag !== 'normal'
        ? {
            ...markOf(isCritical, side),
            label: t(`flags.${isCritical ? 'critical' : (side ?? 'abnormal')}`),
          }
        : undefined;
    },
  };
};
