import Pencil from 'lucide-react-native/icons/pencil';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {StoredMeasures, Vitals} from '../../../contract/schemas/visits';
import {useCorrections} from '../../features/api/vitals/useVitals';
import {useTimeFormats} from '../../features/clock/useTimeFormats';
import type {MaybeUnsent} from '../../features/outbox/definePending';
import {IconButton} from '../../shared/ui/IconButton';
import {ListRow} from '../../shared/ui/rows/ListRow';
import {Text} from '../../shared/ui/Text';
import {WillSendTag} from '../outbox/WillSendTag';
import {useVitalsText} from './useVitalsText';

type ReadingRowProps = {reading: MaybeUnsent<Vitals>; onCorrect: () => void};

const useReadingLine = () => {
  const describe = useVitalsText();
  return (measures: StoredMeasures) =>
    describe(measures)
      .map(({label, value}) => `${label} ${value}`)
      .join(' · ');
};

const Corrections = ({id}: {id: string}) => {
  const {t} = useTranslation('records');
  const {dayAndTime} = useTimeFormats();
  const toLine = useReadingLine();
  const {items, isLoading} = useCorrections(id);
  const lines = items?.map(({before, memberName: name, changedAt}) =>
    t('vitals.corrected', {name, time: dayAndTime(changedAt), before: toLine(before)}),
  );

  return (lines ?? (isLoading ? [] : [t('vitals.correctedNotSaved')])).map((line, index) => (
    <Text key={index} variant="caption" tone="secondary">
      {line}
    </Text>
  ));
};

export const ReadingRow = ({reading, onCorrect}: ReadingRowProps) => {
  const {t} = useTranslation('records');
  const {dayAndTime} = useTimeFormats();
  const toLine = useReadingLine();
  const {id, correctedAt, enteredInErrorAt, markedByName: name} = reading;

  return (
    <ListRow
      title={dayAndTime(reading.takenAt)}
      actions={
        !enteredInErrorAt && (
          <IconButton
            icon={Pencil}
            label={t('vitals.correct', {reading: toLine(reading)})}
            onPress={onCorrect}
          />
        )
      }>
      <Text
        variant="small"
        tone={enteredInErrorAt ? 'secondary' : 'ink'}
        style={!!enteredInErrorAt && styles.struck}>
        {toLine(reading)}
      </Text>
      {!!enteredInErrorAt && (
        <Text variant="caption" tone="danger">
          {[t('vitals.inError'), name, dayAndTime(enteredInErrorAt)].filter(Boolean).join(' · ')}
        </Text>
      )}
      {!!correctedAt && <Corrections id={id} />}
      {reading.isUnsent && <WillSendTag />}
    </ListRow>
  );
};

const styles = StyleSheet.create({struck: {textDecorationLine: 'line-through'}});
