import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import {StyleSheet, View} from 'react-native';

import type {RecalledPatient} from '../../../contract/schemas/recall';
import {followUpsApi} from '../../features/api/followUps/followUpsApi';
import {useToday} from '../../features/clock/useClock';
import {formatPhone} from '../../features/localisation/formatPhone';
import {useFormats} from '../../features/localisation/useFormats';
import {useAppNavigation} from '../../features/navigation/useAppNavigation';
import {usePendingRows} from '../../features/outbox/usePending';
import {useMember} from '../../features/session/useSession';
import {space} from '../../shared/theme/metrics';
import {useLayout} from '../../shared/theme/useLayout';
import {Button} from '../../shared/ui/Button';
import {DetailText} from '../../shared/ui/DetailText';
import {IconButton} from '../../shared/ui/IconButton';
import {InitialsBadge} from '../../shared/ui/InitialsBadge';
import {ListRow} from '../../shared/ui/rows/ListRow';
import {StatusTag} from '../../shared/ui/StatusTag';
import {TagRow} from '../../shared/ui/TagRow';
import {Text} from '../../shared/ui/Text';
import {useTranslation} from '../../shared/ui/useTranslation';
import {WillSendTag} from '../outbox/WillSendTag';
import {CallButton} from '../patients/CallButton';
import {usePatientFacts} from '../patients/usePatientFacts';

type RecallRowProps = {patient: RecalledPatient; onFollowUp: () => void};

const Reasons = ({reasons}: Pick<RecalledPatient, 'reasons'>) => {
  const {t} = useTranslation('recall');
  const {date} = useFormats();
  const {conditions, pregnancyDueDate, isBreastfeeding, medicines} = reasons;
  const facts = [
    ...conditions,
    pregnancyDueDate && t('row.pregnant', {date: date(pregnancyDueDate)}),
    isBreastfeeding && t('row.breastfeeding'),
  ].filter(Boolean);

  return (
    <>
      {facts.length > 0 && <Text variant="small">{facts.join(' · ')}</Text>}
      {medicines.map(({name, refillOverdueDays: count}, index) => (
        <Text key={index} variant="small">
          {name}
          {count > 0 && (
            <Text variant="small" tone="warning">{` · ${t('row.overdueBy', {count})}`}</Text>
          )}
        </Text>
      ))}
    </>
  );
};

export const RecallRow = ({patient, onFollowUp}: RecallRowProps) => {
  const {t} = useTranslation('recall');
  const {day} = useFormats();
  const {isWide} = useLayout();
  const navigation = useAppNavigation();
  const factsOf = usePatientFacts();
  const member = useMember();
  const today = useToday();
  const {id, name, lastVisitDate} = patient;
  const phone = patient.phone ?? patient.otherPhones[0];
  const followUps = usePendingRows(followUpsApi.pending, patient.followUps, id);
  // A doctor's sheet holds only their own follow-up.
  const canMove = followUps.some(
    ({doctorId}) => member?.role !== 'doctor' || doctorId === member.id,
  );
  const action = canMove ? 'move' : 'set';
  const icon = canMove ? CalendarClock : CalendarPlus;
  const actionName = t(`row.${action}For`, {name});

  return (
    <ListRow
      title={name}
      subtitle={factsOf(patient)}
      leading={isWide && <InitialsBadge name={name} />}
      onPress={() => navigation.navigate('PatientDetail', {patientId: id})}
      actions={
        <View style={[styles.actions, isWide && styles.inLine]}>
          {!!phone && <CallButton name={name} phone={phone} />}
          {isWide ? (
            <Button
              variant="tint"
              isCompact
              icon={icon}
              label={t(`row.${action}`)}
              accessibilityLabel={actionName}
              onPress={onFollowUp}
              style={styles.button}
            />
          ) : (
            <IconButton variant="tint" icon={icon} label={actionName} onPress={onFollowUp} />
          )}
        </View>
      }>
      <DetailText>
        {[
          phone ? formatPhone(phone) : t('row.noPhone'),
          lastVisitDate ? t('row.lastVisit', {date: day(lastVisitDate, today)}) : t('row.noVisit'),
        ].join(' · ')}
      </DetailText>
      <Reasons reasons={patient.reasons} />
      {followUps.length > 0 && (
        <TagRow>
          {followUps.map(({id: key, dueDate}) => (
            <StatusTag
              key={key}
              tone={dueDate < today ? 'warning' : 'success'}
              icon={dueDate < today ? CalendarClock : CalendarCheck}
              label={t(dueDate < today ? 'row.missed' : 'row.followUp', {
                date: day(dueDate, today),
              })}
            />
          ))}
          {followUps.some(({isUnsent}) => isUnsent) && <WillSendTag />}
        </TagRow>
      )}
    </ListRow>
  );
};

const styles = StyleSheet.create({
  actions: {gap: space.sm, paddingVertical: space.sm, paddingRight: space.xs},
  inLine: {flexDirection: 'row', alignItems: 'center'},
  button: {minWidth: 190},
});
