import {useRef, useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {periodOf} from '../../../contract/rules/periods';
import {useHasFees} from '../../features/api/bills/useBills';
import {useSummaryQuery} from '../../features/api/summary/summaryApi';
import {useRecordSource} from '../../features/cache/useSource';
import {useToday} from '../../features/clock/useClock';
import {space} from '../../shared/theme/metrics';
import {NotLoaded} from '../../shared/ui/lists/NotLoaded';
import {StaleBanner} from '../../shared/ui/lists/StaleBanner';
import {useRefreshControl} from '../../shared/ui/lists/useRefreshControl';
import {Gutter} from '../../shared/ui/screen/Gutter';
import {Screen} from '../../shared/ui/screen/Screen';
import {useTranslation} from '../../shared/ui/useTranslation';
import {DownloadMonthButton} from '../../widgets/cashBook/DownloadMonthButton';
import {type ChosenPeriod, PeriodPicker} from '../../widgets/summary/PeriodPicker';
import {SummaryFigures} from '../../widgets/summary/SummaryFigures';

export const SummaryScreen = () => {
  const {t} = useTranslation('summary');
  const today = useToday();
  const hasFees = useHasFees();
  const page = useRef<ScrollView>(null);
  const [chosen, choose] = useState<ChosenPeriod>();
  const {period, date}: ChosenPeriod = chosen ?? {period: 'day', date: today};
  const source = useRecordSource(useSummaryQuery({period, date: periodOf(period, date).from}));
  const refreshControl = useRefreshControl(source.refresh);

  const openDay = (day: string) => {
    choose({period: 'day', date: day});
    page.current?.scrollTo({y: 0, animated: false});
  };

  return (
    <Screen title={t('title')} width="full">
      <ScrollView ref={page} refreshControl={refreshControl} contentContainerStyle={styles.content}>
        <Gutter>
          <PeriodPicker period={period} date={date} onChange={choose} />
          {hasFees && period === 'month' && <DownloadMonthButton date={date} />}
        </Gutter>
        {source.data ? (
          <>
            <StaleBanner source={source} />
            <SummaryFigures summary={source.data} onOpenDay={openDay} />
          </>
        ) : (
          <NotLoaded source={source} />
        )}
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({content: {gap: space.md, paddingBottom: space.xl}});
