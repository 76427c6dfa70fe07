import Baby from 'lucide-react-native/icons/baby';
import Pin from 'lucide-react-native/icons/pin';
import {useDeferredValue, useState} from 'react';
import {StyleSheet} from 'react-native';

import {mayBeMother} from '../../../contract/rules/chart/chartFacts';
import {MOTHERHOOD} from '../../../contract/rules/chart/conditionIndex';
import {noticePregnancy} from '../../../contract/rules/chart/noticePregnancy';
import {pregnancyOn} from '../../../contract/rules/chart/pregnancy';
import {ageInYears} from '../../../contract/rules/patients/age';
import type {Condition} from '../../../contract/schemas/chart';
import type {Patient} from '../../../contract/schemas/patients';
import type {Visit} from '../../../contract/schemas/visits';
import {type PregnancyChanges, recordPregnancy} from '../../features/api/patients/patientWrites';
import {selectDiagnosis} from '../../features/api/visits/typedText';
import {useFormats} from '../../features/localisation/useFormats';
import {useSend} from '../../features/outbox/useSend';
import {useAppSelector} from '../../features/redux/hooks';
import {useToaster} from '../../features/toasts/useToaster';
import {space} from '../../shared/theme/metrics';
import {Button} from '../../shared/ui/Button';
import {ChipRow} from '../../shared/ui/ChipRow';
import {useTranslation} from '../../shared/ui/useTranslation';
import {PregnancySheet} from './PregnancySheet';
import {useAddConditions} from './useAddConditions';

type DiagnosisOffersProps = {patient: Patient; visit: Visit; conditions: Condition[]};

/** One tap puts what today's diagnosis says on the chart, where later visits will find it. */
export const DiagnosisOffers = ({patient, visit, conditions}: DiagnosisOffersProps) => {
  const {t} = useTranslation('chart', {keyPrefix: 'offers'});
  const formats = useFormats();
  const send = useSend();
  const {id, name, pregnancyDueDate: known} = patient;
  const toaster = useToaster().about(name);
  const diagnosis = useDeferredValue(useAppSelector(state => selectDiagnosis(state, visit)));
  const {knowledge, idsOf, activeIds, listNew, add} = useAddConditions(patient, conditions);
  const [isDating, setIsDating] = useState(false);

  const record = (changes: PregnancyChanges) => send(recordPregnancy({id, name, changes}));
  const isCovered = (ids: string[]) =>
    ids.length > 0 && ids.every(each => [...activeIds, ...MOTHERHOOD].includes(each));
  const offers = listNew(diagnosis)
    .filter(text => !isCovered(idsOf(text)))
    .map(text => ({
      icon: Pin,
      label: text === diagnosis.trim() ? t('keep') : t('keepPart', {text}),
      run: (): Promise<unknown> => add(text),
    }));

  if (knowledge && mayBeMother(patient.sex, ageInYears(patient.dob, visit.date))) {
    const {pregnancy, isBreastfeeding} = noticePregnancy(diagnosis, visit.date, knowledge);
    const due = pregnancy?.dueDate;
    if (pregnancy && (!known || pregnancyOn(known, visit.date).needsReview)) {
      offers.push({
        icon: Baby,
        label: due ? t('pregnancyDue', {date: formats.date(due)}) : t('pregnancy'),
        run: async () => (due ? record({pregnancyDueDate: due}) : setIsDating(true)),
      });
    }
    if (isBreastfeeding && !patient.isBreastfeeding) {
      offers.push({icon: Baby, label: t('breastfeeding'), run: () => record({isBreastfeeding})});
    }
  }

  return (
    <>
      {offers.length > 0 && (
        <ChipRow style={styles.offers}>
          {offers.map(({run, ...offer}, index) => (
            <Button
              key={index}
              {...offer}
              isCompact
              variant="tint"
              onPress={() => run().catch(toaster.problem)}
              style={styles.offer}
            />
          ))}
        </ChipRow>
      )}
      {isDating && <PregnancySheet patient={patient} onClose={() => setIsDating(false)} />}
    </>
  );
};

const styles = StyleSheet.create({offers: {marginBottom: space.gutter}, offer: {maxWidth: '100%'}});
