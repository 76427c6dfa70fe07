import {StyleSheet, View} from 'react-native';

import type {ShownPrescription} from '../../features/api/prescriptions/prescriptionsApi';
import {useIsOffline} from '../../features/redux/hooks';
import type {Tone} from '../../shared/theme/colors';
import {space} from '../../shared/theme/metrics';
import {DetailText} from '../../shared/ui/DetailText';
import {StatusTag} from '../../shared/ui/StatusTag';
import {useTranslation} from '../../shared/ui/useTranslation';

const stateOf = ({status, isUnsent, isStuck, isUnlinked, hasNoUsers}: ShownPrescription) => {
  if (status === 'sent' && (isUnlinked || hasNoUsers)) {
    return isUnlinked ? 'unlinked' : 'notJoined';
  }
  if (isUnsent && status === 'draft') {
    return isStuck ? 'stuck' : 'finalise';
  }
  return isUnsent && status === 'cancelled' ? 'cancel' : status;
};

const TONES: Record<ReturnType<typeof stateOf>, Tone> = {
  draft: 'neutral',
  sent: 'accent',
  dispensed: 'success',
  cancelled: 'danger',
  finalise: 'warning',
  stuck: 'danger',
  cancel: 'warning',
  unlinked: 'danger',
  notJoined: 'warning',
};

export const PrescriptionStatus = ({prescription}: {prescription: ShownPrescription}) => {
  const {t} = useTranslation('records');
  const isOffline = useIsOffline();
  const {isUnsent, pharmacyId, signed, items} = prescription;
  const state = stateOf(prescription);
  const isForPrint = state === 'sent' && !pharmacyId;
  const finalised = items.every(item => item.isGivenHere) ? 'givenHere' : 'issued';
  const isOnItsWay = state === 'finalise' && !isOffline;
  const detail = isUnsent && pharmacyId ? t('prescription.pharmacyNotTold') : signed?.pharmacyName;

  return (
    <View style={styles.row}>
      <StatusTag
        tone={TONES[state]}
        label={t(
          `prescription.states.${(isForPrint && finalised) || (isOnItsWay && 'sending') || state}`,
        )}
      />
      <DetailText style={styles.detail}>{detail}</DetailText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, alignItems: 'center', gap: space.sm},
  detail: {flexShrink: 1},
});
