import FileText from 'lucide-react-native/icons/file-text';
import Stethoscope from 'lucide-react-native/icons/stethoscope';

import type {ShownPrescription} from '../../features/api/prescriptions/prescriptionsApi';
import {useTimeFormats} from '../../features/clock/useTimeFormats';
import {formatPhone} from '../../features/localisation/formatPhone';
import {useAppNavigation} from '../../features/navigation/useAppNavigation';
import {Button} from '../../shared/ui/Button';
import {ButtonRow} from '../../shared/ui/ButtonRow';
import {Card} from '../../shared/ui/Card';
import {GroupedCard} from '../../shared/ui/GroupedCard';
import {IconButton} from '../../shared/ui/IconButton';
import {Notice} from '../../shared/ui/Notice';
import {ListRow} from '../../shared/ui/rows/ListRow';
import {ScrollScreen} from '../../shared/ui/screen/ScrollScreen';
import {SideBySide} from '../../shared/ui/screen/SideBySide';
import {TagRow} from '../../shared/ui/TagRow';
import {useTranslation} from '../../shared/ui/useTranslation';
import {ReferredPatientRow} from '../centres/ReferredPatientRow';
import {SafetyNotices} from './SafetyNotices';
import {SupplyItem} from './SupplyItem';
import {SupplyTags} from './SupplyTags';
import {useSupply} from './useSupply';

type PrescriptionAtCounterProps = {
  prescription: ShownPrescription;
  signed: NonNullable<ShownPrescription['signed']>;
  isUnchecked: boolean;
};

export const PrescriptionAtCounter = ({
  prescription,
  signed,
  isUnchecked,
}: PrescriptionAtCounterProps) => {
  const {t} = useTranslation('centres', {keyPrefix: 'dispense'});
  const {navigate} = useAppNavigation();
  const when = useTimeFormats();
  const supply = useSupply(prescription);
  const {
    id,
    status,
    items,
    sentAt,
    createdAt,
    isUnsent,
    currentPatient: patient = signed.patient,
  } = prescription;
  const {prescriber, clinic} = signed;
  const uncheckedNotice = isUnchecked && (
    <Notice tone="warning" title={t('unchecked')} text={t('uncheckedHelp')} />
  );

  // Pinned under the list, where it is seen however far the pharmacist has scrolled.
  const footers = {
    draft: null,
    dispensed: (isUnsent || supply.notSupplied.length > 0) && uncheckedNotice,
    cancelled: <Notice tone="danger" title={t('cancelled')} text={t('cancelledHelp')} />,
    sent: (
      <>
        {uncheckedNotice}
        <ButtonRow>
          {supply.isChanged && (
            <Button variant="grey" label={t('tellDoctor')} onPress={supply.tellDoctor} />
          )}
          <Button
            label={t('action')}
            isDisabled={!supply.hasAnythingToGive}
            isBusy={supply.isDispensing}
            onPress={supply.dispense}
          />
        </ButtonRow>
      </>
    ),
  };

  return (
    <ScrollScreen
      title={t('title')}
      subtitle={patient.name}
      actions={
        <IconButton
          icon={FileText}
          label={t('pdf')}
          onPress={() => navigate('PrescriptionPdf', {prescriptionId: id})}
        />
      }
      width="full"
      footer={footers[status]}>
      <SideBySide
        first={
          <>
            <Card variant="rows">
              <ReferredPatientRow patient={patient} weightKg={patient.weightKg} />
              <ListRow
                icon={Stethoscope}
                title={prescriber.name}
                subtitle={[
                  prescriber.qualification,
                  prescriber.registrationNumber,
                  clinic.name,
                  formatPhone(clinic.phone),
                ]}>
                <TagRow>
                  <SupplyTags
                    status={status}
                    isUnsent={isUnsent}
                    notSuppliedCount={prescription.notSupplied.length}
                  />
                </TagRow>
              </ListRow>
            </Card>
            <SafetyNotices prescription={prescription} patient={patient} />
          </>
        }
        second={
          <GroupedCard
            variant="rows"
            caption={[t('medicines', {count: items.length}), when.dayAndTime(sentAt ?? createdAt)]}>
            {items.map((item, index) => (
              <SupplyItem
                key={index}
                item={item}
                status={status}
                isMissing={supply.notSupplied.includes(item.medicineId)}
                onToggle={() => supply.toggle(item.medicineId)}
                onSupply={() => supply.supplyNow(item.medicineId)}
              />
            ))}
          </GroupedCard>
        }
      />
    </ScrollScreen>
  );
};
