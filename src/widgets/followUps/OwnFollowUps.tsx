import CalendarDays from 'lucide-react-native/icons/calendar-days';

import {useFollowUps} from '../../features/api/followUps/useFollowUps';
import {useToday} from '../../features/clock/useClock';
import {useFormats} from '../../features/localisation/useFormats';
import {GroupedCard} from '../../shared/ui/GroupedCard';
import {ListRow} from '../../shared/ui/rows/ListRow';
import {StatusTag} from '../../shared/ui/StatusTag';
import {useTranslation} from '../../shared/ui/useTranslation';

export const OwnFollowUps = ({patientId}: {patientId: string}) => {
  const {t} = useTranslation('followUps');
  const {weekdayDate, timeOfDay} = useFormats();
  const today = useToday();
  const {known} = useFollowUps({view: 'active', patientId});

  return (
    known.length > 0 && (
      <GroupedCard variant="rows" caption={t('own', {count: known.length})}>
        {known.map(({id, dueDate, time, doctorName, note}) => (
          <ListRow
            key={id}
            title={weekdayDate(dueDate)}
            subtitle={[time && timeOfDay(time), doctorName, note]}
            icon={CalendarDays}
            trailing={dueDate < today && <StatusTag tone="warning" label={t('views.overdue')} />}
          />
        ))}
      </GroupedCard>
    )
  );
};
