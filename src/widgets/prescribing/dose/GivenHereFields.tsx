import {StyleSheet, View} from 'react-native';

import {TIMINGS} from '../../../../contract/rules/medicines/chips';
import {mayBeGivenHere} from '../../../../contract/rules/prescribing/givenHere';
import {space} from '../../../shared/theme/metrics';
import {Checkbox} from '../../../shared/ui/Checkbox';
import {DetailText} from '../../../shared/ui/DetailText';
import {useTranslation} from '../../../shared/ui/useTranslation';
import type {DoseEditor} from './useDoseEditor';
import {VaccineFields} from './VaccineFields';

type GivenHereFieldsProps = {
  editor: DoseEditor;
  /** Omitted in a group, which holds no batch or date. */
  patientId?: string;
};

export const GivenHereFields = ({editor, patientId}: GivenHereFieldsProps) => {
  const {t} = useTranslation('prescribing', {keyPrefix: 'givenHere'});
  const {form, values, medicine, change} = editor;
  const {isGivenHere, steps} = values;
  const opened = form.formState.defaultValues;
  if (medicine && !mayBeGivenHere(medicine) && !opened?.isGivenHere) {
    return null;
  }

  /** Ticking makes it one dose. Unticking brings back the timing that the editor opened with. */
  const handleChange = (isChecked: boolean) => {
    const {frequency = '', days = ''} = opened?.steps?.[0] ?? {};
    const timing = isChecked ? {frequency: TIMINGS.single, days: '1'} : {frequency, days};
    const isRetimed = steps.length === 1 && (isChecked || steps[0]?.frequency === TIMINGS.single);
    change({
      isGivenHere: isChecked,
      steps: isRetimed ? steps.map(step => ({...step, ...timing})) : steps,
    });
  };

  return (
    <View>
      <View style={styles.row}>
        <Checkbox label={t('label')} isChecked={isGivenHere} onChange={handleChange} />
        {isGivenHere && <DetailText>{t('notDispensed')}</DetailText>}
      </View>
      {editor.isVaccination && patientId && <VaccineFields editor={editor} patientId={patientId} />}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm},
});
