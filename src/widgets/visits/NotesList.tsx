import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {Patient} from '../../../contract/schemas/patients';
import type {ListedVisit} from '../../../contract/schemas/visits';
import {usePatientVisits} from '../../features/api/visits/useVisits';
import {useToday} from '../../features/clock/useClock';
import {useFormats} from '../../features/localisation/useFormats';
import {GroupedCard} from '../../shared/ui/GroupedCard';
import {DataList} from '../../shared/ui/lists/DataList';
import {Text} from '../../shared/ui/Text';
import {VitalsCard} from '../vitals/VitalsCard';

type NotesListProps = {
  patient: Patient;
  /** The visit whose notes are being written in `header`. */
  openVisitId?: string;
  header?: ReactNode;
};

export const NotesList = ({patient, openVisitId, header}: NotesListProps) => {
  const {t} = useTranslation('records');
  const formats = useFormats();
  const today = useToday();
  const visits = usePatientVisits(patient.id);

  const renderVisit = ({date, doctorName, diagnosis, notes}: ListedVisit) => (
    <GroupedCard variant="text" caption={[formats.day(date, today), doctorName]}>
      {!!diagnosis && <Text variant="rowTitle">{diagnosis}</Text>}
      <Text selectable tone={notes ? 'ink' : 'secondary'}>
        {notes || t('notes.none')}
      </Text>
    </GroupedCard>
  );

  return (
    <DataList
      source={{...visits, items: visits.items?.filter(visit => visit.id !== openVisitId)}}
      layout="cards"
      keyOf={visit => visit.id}
      renderRow={renderVisit}
      header={
        <>
          {header}
          <VitalsCard patient={patient} />
        </>
      }
      empty={{icon: NotebookPen, text: t('notes.empty')}}
      notSavedText={t('notes.notSaved')}
    />
  );
};
