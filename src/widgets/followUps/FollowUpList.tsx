import {useState} from 'react';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';

import type {FollowUp} from '../../../contract/schemas/followUps';
import {useFollowUps} from '../../features/api/followUps/useFollowUps';
import {useToday} from '../../features/clock/useClock';
import {useFormats} from '../../features/localisation/useFormats';
import {DataList} from '../../shared/ui/lists/DataList';
import {useTranslation} from '../../shared/ui/useTranslation';
import {FollowUpMenu} from './FollowUpMenu';
import {FollowUpRow} from './FollowUpRow';

export const FollowUpList = ({view}: {view: 'upcoming' | 'overdue'}) => {
  const {t} = useTranslation('followUps');
  const {day} = useFormats();
  const today = useToday();
  const [chosen, setChosen] = useState<FollowUp>();
  const source = useFollowUps({view});

  return (
    <>
      <DataList
        source={source}
        keyOf={followUp => followUp.id}
        captionOf={followUp => day(followUp.dueDate, today)}
        renderRow={followUp => (
          <FollowUpRow followUp={followUp} onPress={() => setChosen(followUp)} />
        )}
        empty={{
          icon: CalendarCheck,
          title: t(`empty.${view}.title`),
          text: t(`empty.${view}.text`),
        }}
      />
      <FollowUpMenu followUp={chosen} onClose={() => setChosen(undefined)} />
    </>
  );
};
