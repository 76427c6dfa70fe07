import {StyleSheet, View} from 'react-native';

import {LETTER_TEMPLATES} from '../../../contract/rules/letters/fillLetter';
import {LANGUAGES} from '../../../contract/schemas/languages';
import {useFormats} from '../../features/localisation/useFormats';
import {space, widths} from '../../shared/theme/metrics';
import {useLayout} from '../../shared/theme/useLayout';
import {ChoiceChips} from '../../shared/ui/ChoiceChips';
import {DetailText} from '../../shared/ui/DetailText';
import {TextField} from '../../shared/ui/fields/TextField';
import {Notice} from '../../shared/ui/Notice';
import {SegmentedTabs} from '../../shared/ui/SegmentedTabs';
import {useTranslation} from '../../shared/ui/useTranslation';
import {FormSheet} from '../forms/FormSheet';
import {useField} from '../forms/useField';
import {LetterChoiceFields} from './LetterChoiceFields';
import {type LetterFormOptions, useLetterForm} from './useLetterForm';

export const LetterFormSheet = (options: LetterFormOptions) => {
  const {t} = useTranslation('letters');
  const formats = useFormats();
  const {hasTwoPanes} = useLayout();
  const editor = useLetterForm(options);
  const {form, values, change} = editor;
  const {patient, visit} = editor.facts;
  const {inputProps} = useField(form, 'edits');
  const isReferral = values.template === 'referral';

  return (
    <FormSheet
      title={t('write')}
      subtitle={`${patient.name} · ${t('ofVisit', {date: formats.date(visit.date)})}`}
      maxWidth={hasTwoPanes ? widths.dialog + widths.form : undefined}
      submitLabel={t('sign')}
      form={form}
      isDirty={form.isDirty && (values.edits.length > 0 || values.referTo !== '')}
      onClose={options.onClose}>
      <View style={[styles.stack, hasTwoPanes && styles.columns]}>
        <View style={[styles.stack, hasTwoPanes && styles.choices]}>
          <SegmentedTabs
            options={LETTER_TEMPLATES.map(value => ({value, label: t(`templates.${value}`)}))}
            value={values.template}
            onChange={template => change({template})}
          />
          {editor.followsFields && (
            <View>
              <LetterChoiceFields editor={editor} />
            </View>
          )}
          <ChoiceChips
            isCompact
            label={t('fields.language')}
            options={LANGUAGES.map(value => ({value, label: t(`languages.${value}`)}))}
            value={values.language}
            onChange={language => change({language})}
          />
          {!visit.printsDiagnosis && !!visit.diagnosis && (
            <DetailText style={styles.note}>{t('diagnosisLeftOut')}</DetailText>
          )}
          {isReferral && !editor.isChartKnown && <Notice tone="warning" text={t('noChart')} />}
        </View>
        <TextField
          {...inputProps}
          multiline
          label={t('fields.text')}
          hint={t('fields.textHint')}
          minHeight={hasTwoPanes || isReferral ? 420 : 200}
          value={editor.text}
          onChangeText={text => change({edits: editor.withText(text)})}
          style={hasTwoPanes && styles.text}
        />
      </View>
    </FormSheet>
  );
};

const styles = StyleSheet.create({
  stack: {gap: space.sm},
  columns: {flexDirection: 'row', gap: space.lg},
  choices: {flex: 2},
  text: {flex: 3},
  note: {marginHorizontal: space.md},
});
