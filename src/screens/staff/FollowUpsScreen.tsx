import {useState} from 'react';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import {useTranslation} from 'react-i18next';

import type {FollowUp} from '../../../contract/schemas/followUps';
import {useFollowUps} from '../../features/api/followUps/useFollowUps';
import {useToday} from '../../features/clock/useClock';
import {useFormats} from '../../features/localisation/useFormats';
import {DataList} from '../../shared/ui/lists/DataList';
import {Gutter} from '../../shared/ui/screen/Gutter';
import {Screen} from '../../shared/ui/screen/Screen';
import {SegmentedTabs} from '../../shared/ui/SegmentedTabs';
import {FollowUpMenu} from '../../widgets/followUps/FollowUpMenu';
import {FollowUpRow} from '../../widgets/followUps/FollowUpRow';
import {NoticeBell} from '../../widgets/notices/NoticeBell';

const VIEWS = ['upcoming', 'overdue'] as const;

export const FollowUpsScreen = () => {
  const {t} = useTranslation(['followUps', 'common']);
  const {day} = useFormats();
  const today = useToday();
  const [view, setView] = useState<(typeof VIEWS)[number]>('upcoming');
  const [chosen, setChosen] = useState<FollowUp>();
  const source = useFollowUps({view});

  return (
    <Screen title={t('common:tabs.followUps')} actions={<NoticeBell />}>
      <DataList
        source={source}
        header={
          <Gutter>
            <SegmentedTabs
              options={VIEWS.map(value => ({value, label: t(`views.${value}`)}))}
              value={view}
              onChange={setView}
            />
          </Gutter>
        }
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
    </Screen>
  );
};
