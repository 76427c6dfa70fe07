import FileText from 'lucide-react-native/icons/file-text';
import Pill from 'lucide-react-native/icons/pill';
import {StyleSheet, View} from 'react-native';

import {isOnTeam} from '../../../contract/rules/isOnTeam';
import {useSafetyWording} from '../../features/api/medicines/useSafetyWording';
import {usePrescription} from '../../features/api/prescriptions/useHistory';
import {useFormats} from '../../features/localisation/useFormats';
import type {RouteProps} from '../../features/navigation/routes';
import {useAppNavigation} from '../../features/navigation/useAppNavigation';
import {useSession} from '../../features/session/useSession';
import {space} from '../../shared/theme/metrics';
import {Card} from '../../shared/ui/Card';
import {GroupedCard} from '../../shared/ui/GroupedCard';
import {InitialsBadge} from '../../shared/ui/InitialsBadge';
import {StaleBanner} from '../../shared/ui/lists/StaleBanner';
import {Notice} from '../../shared/ui/Notice';
import {ListRow} from '../../shared/ui/rows/ListRow';
import {SettingsRow} from '../../shared/ui/rows/SettingsRow';
import {Gutter} from '../../shared/ui/screen/Gutter';
import {NotLoadedScreen} from '../../shared/ui/screen/NotLoadedScreen';
import {ScrollScreen} from '../../shared/ui/screen/ScrollScreen';
import {Text} from '../../shared/ui/Text';
import {useTranslation} from '../../shared/ui/useTranslation';
import {HandoverNotices} from '../../widgets/pharmacy/HandoverNotices';
import {CancelButtons} from '../../widgets/records/CancelButtons';
import {PrescribedItems} from '../../widgets/records/PrescribedItems';
import {PrescriptionStatus} from '../../widgets/records/PrescriptionStatus';

export const PrescriptionScreen = ({route}: RouteProps<'Prescription'>) => {
  const {t} = useTranslation('records');
  const navigation = useAppNavigation();
  const formats = useFormats();
  const {finding} = useSafetyWording();
  const {member, clinic} = useSession();
  const {prescriptionId} = route.params;
  const source = usePrescription(prescriptionId);
  const prescription = source.data;

  if (!prescription?.signed) {
    return (
      <NotLoadedScreen
        title={t('prescription.title')}
        source={prescription ? {...source, problem: {code: 'prescription_draft'}} : source}
      />
    );
  }
  const {
    signed: {patient, prescriber, pharmacyName},
    patientId,
    status,
    sentAt,
    closedAt,
    confirmedWarnings,
  } = prescription;
  const mayCancel = member?.role === 'doctor' && status === 'sent';
  const isTeam = isOnTeam(member?.role);
  const when = (instant: string) => formats.dateTime(instant, clinic?.utcOffsetMin);

  return (
    <ScrollScreen
      title={t('prescription.title')}
      footer={
        mayCancel && <CancelButtons prescription={prescription} patientName={patient.name} />
      }>
      <StaleBanner source={source} />
      {status === 'sent' && (prescription.isUnlinked || prescription.hasNoUsers) && (
        <Gutter>
          <Notice tone="warning" text={t('prescription.unseenHelp', {pharmacy: pharmacyName})} />
        </Gutter>
      )}
      {isTeam && prescription.uncheckedHandovers.length > 0 && (
        <Gutter>
          <HandoverNotices prescription={prescription} />
        </Gutter>
      )}
      <Card>
        <ListRow
          title={patient.name}
          subtitle={patient.code}
          leading={<InitialsBadge name={patient.name} />}
          hasChevron={isTeam}
          onPress={isTeam ? () => navigation.navigate('PatientDetail', {patientId}) : undefined}
        />
      </Card>
      <GroupedCard caption={t('prescription.medicines')}>
        <View style={styles.items}>
          <PrescriptionStatus prescription={prescription} />
          <PrescribedItems prescription={prescription} />
        </View>
      </GroupedCard>
      {isTeam && confirmedWarnings.length > 0 && (
        <GroupedCard variant="text" caption={t('prescription.confirmed')}>
          {confirmedWarnings.map(warning => (
            <Text key={warning.key} tone="warning">
              {finding(warning)}
            </Text>
          ))}
        </GroupedCard>
      )}
      <Card variant="rows">
        <SettingsRow
          icon={FileText}
          label={t('prescription.pdf')}
          detail={t('sheet.detail', {ns: 'paper'})}
          onPress={() =>
            navigation.navigate('VisitSheet', {
              visitId: prescription.visitId,
              patientId: prescription.patientId,
            })
          }
        />
        <SettingsRow
          icon={Pill}
          label={t('sheet.pharmacyCopy', {ns: 'paper'})}
          detail={t('sheet.pharmacyCopyDetail', {ns: 'paper'})}
          onPress={() => navigation.navigate('PrescriptionPdf', {prescriptionId})}
        />
        <SettingsRow
          label={t('prescription.prescriber')}
          value={prescriber.name}
          detail={[prescriber.qualification, prescriber.registrationNumber]
            .filter(Boolean)
            .join(' · ')}
        />
        {sentAt && <SettingsRow label={t('prescription.sentAt')} value={when(sentAt)} />}
        {closedAt && (
          <SettingsRow
            label={t(
              status === 'cancelled' ? 'prescription.cancelledAt' : 'prescription.dispensedAt',
            )}
            value={when(closedAt)}
          />
        )}
      </Card>
    </ScrollScreen>
  );
};

const styles = StyleSheet.create({items: {gap: space.gutter, padding: space.lg}});
