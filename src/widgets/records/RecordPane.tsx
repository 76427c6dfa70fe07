import {memo, type ReactNode} from 'react';

import type {Patient} from '../../../contract/schemas/patients';
import type {PrescriptionItem} from '../../../contract/schemas/prescriptions';
import type {Visit} from '../../../contract/schemas/visits';
import type {VisitSubject} from '../../features/api/visits/visitWrites';
import {NotesEditor} from '../visits/NotesEditor';
import {NotesList} from '../visits/NotesList';
import {HistoryList} from './HistoryList';
import {ResultsList} from './ResultsList';
import type {RecordTab} from './useRecordTabs';

type RecordPaneProps = {
  tab: RecordTab;
  patient: Patient;
  header?: ReactNode;
  /** Without it the record is read-only. */
  consulting?: {
    visit: Visit;
    subject: VisitSubject;
    underDiagnosis: ReactNode;
    onRepeat: (items: PrescriptionItem[]) => void;
  };
};

export const RecordPane = memo(({tab, patient, header, consulting}: RecordPaneProps) => {
  if (tab === 'history') {
    return (
      <HistoryList
        patientId={patient.id}
        openVisitId={consulting?.visit.id}
        header={header}
        onRepeat={consulting?.onRepeat}
      />
    );
  }
  if (tab === 'results') {
    return <ResultsList patientId={patient.id} patient={patient} header={header} />;
  }
  return (
    <NotesList
      patient={patient}
      openVisitId={consulting?.visit.id}
      header={
        <>
          {header}
          {consulting && <NotesEditor {...consulting} />}
        </>
      }
    />
  );
});
