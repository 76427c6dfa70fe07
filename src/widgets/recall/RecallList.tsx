import {useState} from 'react';
import UserSearch from 'lucide-react-native/icons/user-search';

import type {RecalledPatient, RecallFilters} from '../../../contract/schemas/recall';
import {followUpsApi} from '../../features/api/followUps/followUpsApi';
import {useRecall} from '../../features/api/recall/useRecall';
import {useRememberList} from '../../features/api/recall/useRecentLists';
import {useToday} from '../../features/clock/useClock';
import {useFormats} from '../../features/localisation/useFormats';
import {usePendingRows} from '../../features/outbox/usePending';
import {DetailText} from '../../shared/ui/DetailText';
import {DataList} from '../../shared/ui/lists/DataList';
import {Gutter} from '../../shared/ui/screen/Gutter';
import {useTranslation} from '../../shared/ui/useTranslation';
import {ListedFollowUpSheet} from '../followUps/PatientFollowUpSheet';
import {RecallRow} from './RecallRow';

type RowSheetProps = {patient: RecalledPatient; isOpen: boolean; onClose: () => void};

const RowSheet = ({patient, ...sheet}: RowSheetProps) => {
  const known = usePendingRows(followUpsApi.pending, patient.followUps, patient.id);
  return <ListedFollowUpSheet patient={patient} known={known} {...sheet} />;
};

export const RecallList = ({filters, onClear}: {filters: RecallFilters; onClear: () => void}) => {
  const {t} = useTranslation(['recall', 'audit']);
  const formats = useFormats();
  const today = useToday();
  const source = useRecall(filters);
  const {items, total, date, isOffline} = source;
  const [sheet, setSheet] = useState<{patient: RecalledPatient; isOpen: boolean}>();
  useRememberList(filters, !!items?.length);

  const caption = [
    t('count', {count: total, number: formats.number(total)}),
    ...(date && date !== today ? [t('asOf', {date: formats.date(date)})] : []),
  ];

  return (
    <>
      <DataList
        key={JSON.stringify(filters)}
        source={isOffline ? {...source, loadMore: undefined} : source}
        keyOf={({id}) => id}
        captionOf={() => caption}
        renderRow={patient => (
          <RecallRow patient={patient} onFollowUp={() => setSheet({patient, isOpen: true})} />
        )}
        footer={
          isOffline &&
          source.loadMore && (
            <Gutter>
              <DetailText isCentred>{t('restNotSaved')}</DetailText>
            </Gutter>
          )
        }
        notSavedText={t('notSaved')}
        empty={{
          icon: UserSearch,
          title: t('empty'),
          text: t(filters.condition ? 'emptyConditionHelp' : 'emptyHelp'),
          action: {label: t('audit:clearFilters'), onPress: onClear},
        }}
      />
      {sheet && (
        <RowSheet
          key={sheet.patient.id}
          {...sheet}
          onClose={() => setSheet({...sheet, isOpen: false})}
        />
      )}
    </>
  );
};
