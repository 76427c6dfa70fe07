import {StyleSheet} from 'react-native';

import type {Condition, ConditionStatus} from '../../../contract/schemas/chart';
import type {Patient} from '../../../contract/schemas/patients';
import {changeCondition} from '../../features/api/chart/chartWrites';
import {useConditionHistory} from '../../features/api/chart/useChart';
import {useTimeFormats} from '../../features/clock/useTimeFormats';
import {useFormats} from '../../features/localisation/useFormats';
import {useSend} from '../../features/outbox/useSend';
import {useToaster} from '../../features/toasts/useToaster';
import {sizes} from '../../shared/theme/metrics';
import {Button} from '../../shared/ui/Button';
import {ButtonRow} from '../../shared/ui/ButtonRow';
import {Card} from '../../shared/ui/Card';
import {DetailText} from '../../shared/ui/DetailText';
import {Sheet} from '../../shared/ui/modals/Sheet';
import {ListRow} from '../../shared/ui/rows/ListRow';
import {useTranslation} from '../../shared/ui/useTranslation';

const NEXT_STATUSES: Record<ConditionStatus, ConditionStatus[]> = {
  active: ['entered_in_error', 'resolved'],
  resolved: ['entered_in_error', 'active'],
  entered_in_error: ['active'],
};

type ConditionSheetProps = {patient: Patient; condition: Condition; onClose: () => void};

export const ConditionSheet = ({patient, condition, onClose}: ConditionSheetProps) => {
  const {t} = useTranslation(['chart', 'common']);
  const formats = useFormats();
  const {dayAndTime} = useTimeFormats();
  const send = useSend();
  const toaster = useToaster().about(patient.name);
  const {id, text, date} = condition;
  const {items, isLoading} = useConditionHistory(id);

  const handleChange = (status: ConditionStatus) =>
    send(
      changeCondition({id, text, status, patientId: patient.id, patientName: patient.name}),
    ).then(onClose, toaster.problem);

  return (
    <Sheet
      title={text}
      subtitle={t('conditions.recordedOn', {date: formats.date(date)})}
      onClose={onClose}
      footer={
        <ButtonRow>
          {NEXT_STATUSES[condition.status].map(status => (
            <Button
              key={status}
              variant={status === 'entered_in_error' ? 'grey' : 'gradient'}
              label={t(`conditions.actions.${status}`)}
              onPress={() => handleChange(status)}
            />
          ))}
        </ButtonRow>
      }>
      <Card variant="rows">
        {items?.map(({status, memberName, changedAt}, index) => (
          <ListRow
            key={index}
            title={t(`conditions.statuses.${status}`)}
            subtitle={[dayAndTime(changedAt), memberName]}
            style={styles.row}
          />
        ))}
      </Card>
      {!items && (
        <DetailText isCentred>
          {t(isLoading ? 'common:states.loading' : 'conditions.historyNotSaved')}
        </DetailText>
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({row: {minHeight: sizes.option}});
