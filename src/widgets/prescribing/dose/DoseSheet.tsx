import {ScrollView, StyleSheet, View} from 'react-native';

import {isSystemic} from '../../../../contract/rules/medicines/routes';
import {ADULT_YEARS} from '../../../../contract/rules/patients/age';
import type {PrescriptionItem} from '../../../../contract/schemas/prescriptions';
import {useToday} from '../../../features/clock/useClock';
import {useFormats} from '../../../features/localisation/useFormats';
import {space, widths} from '../../../shared/theme/metrics';
import {useLayout} from '../../../shared/theme/useLayout';
import {useIsShortWindow} from '../../../shared/ui/screen/useIsShortWindow';
import {useTranslation} from '../../../shared/ui/useTranslation';
import {FormSheet} from '../../forms/FormSheet';
import {ChildDose} from './ChildDose';
import {DefaultChoice} from './DefaultChoice';
import {DosePreview} from './DosePreview';
import {GivenHereFields} from './GivenHereFields';
import {InstructionsField} from './InstructionsField';
import {LongTermChoice} from './LongTermChoice';
import {QuantityField} from './QuantityField';
import {StepsField} from './StepsField';
import {StrengthChips} from './StrengthChips';
import {type DoseEditorOptions, useDoseEditor} from './useDoseEditor';
import {WeightField} from './WeightField';

type DoseSheetProps = DoseEditorOptions & {
  /** The draft or group that the item is in, or will join. */
  listed: readonly PrescriptionItem[];
};

/** Two columns at a desk. On a phone the sentence is pinned above Save, where typing cannot hide it. */
export const DoseSheet = ({listed, ...options}: DoseSheetProps) => {
  const {t} = useTranslation(['prescribing', 'records']);
  const formats = useFormats();
  const today = useToday();
  const {hasTwoPanes} = useLayout();
  const isShortWindow = useIsShortWindow() && !hasTwoPanes;
  const editor = useDoseEditor(options);
  const {form, values, medicine} = editor;
  const {item, patient, onClose} = options;
  const weighing = patient?.weighing;

  const facts = [
    patient && formats.age(patient.dob, today, patient.dobIsEstimate),
    patient &&
      (weighing
        ? `${t('records:vitals.kg', {value: weighing.weightKg})} (${formats.day(weighing.date, today)})`
        : t('dose.noWeight')),
  ];
  const subtitle = [!isShortWindow && medicine?.genericName, patient && facts.join(' · ')];
  const asksWeight =
    patient?.weightKg === null &&
    patient.ageYears < ADULT_YEARS &&
    isSystemic(editor.product.route) &&
    !editor.isVaccination;
  const preview = (
    <DosePreview
      editor={editor}
      openedId={item.medicineId}
      patientLanguage={patient?.language}
      isBrief={isShortWindow}
    />
  );
  const longTermChoice = !values.isGivenHere && (
    <LongTermChoice editor={editor} patient={patient} />
  );
  const defaultChoice = <DefaultChoice editor={editor} />;

  return (
    <FormSheet
      title={values.name}
      subtitle={subtitle.filter(Boolean).join(hasTwoPanes ? ' · ' : '\n')}
      maxWidth={hasTwoPanes ? widths.editor : undefined}
      form={form}
      onClose={onClose}
      renderFooter={buttons => (
        <View style={hasTwoPanes ? [styles.columns, styles.foot] : styles.stack}>
          {hasTwoPanes ? (
            <View style={[styles.main, styles.choices]}>
              {longTermChoice}
              {defaultChoice}
            </View>
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              style={isShortWindow ? styles.shortPreview : styles.preview}>
              {preview}
            </ScrollView>
          )}
          <View style={[styles.stack, hasTwoPanes && styles.side]}>{buttons}</View>
        </View>
      )}>
      <View style={hasTwoPanes ? [styles.columns, styles.body] : styles.sections}>
        <View style={[styles.stack, hasTwoPanes && styles.main]}>
          <View style={[styles.stack, hasTwoPanes && styles.topLine]}>
            {medicine && (
              <StrengthChips
                medicine={medicine}
                takenIds={listed.map(each => each.medicineId).filter(id => id !== item.medicineId)}
                onChange={editor.switchTo}
              />
            )}
            {asksWeight && <WeightField editor={editor} />}
          </View>
          <GivenHereFields editor={editor} patientId={patient?.id} />
          <ChildDose editor={editor} />
          <StepsField editor={editor} />
          {!hasTwoPanes && longTermChoice}
        </View>
        <View style={[styles.sections, hasTwoPanes && styles.side]}>
          <InstructionsField editor={editor} />
          {!values.isGivenHere && <QuantityField editor={editor} />}
          {hasTwoPanes ? preview : defaultChoice}
        </View>
      </View>
    </FormSheet>
  );
};

const styles = StyleSheet.create({
  columns: {flexDirection: 'row', gap: space.lg},
  // Tall enough for most sentences, so that chips do not move under the pointer.
  body: {minHeight: 380},
  topLine: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between'},
  choices: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md},
  foot: {alignItems: 'flex-end'},
  stack: {gap: space.sm},
  sections: {gap: space.gutter},
  main: {flex: 10},
  side: {flex: 7},
  preview: {maxHeight: 240},
  shortPreview: {maxHeight: 96},
});
