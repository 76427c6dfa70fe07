import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import type {JudgedLabValue} from '../../../contract/rules/chart/judgeLabValue';
import type {LabUnit} from '../../../contract/schemas/chartKnowledge';
import {MAX_LAB_TEXT_LENGTH, MAX_UNIT_LENGTH} from '../../../contract/schemas/labValues';
import {radii, sizes, space} from '../../shared/theme/metrics';
import {ChoiceChips} from '../../shared/ui/ChoiceChips';
import {DetailText} from '../../shared/ui/DetailText';
import {FieldPair} from '../../shared/ui/fields/FieldPair';
import {PillInput, type PillInputProps} from '../../shared/ui/fields/PillInput';
import {TextField} from '../../shared/ui/fields/TextField';
import {Icon} from '../../shared/ui/Icon';
import {StatusTag} from '../../shared/ui/StatusTag';
import {Tappable} from '../../shared/ui/Tappable';
import {Text} from '../../shared/ui/Text';
import {useProblemText} from '../../shared/ui/useProblemText';
import {useTranslation} from '../../shared/ui/useTranslation';
import type {LabEntry} from './useLabEntries';
import {useLabText} from './useLabText';

type LabEntryRowProps = {
  entry: LabEntry;
  judged: JudgedLabValue;
  /** The test's units, with the usual one first. */
  units: LabUnit[];
  error?: string;
  startsOpen: boolean;
  input: Pick<PillInputProps, 'ref' | 'autoFocus' | 'onSubmitEditing'>;
  onChange: (entry: LabEntry) => void;
};

/** A test and its value on one line. The name opens the unit and the lab's own range. */
export const LabEntryRow = ({
  entry,
  judged,
  units,
  error,
  startsOpen,
  input,
  onChange,
}: LabEntryRowProps) => {
  const {t} = useTranslation('labs', {keyPrefix: 'form'});
  const describe = useProblemText();
  const text = useLabText();
  const [isOpen, setIsOpen] = useState(startsOpen);
  if (error === 'lab_unit_unclear' && !isOpen) {
    setIsOpen(true);
  }
  const {reading, flag} = judged;
  const name = text.nameOf(reading);
  const tag = text.tagOf(judged);
  const details = entry.value.trim()
    ? [reading.unit, text.spanOf(reading.range), !flag && t('notJudged')]
    : [entry.unit || units[0]?.unit];

  return (
    <View>
      <View style={styles.line}>
        <Tappable
          aria-expanded={isOpen}
          accessibilityHint={t('unitAndRange')}
          onPress={() => setIsOpen(!isOpen)}
          style={styles.words}>
          <Text variant="label">{name}</Text>
          <View style={styles.details}>
            <DetailText style={styles.shrinks}>
              {details.filter(Boolean).join(' · ') || t('unitAndRange')}
            </DetailText>
            <Icon icon={isOpen ? ChevronUp : ChevronDown} size={16} />
          </View>
          <DetailText>{text.egfrOf(judged)}</DetailText>
        </Tappable>
        {tag && <StatusTag {...tag} style={styles.shrinks} />}
        <PillInput
          {...input}
          label={name}
          value={entry.value}
          isInvalid={Boolean(error)}
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onChangeText={value => onChange({...entry, value})}
          style={units.length > 0 ? styles.figure : styles.inWords}
        />
      </View>
      {!!error && (
        <Text role="alert" variant="caption" tone="danger" style={styles.error}>
          {describe(error)}
        </Text>
      )}
      {isOpen && (
        <View role="group" aria-label={name} style={styles.more}>
          {units.length > 0 && (
            <ChoiceChips
              isCompact
              label={t('unit')}
              options={units.map(({unit}) => ({value: unit, label: unit}))}
              value={entry.unit || (reading.unit ?? undefined)}
              onChange={unit => onChange({...entry, unit})}
            />
          )}
          <FieldPair>
            <TextField
              kind="measure"
              label={t('unit')}
              value={entry.unit}
              placeholder={reading.unit ?? undefined}
              maxLength={MAX_UNIT_LENGTH}
              onChangeText={unit => onChange({...entry, unit})}
            />
            <TextField
              kind="measure"
              label={t('range')}
              value={entry.range}
              maxLength={MAX_LAB_TEXT_LENGTH}
              onChangeText={range => onChange({...entry, range})}
              onSubmitEditing={input.onSubmitEditing}
            />
          </FieldPair>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center', gap: 6},
  words: {
    flex: 1,
    minHeight: sizes.control,
    justifyContent: 'center',
    gap: 1,
    paddingLeft: space.md,
    borderRadius: radii.row,
  },
  details: {flexDirection: 'row', alignItems: 'center', gap: 2},
  shrinks: {flexShrink: 1},
  figure: {width: '30%', maxWidth: 160},
  inWords: {width: '38%', maxWidth: 160},
  error: {marginTop: 2, marginHorizontal: space.md},
  more: {gap: space.sm, paddingTop: space.sm},
});
