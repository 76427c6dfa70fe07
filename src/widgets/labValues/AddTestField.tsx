import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {findLabTest, suggestLabTests, testsOfOrder} from '../../../contract/rules/chart/labTests';
import {COMMON_TESTS} from '../../../contract/rules/commonTests';
import type {LabKnowledge} from '../../../contract/schemas/chartKnowledge';
import {MAX_LAB_TEXT_LENGTH} from '../../../contract/schemas/labValues';
import {space} from '../../shared/theme/metrics';
import {Chip} from '../../shared/ui/Chip';
import {ChipRow} from '../../shared/ui/ChipRow';
import {TextField, type TextFieldProps} from '../../shared/ui/fields/TextField';
import {useTranslation} from '../../shared/ui/useTranslation';
import {useLabText} from './useLabText';

const COMMON_OFFERED = 8;

type AddTestFieldProps = Pick<TextFieldProps, 'ref' | 'error'> & {
  knowledge: LabKnowledge;
  offersCommon: boolean;
  onAdd: (tests: string[]) => void;
  onDone: () => void;
};

/** Finds a test or a whole panel. Any other name can be added as it is typed. */
export const AddTestField = ({
  knowledge,
  offersCommon,
  onAdd,
  onDone,
  ...field
}: AddTestFieldProps) => {
  const {t} = useTranslation('labs', {keyPrefix: 'form'});
  const {nameOf} = useLabText();
  const [text, setText] = useState('');
  const typed = text.trim();

  const toOffer = (name: string) => ({
    label: name,
    tests: testsOfOrder(name, knowledge).map(test => test.name),
  });

  const listMatches = () => {
    const exact = findLabTest(typed, knowledge);
    const tests = new Set([...(exact ? [exact] : []), ...suggestLabTests(typed, knowledge)]);
    const panels = knowledge.labPanels.filter(({names}) =>
      names.some(name => name.toLowerCase().startsWith(typed.toLowerCase())),
    );
    return [
      ...[...tests].map(test => ({label: nameOf(test), tests: [test.name]})),
      ...panels.flatMap(({names}) => names.slice(0, 1).map(toOffer)),
      ...(exact ? [] : [{label: t('addTyped', {name: typed}), tests: [typed]}]),
    ];
  };

  const common = offersCommon ? COMMON_TESTS.lab.slice(0, COMMON_OFFERED) : [];
  const offers = (typed ? listMatches() : common.map(toOffer)).filter(({tests}) => tests[0]);

  const add = (tests: string[]) => {
    setText('');
    onAdd(tests);
  };

  return (
    <View>
      <TextField
        {...field}
        label={t('addTest')}
        placeholder={t('addTestHint')}
        icon={Plus}
        value={text}
        maxLength={MAX_LAB_TEXT_LENGTH}
        autoCorrect={false}
        submitBehavior="submit"
        onChangeText={setText}
        onSubmitEditing={() => (typed && offers[0] ? add(offers[0].tests) : onDone())}
      />
      {offers.length > 0 && (
        <ChipRow style={styles.offers}>
          {offers.map(({label, tests}) => (
            <Chip key={label} isCompact label={label} onPress={() => add(tests)} />
          ))}
        </ChipRow>
      )}
    </View>
  );
};

const styles = StyleSheet.create({offers: {marginBottom: space.gutter}});
