import {useRef, useState} from 'react';
import type {FieldPathByValue, FieldValues} from 'react-hook-form';
import {StyleSheet, type TextInput, View} from 'react-native';

import {findLabTest, testsOfOrder} from '../../../contract/rules/chart/labTests';
import {space} from '../../shared/theme/metrics';
import type {AppForm} from '../forms/useAppForm';
import {useField} from '../forms/useField';
import {AddTestField} from './AddTestField';
import {LabEntryRow} from './LabEntryRow';
import {emptyEntry, type LabEntries, type LabEntry} from './useLabEntries';

type LabValuesFieldProps<Values extends FieldValues, Output> = {
  form: AppForm<Values, Output>;
  name: FieldPathByValue<Values, LabEntry[]>;
  lab: LabEntries;
  /** The name of the order, whose tests are listed from the start. */
  ordered?: string;
  /** As typed so far. The usual ranges go by the patient's age on that day. */
  takenOn?: string;
  /** For a correction, to which no test can be added. */
  isFixed?: boolean;
};

/** Enter moves down the values, so a report is typed straight through. */
export const LabValuesField = <Values extends FieldValues, Output>({
  form,
  name,
  lab,
  ordered = '',
  takenOn,
  isFixed = false,
}: LabValuesFieldProps<Values, Output>) => {
  const {value, onChange, error, inputProps} = useField(form, name);
  const inputs = useRef<(TextInput | null)[]>([]);
  const [addedTest, setAddedTest] = useState<string>();
  const entries: LabEntry[] = value;
  const {knowledge} = lab;
  const date = lab.takenOnInput.safeParse(takenOn).data;

  // The ordered tests enter the form only once something is typed, so it opens unchanged.
  const rows =
    entries.length > 0
      ? entries
      : testsOfOrder(ordered, knowledge).map(test => emptyEntry(test.name));
  const problems = rows.map(lab.findProblem);
  const wrongIndex = problems.findIndex(Boolean);
  const listError = wrongIndex < 0 ? error : undefined;

  /** A refused form focuses the first wrong value, or else the last field. */
  const refAt = (index: number) => (input: TextInput | null) => {
    inputs.current[index] = input;
    if (index === wrongIndex || wrongIndex < 0) {
      inputProps.ref(input);
    }
  };

  const handleAdd = (tests: string[]) => {
    const indexOf = (test?: string) => rows.findIndex(row => row.test === test);
    inputs.current[indexOf(tests[0])]?.focus();
    setAddedTest(tests[0]);
    onChange([...rows, ...tests.filter(test => indexOf(test) < 0).map(emptyEntry)]);
  };

  return (
    <View style={styles.list}>
      {rows.map((entry, index) => (
        <LabEntryRow
          key={entry.test}
          entry={entry}
          judged={lab.judge(entry, date)}
          units={findLabTest(entry.test, knowledge)?.units ?? []}
          error={error && (problems[index] ?? (isFixed ? 'required' : undefined))}
          startsOpen={isFixed}
          input={{
            ref: refAt(index),
            autoFocus: isFixed || entry.test === addedTest,
            onSubmitEditing: () => (isFixed ? form.submit() : inputs.current[index + 1]?.focus()),
          }}
          onChange={changed => onChange(rows.map(row => (row === entry ? changed : row)))}
        />
      ))}
      {!isFixed && (
        <AddTestField
          ref={refAt(rows.length)}
          error={listError}
          knowledge={knowledge}
          offersCommon={rows.length === 0 && !ordered}
          onAdd={handleAdd}
          onDone={form.submit}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({list: {gap: space.sm}});
