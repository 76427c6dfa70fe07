import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {StyleSheet, View} from 'react-native';

import {warningsAbout} from '../../../contract/rules/prescribing/supply';
import type {DraftCheck} from '../../features/api/chart/useDraftCheck';
import type {PatientPast, TakenNow} from '../../features/api/chart/usePatientPast';
import {useToday} from '../../features/clock/useClock';
import {sizes, space} from '../../shared/theme/metrics';
import {AfterPaint} from '../../shared/ui/AfterPaint';
import {Button} from '../../shared/ui/Button';
import {StatusTag} from '../../shared/ui/StatusTag';
import {TagRow} from '../../shared/ui/TagRow';
import {Tappable} from '../../shared/ui/Tappable';
import {Text} from '../../shared/ui/Text';
import {useTranslation} from '../../shared/ui/useTranslation';
import {type Continuing, hasDirections} from './useContinueMedicines';
import {useCurrentFindings} from './useCurrentFindings';

type MedicinesSummaryProps = {
  past: PatientPast;
  check: DraftCheck;
  continuing?: Continuing;
  onShowMedicines: () => void;
};

/** Without strengths and forms, which the list has. */
const listBriefly = (medicines: TakenNow[]) =>
  [...new Set(medicines.map(({name}) => name.replace(/\s[\d.]+[^+]*?(?=\s\+|$)/g, '')))].join(', ');

const UnsafeTag = ({past, check}: Pick<MedicinesSummaryProps, 'past' | 'check'>) => {
  const {t} = useTranslation('chart');
  const {warnings} = useCurrentFindings(check, past);
  const names = listBriefly(
    past.current.filter(({medicineId}) => warningsAbout(warnings, [medicineId]).length > 0),
  );
  return (
    !!names && (
      <StatusTag tone="danger" icon={TriangleAlert} label={t('medicines.review', {names})} />
    )
  );
};

/** The current medicines in a few lines of the patient's header. */
export const MedicinesSummary = ({
  past,
  check,
  continuing,
  onShowMedicines,
}: MedicinesSummaryProps) => {
  const {t} = useTranslation('chart', {keyPrefix: 'medicines'});
  const today = useToday();
  const {current, chart} = past;
  const isMissing = !chart.isKnown && !chart.isLoading;
  const known = listBriefly(current);
  const names = isMissing ? t(known ? 'othersNotSaved' : 'notSaved', {names: known}) : known;
  const due = current.filter(each => !each.prescriptionId || each.startDate < today);

  return (
    !!names && (
      <View style={styles.row}>
        <Tappable onPress={onShowMedicines} style={styles.words}>
          <Text numberOfLines={3}>
            <Text tone="secondary">{`${t('taking')}: `}</Text>
            {names}
          </Text>
          <TagRow>
            {current.some(each => each.refillOverdueDays > 0) && (
              <StatusTag tone="warning" label={t('overdue')} />
            )}
            <AfterPaint>
              <UnsafeTag past={past} check={check} />
            </AfterPaint>
          </TagRow>
        </Tappable>
        {continuing && due.some(hasDirections) && (
          <Button
            isCompact
            variant="tint"
            label={t('continueAll')}
            onPress={() => continuing.continueAll(due)}
          />
        )}
      </View>
    )
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm},
  words: {
    minHeight: sizes.target,
    justifyContent: 'center',
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 160,
    gap: space.xs,
    paddingLeft: space.sm,
  },
});
