import type {Vitals} from '../../../contract/schemas/visits';
import {useTimeFormats} from '../../features/clock/useTimeFormats';
import type {ListSource} from '../../shared/ui/lists/listSource';
import {Text} from '../../shared/ui/Text';
import {useTranslation} from '../../shared/ui/useTranslation';

type CorrectionLinesProps<Before> = {
  source: ListSource<{before: Before; memberName: string | null; changedAt: string}>;
  toLine: (before: Before) => string;
};

export const CorrectionLines = <Before,>({source, toLine}: CorrectionLinesProps<Before>) => {
  const {t} = useTranslation('records');
  const {dayAndTime} = useTimeFormats();
  const lines = source.items?.map(({before, memberName: name, changedAt}) =>
    t('vitals.corrected', {name, time: dayAndTime(changedAt), before: toLine(before)}),
  );

  return (lines ?? (source.isLoading ? [] : [t('vitals.correctedNotSaved')])).map((line, index) => (
    <Text key={index} variant="caption" tone="secondary">
      {line}
    </Text>
  ));
};

export const InErrorLine = ({
  enteredInErrorAt,
  markedByName,
}: Pick<Vitals, 'enteredInErrorAt' | 'markedByName'>) => {
  const {t} = useTranslation('records');
  const {dayAndTime} = useTimeFormats();
  return (
    !!enteredInErrorAt && (
      <Text variant="caption" tone="danger">
        {[t('vitals.inError'), markedByName, dayAndTime(enteredInErrorAt)]
          .filter(Boolean)
          .join(' · ')}
      </Text>
    )
  );
};
