import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Patient} from '../../../contract/schemas/patients';
import type {VisitSubject} from '../../features/api/visits/visitWrites';
import {colors} from '../../shared/theme/colors';
import {radii, space} from '../../shared/theme/metrics';
import {useLayout} from '../../shared/theme/useLayout';
import {IconButton} from '../../shared/ui/IconButton';
import {Text} from '../../shared/ui/Text';
import {FollowUpChips} from '../followUps/FollowUpChips';
import {ClosingButtons} from './ClosingButtons';

type ConsultationActionsProps = {subject: VisitSubject; patient: Patient; doctorId: string};

export const ConsultationActions = ({subject, patient, doctorId}: ConsultationActionsProps) => {
  const {t} = useTranslation('prescribing');
  const {hasTwoPanes} = useLayout();
  const [isFollowUpShown, setIsFollowUpShown] = useState(false);

  return (
    <View style={[styles.bar, !hasTwoPanes && styles.phoneBar]}>
      {(hasTwoPanes || isFollowUpShown) && (
        <View style={styles.followUp}>
          <Text variant="small" tone="secondary" style={styles.caption}>
            {t('consultation.followUp')}
          </Text>
          <FollowUpChips {...subject} doctorId={doctorId} />
        </View>
      )}
      <View style={styles.row}>
        {!hasTwoPanes && (
          <IconButton
            icon={CalendarClock}
            variant={isFollowUpShown ? 'accent' : 'tint'}
            label={t('consultation.followUp')}
            onPress={() => setIsFollowUpShown(!isFollowUpShown)}
          />
        )}
        <ClosingButtons subject={subject} patient={patient} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {gap: space.gutter, paddingVertical: space.gutter},
  phoneBar: {paddingHorizontal: space.gutter},
  followUp: {
    gap: space.xs,
    padding: space.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  caption: {paddingHorizontal: space.gutter, paddingTop: space.xs},
  row: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
});
