import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {hasSittings} from '../../../contract/rules/hours/sittings';
import {useSession} from '../../features/session/useSession';
import {space} from '../../shared/theme/metrics';
import {Gutter} from '../../shared/ui/screen/Gutter';
import {Screen} from '../../shared/ui/screen/Screen';
import {TabPanes} from '../../shared/ui/screen/TabPanes';
import {SegmentedTabs} from '../../shared/ui/SegmentedTabs';
import {useTranslation} from '../../shared/ui/useTranslation';
import {DayView} from '../../widgets/appointments/DayView';
import {DisplacedNotice} from '../../widgets/appointments/DisplacedNotice';
import {FollowUpList} from '../../widgets/followUps/FollowUpList';
import {NoticeBell} from '../../widgets/notices/NoticeBell';

const VIEWS = ['day', 'upcoming', 'overdue'] as const;

export const FollowUpsScreen = () => {
  const {t} = useTranslation(['followUps', 'common']);
  const {clinic} = useSession();
  const bookable = clinic?.doctors.filter(({hours}) => hasSittings(hours)) ?? [];
  const [chosen, setChosen] = useState<(typeof VIEWS)[number]>();
  const mainView = bookable.length > 0 ? 'day' : 'upcoming';
  const view = chosen ?? mainView;
  const views = VIEWS.filter(each => each !== 'day' || clinic?.hasHours);

  return (
    <Screen
      title={t('common:tabs.followUps')}
      actions={<NoticeBell />}
      width={bookable.length > 1 ? 'full' : 'reading'}>
      <Gutter style={styles.top}>
        <SegmentedTabs
          options={views.map(value => ({value, label: t(`views.${value}`)}))}
          value={view}
          onChange={setChosen}
        />
        <DisplacedNotice />
      </Gutter>
      <TabPanes
        tab={view}
        mainTab={mainView}
        renderPane={each => (each === 'day' ? <DayView /> : <FollowUpList view={each} />)}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({top: {gap: space.gutter, paddingBottom: space.md}});
