import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type {ReactNode} from 'react';

import type {Patient} from '../../../contract/schemas/patients';
import {useReportViews} from '../../features/api/audit/useReportViews';
import {usePatientVisits} from '../../features/api/visits/useVisits';
import {AfterPaint} from '../../shared/ui/AfterPaint';
import {DataList} from '../../shared/ui/lists/DataList';
import {useTranslation} from '../../shared/ui/useTranslation';
import {VitalsCard} from '../vitals/VitalsCard';
import {VisitCard} from './VisitCard';

type NotesListProps = {
  patient: Patient;
  /** The visit whose notes are being written in `header`. */
  openVisitId?: string;
  header?: ReactNode;
};

export const NotesList = ({patient, openVisitId, header}: NotesListProps) => {
  const {t} = useTranslation('records');
  const visits = usePatientVisits(patient.id);
  useReportViews('visit', patient.id, visits.stored);
  // The open visit's fields come first, and with the patient's header they fill the window.
  const isBelowFold = !!openVisitId;

  return (
    <DataList
      source={{...visits, items: visits.items?.filter(visit => visit.id !== openVisitId)}}
      layout="cards"
      firstCount={isBelowFold ? 1 : undefined}
      keyOf={visit => visit.id}
      renderRow={(visit, index) => (
        <AfterPaint isAtOnce={!isBelowFold || index > 0}>
          <VisitCard visit={visit} />
        </AfterPaint>
      )}
      header={
        <>
          {header}
          <AfterPaint isAtOnce={!isBelowFold}>
            <VitalsCard patient={patient} />
          </AfterPaint>
        </>
      }
      empty={{icon: NotebookPen, text: t('notes.empty')}}
      notSavedText={t('notes.notSaved')}
    />
  );
};
