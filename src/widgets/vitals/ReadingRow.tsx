import Pencil from 'lucide-react-native/icons/pencil';
import {StyleSheet} from 'react-native';

import type {StoredMeasures, Vitals} from '../../../contract/schemas/visits';
import {useCorrections} from '../../features/api/vitals/useVitals';
import {useTimeFormats} from '../../features/clock/useTimeFormats';
import type {MaybeUnsent} from '../../features/outbox/definePending';
import {IconButton} from '../../shared/ui/IconButton';
import {ListRow} from '../../shared/ui/rows/ListRow';
import {Text} from '../../shared/ui/Text';
import {useTranslation} from '../../shared/ui/useTranslation';
import {WillSendTag} from '../outbox/WillSendTag';
import {CorrectionLines, InErrorLine} from './CorrectionLines';
import {useVitalsText} from './useVitalsText';

type ReadingRowProps = {reading: MaybeUnsent<Vitals>; onCorrect: () => void};

const useReadingLine = () => {
  const describe = useVitalsText();
  return (measures: StoredMeasures) =>
    describe(measures)
      .map(({label, value}) => `${label} ${value}`)
      .join(' · ');
};

const Corrections = ({id}: {id: string}) => (
  <CorrectionLines source={useCorrections(id)} toLine={useReadingLine()} />
);

export const ReadingRow = ({reading, onCorrect}: ReadingRowProps) => {
  const {t} = useTranslation('records');
  const {dayAndTime} = useTimeFormats();
  const toLine = useReadingLine();
  const {id, correctedAt, enteredInErrorAt} = reading;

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
      <InErrorLine {...reading} />
      {!!correctedAt && <Corrections id={id} />}
      {reading.isUnsent && <WillSendTag />}
    </ListRow>
  );
};

const styles = StyleSheet.create({struck: {textDecorationLine: 'line-through'}});
