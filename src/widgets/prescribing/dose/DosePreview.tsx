import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {dosesOf} from '../../../../contract/rules/directions/schedule';
import {toPrintedItem} from '../../../../contract/rules/directions/toPrintedItem';
import {wordDose, wordQuantity} from '../../../../contract/rules/directions/wording/wordAmounts';
import {wordDirections} from '../../../../contract/rules/directions/wording/wordDirections';
import {splitIntoSteps} from '../../../../contract/rules/prescribing/doseFields';
import {equivalentOf} from '../../../../contract/rules/prescribing/equivalentOf';
import {wordGivenHere} from '../../../../contract/rules/prescribing/givenHere';
import {dateInput} from '../../../../contract/schemas/common';
import type {Directions} from '../../../../contract/schemas/directions';
import type {Language} from '../../../../contract/schemas/languages';
import {useFormats} from '../../../features/localisation/useFormats';
import {useLanguage} from '../../../features/localisation/useLanguage';
import {colors, type Tone, tones} from '../../../shared/theme/colors';
import {radii, sizes, space} from '../../../shared/theme/metrics';
import {DetailText} from '../../../shared/ui/DetailText';
import {Tappable} from '../../../shared/ui/Tappable';
import {Text} from '../../../shared/ui/Text';
import {useTranslation} from '../../../shared/ui/useTranslation';
import {useField} from '../../forms/useField';
import type {DoseEditor} from './useDoseEditor';

type DosePreviewProps = {
  editor: DoseEditor;
  /** The medicine that the editor opened with. */
  openedId: string;
  patientLanguage?: Language;
  /** One sentence alone, for when the keyboard leaves little room. */
  isBrief: boolean;
};

/** What will be printed, or why it cannot be: a blank field, or a choice of meanings. */
export const DosePreview = ({editor, openedId, patientLanguage, isBrief}: DosePreviewProps) => {
  const {t} = useTranslation('prescribing');
  const language = useLanguage();
  const {date} = useFormats();
  const {form, item, medicine, product, reading, faults, change} = editor;
  const refusal = useField(form, 'medicineId').error;

  const renderCard = (tone: Tone, heading: string, children?: ReactNode) => (
    <View
      role="group"
      aria-label={t('dose.printsAs')}
      style={[styles.card, isBrief && styles.brief, {backgroundColor: tones[tone].wash}]}>
      <DetailText tone={tone} role={tone === 'danger' ? 'alert' : undefined}>
        {heading}
      </DetailText>
      {children}
    </View>
  );

  const renderMeaning = (meaning: Directions, index: number) => (
    <Tappable key={index} onPress={() => change(splitIntoSteps(meaning))} style={styles.meaning}>
      <View style={styles.ring} />
      <Text variant="label" style={styles.sentence}>
        {wordDirections(meaning, language)}
      </Text>
    </Tappable>
  );

  const wordEquivalent = ({steps: [first], asNeeded}: Directions) => {
    const dose = first ? dosesOf(first.doses)[0] : asNeeded?.dose;
    const amounts = dose ? equivalentOf(dose, product).map(each => wordDose(each, language)) : [];
    return dose && amounts.length > 0 && `${wordDose(dose, language)} = ${amounts.join(' + ')}`;
  };

  if (faults[0]) {
    return renderCard('neutral', t(`dose.missing.${faults[0].field}`));
  }
  if (reading.status === 'ambiguous') {
    const {meanings} = reading;
    return renderCard(
      refusal ? 'danger' : 'warning',
      refusal ?? t('dose.whichMeaning', {count: meanings.length}),
      meanings.map(renderMeaning),
    );
  }

  const {wording, quantity, directions} = toPrintedItem(item, medicine);
  const languages: Language[] = isBrief ? [language] : [language, 'en', patientLanguage ?? 'en'];
  const sentences = [...new Set(languages.map(each => wording[each]))].map((sentence, index) => (
    <Text key={index} variant={index === 0 ? 'label' : 'body'}>
      {sentence}
    </Text>
  ));
  const equivalent = directions && wordEquivalent(directions);
  const isSwitched = item.medicineId !== openedId;
  const details = [
    quantity && `${t('dose.quantity')}: ${wordQuantity(quantity, language)}`,
    wordGivenHere({...item, nextDoseOn: dateInput.safeParse(item.nextDoseOn).data}, language, date),
    !isSwitched && equivalent,
  ];
  const body = (
    <>
      {sentences}
      {!isBrief && <DetailText>{details.filter(Boolean).join(' · ')}</DetailText>}
      {isSwitched && (
        <Text variant="label" tone="warning">
          {equivalent ? t('dose.switchedTo', {equivalent}) : t('dose.switched')}
        </Text>
      )}
    </>
  );

  if (reading.status === 'unread') {
    const reason = reading.reason === 'words' && !reading.words ? 'conflict' : reading.reason;
    const why = t(`dose.unread.${reason}`, {words: reading.words});
    return renderCard('warning', `${why} ${t('dose.printsAsTyped')}`, body);
  }
  return renderCard('accent', isBrief ? '' : t('dose.printsAs'), body);
};

const styles = StyleSheet.create({
  card: {
    gap: space.xs,
    paddingVertical: space.gutter,
    paddingHorizontal: space.md,
    borderRadius: radii.control,
  },
  brief: {paddingVertical: space.sm, borderRadius: radii.row},
  meaning: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gutter,
    marginTop: space.xs,
    paddingVertical: space.sm,
    paddingHorizontal: space.gutter,
    borderRadius: radii.row,
    backgroundColor: colors.surface,
  },
  ring: {
    width: space.lg,
    height: space.lg,
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: colors.icon,
  },
  sentence: {flex: 1},
});
