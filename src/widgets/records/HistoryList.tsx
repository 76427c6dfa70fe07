import {memo, useMemo} from 'react';
import Pill from 'lucide-react-native/icons/pill';
import type {ReactNode} from 'react';

import {listHistory} from '../../../contract/rules/visits/listHistory';
import type {PrescriptionItem} from '../../../contract/schemas/prescriptions';
import {useReportViews} from '../../features/api/audit/useReportViews';
import {useHasLetters} from '../../features/api/letters/useLetters';
import {useHistory} from '../../features/api/prescriptions/useHistory';
import {usePatientVisits} from '../../features/api/visits/useVisits';
import {useLayout} from '../../shared/theme/useLayout';
import {DataList} from '../../shared/ui/lists/DataList';
import {useTranslation} from '../../shared/ui/useTranslation';
import {LettersCard} from '../letters/LettersCard';
import {VisitCard} from '../visits/VisitCard';
import {PrescriptionCard} from './PrescriptionCard';

/** A card with this many medicines fills the view by itself. */
const TALL_FROM = 4;

type HistoryListProps = {
  patientId: string;
  /** The visit under way, whose diagnosis and notes are being written elsewhere. */
  openVisitId?: string;
  header?: ReactNode;
  onRepeat?: (items: PrescriptionItem[]) => void;
};

/** For doctors and staff only: it shows each visit's diagnosis and notes. */
export const HistoryList = memo(({patientId, openVisitId, header, onRepeat}: HistoryListProps) => {
  const {t} = useTranslation('records');
  const history = useHistory(patientId);
  const visits = usePatientVisits(patientId);
  const hasLetters = useHasLetters(patientId);
  useReportViews('visit', patientId, visits.stored);
  // On a wide screen, the open visit's own prescriptions are in the draft's column.
  const besideId = useLayout().hasTwoPanes ? openVisitId : undefined;
  const cards = useMemo(() => {
    const earlier = visits.known.filter(
      ({id, status, diagnosis, notes}) =>
        id !== openVisitId && (status === 'done' || diagnosis || notes),
    );
    const prescriptions = history.known.filter(({visitId}) => visitId !== besideId);
    return listHistory(prescriptions, earlier, !!history.loadMore);
  }, [history.known, history.loadMore, visits.known, openVisitId, besideId]);

  const renderCard = ({id, prescription, visit}: (typeof cards)[number]) =>
    prescription ? (
      <PrescriptionCard key={id} prescription={prescription} visit={visit} onRepeat={onRepeat} />
    ) : (
      visit && <VisitCard key={id} visit={visit} />
    );
  const source = {
    ...history,
    items: history.items && cards,
    refresh: () => Promise.all([history.refresh(), visits.refresh()]),
    loadMore: () => [history, visits].forEach(list => list.loadMore?.()),
  };
  const isFirstTall = (cards[0]?.prescription?.items.length ?? 0) >= TALL_FROM;
  const isOnlyQueued = !history.items && history.known.length > 0;

  return (
    <DataList
      source={source}
      layout="cards"
      firstCount={isFirstTall ? 1 : undefined}
      keyOf={card => card.id}
      renderRow={renderCard}
      header={
        <>
          {header}
          {hasLetters && <LettersCard patientId={patientId} />}
          {isOnlyQueued && cards.filter(card => card.prescription).map(renderCard)}
        </>
      }
      empty={{icon: Pill, text: t(besideId ? 'notes.empty' : 'history.empty')}}
      notSavedText={t('history.notSaved')}
    />
  );
});
