import {useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import Stethoscope from 'lucide-react-native/icons/stethoscope';

import {useHasFees} from '../../features/api/bills/useBills';
import {selectLines} from '../../features/api/queue/selectQueue';
import {useQueueSource} from '../../features/api/queue/useQueue';
import {useToday} from '../../features/clock/useClock';
import {useFormats} from '../../features/localisation/useFormats';
import {useAppSelector} from '../../features/redux/hooks';
import {space} from '../../shared/theme/metrics';
import {useLayout} from '../../shared/theme/useLayout';
import {AfterPaint} from '../../shared/ui/AfterPaint';
import {EmptyState} from '../../shared/ui/EmptyState';
import {NotLoaded} from '../../shared/ui/lists/NotLoaded';
import {StaleBanner} from '../../shared/ui/lists/StaleBanner';
import {useRefreshControl} from '../../shared/ui/lists/useRefreshControl';
import {useScroller} from '../../shared/ui/reorder/useScroller';
import {Screen} from '../../shared/ui/screen/Screen';
import {useTranslation} from '../../shared/ui/useTranslation';
import {useGetStartedAction} from '../../widgets/admin/useGetStartedAction';
import {BillSheets} from '../../widgets/bills/BillSheets';
import {MoneyLinks} from '../../widgets/bills/MoneyLinks';
import {NoticeBell} from '../../widgets/notices/NoticeBell';
import {DoctorColumn} from '../../widgets/queue/DoctorColumn';
import {ExpectedReads} from '../../widgets/queue/ExpectedReads';
import {entryRowHeight} from '../../widgets/queue/EntryRow';
import {useRowLayout} from '../../widgets/queue/useRowLayout';

const MIN_COLUMN_WIDTH = 320;

const Waitlist = () => {
  const {t} = useTranslation(['queue', 'common']);
  const {weekdayDate} = useFormats();
  const today = useToday();
  const hasFees = useHasFees();
  const {isWide} = useLayout();
  const source = useQueueSource();
  const getStarted = useGetStartedAction();
  const lines = useAppSelector(selectLines);
  const layout = useRowLayout(lines.length);
  const {scroller, onScroll, renderDepth} = useScroller();
  const [isDragging, setIsDragging] = useState(false);
  const refreshControl = useRefreshControl(source.refresh, !isDragging);

  // On a phone the columns are stacked.
  const renderDepthOf = (column: number) => {
    const above = isWide ? [] : lines.slice(0, column).flatMap(({waiting}) => waiting);
    return Math.max(renderDepth - above.length * entryRowHeight(layout), 0);
  };

  return (
    <Screen
      title={t('common:tabs.waitlist')}
      subtitle={weekdayDate(today)}
      actions={
        <>
          {hasFees && <MoneyLinks />}
          <NoticeBell />
        </>
      }
      width="full">
      <GestureHandlerRootView>
        <ScrollView
          ref={scroller.view}
          onScroll={onScroll}
          scrollEventThrottle={1}
          refreshControl={refreshControl}
          contentContainerStyle={styles.content}>
          {source.data === undefined ? (
            <NotLoaded source={source} />
          ) : (
            <>
              <StaleBanner source={source} />
              {lines.length === 0 && (
                <EmptyState
                  icon={Stethoscope}
                  title={t('noDoctors')}
                  text={t('noDoctorsHelp')}
                  action={getStarted}
                />
              )}
              <View style={[styles.columns, isWide && styles.sideBySide]}>
                {lines.map((line, index) => (
                  <DoctorColumn
                    key={line.doctorId}
                    line={line}
                    layout={layout}
                    scroller={scroller}
                    renderDepth={renderDepthOf(index)}
                    onDragChange={setIsDragging}
                    style={isWide && styles.column}
                  />
                ))}
              </View>
            </>
          )}
        </ScrollView>
      </GestureHandlerRootView>
      <AfterPaint>
        <ExpectedReads />
      </AfterPaint>
    </Screen>
  );
};

export const WaitlistScreen = () => (
  <BillSheets>
    <Waitlist />
  </BillSheets>
);

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: space.md, paddingBottom: space.xl},
  columns: {gap: space.md},
  sideBySide: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start'},
  column: {flexGrow: 1, flexBasis: MIN_COLUMN_WIDTH},
});
