import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Repeat from 'lucide-react-native/icons/repeat';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {listToRepeat} from '../../../contract/rules/prescribing/givenHere';
import type {PrescriptionItem} from '../../../contract/schemas/prescriptions';
import type {Visit} from '../../../contract/schemas/visits';
import type {ShownPrescription} from '../../features/api/prescriptions/prescriptionsApi';
import {dateOfPrescription} from '../../features/api/prescriptions/useHistory';
import {useToday} from '../../features/clock/useClock';
import {useFormats} from '../../features/localisation/useFormats';
import {useAppNavigation} from '../../features/navigation/useAppNavigation';
import {sizes, space} from '../../shared/theme/metrics';
import {Button} from '../../shared/ui/Button';
import {GroupedCard} from '../../shared/ui/GroupedCard';
import {IconButton} from '../../shared/ui/IconButton';
import {Text} from '../../shared/ui/Text';
import {useTranslation} from '../../shared/ui/useTranslation';
import {VisitSheetButton} from '../documents/VisitSheetButton';
import {PrescribedItems} from './PrescribedItems';
import {PrescriptionStatus} from './PrescriptionStatus';
import {VisitNotes} from './VisitNotes';

type PrescriptionCardProps = {
  prescription: ShownPrescription;
  /** For doctors and staff, who read its diagnosis and notes here. */
  visit?: Visit;
  onRepeat?: (items: PrescriptionItem[]) => void;
};

const OpenButton = ({id, label}: {id: string; label: string}) => {
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon={ChevronRight}
      label={label}
      onPress={() => navigation.navigate('Prescription', {prescriptionId: id})}
    />
  );
};

/** A finalised prescription in a list. It opens the Prescription screen once the server has it. */
export const PrescriptionCard = memo(({prescription, visit, onRepeat}: PrescriptionCardProps) => {
  const {t} = useTranslation('records');
  const {id, signed, items, isStuck, status, visitId, patientId} = prescription;
  const date = useFormats().day(dateOfPrescription(prescription), useToday());

  return (
    <GroupedCard
      role="article"
      aria-label={t('prescription.of', {date})}
      caption={signed ? [date, signed.prescriber.name] : date}>
      <View style={styles.items}>
        {visit && <VisitNotes visit={visit} />}
        <PrescribedItems prescription={prescription} />
        {isStuck && (
          <Text variant="small" tone="danger">
            {t('prescription.stuck')}
          </Text>
        )}
      </View>
      <View style={styles.foot}>
        <PrescriptionStatus prescription={prescription} />
        <View style={styles.actions}>
          {onRepeat && (
            <Button
              variant="tint"
              isCompact
              icon={Repeat}
              label={t('prescription.repeat')}
              onPress={() => onRepeat(listToRepeat(items))}
            />
          )}
          {status !== 'cancelled' && <VisitSheetButton visitId={visitId} patientId={patientId} />}
          {signed && <OpenButton id={id} label={t('prescription.open', {date})} />}
        </View>
      </View>
    </GroupedCard>
  );
});

const styles = StyleSheet.create({
  items: {gap: space.gutter, padding: space.lg, paddingBottom: space.xs},
  foot: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    minHeight: sizes.option,
    padding: space.sm,
    paddingLeft: space.lg,
  },
  actions: {flexDirection: 'row', alignItems: 'center'},
});
