import type {ReactNode} from 'react';

import {hasTwoVersions} from '../../../contract/rules/visits/mergeNotes';
import {MAX_NOTES_LENGTH} from '../../../contract/schemas/visits';
import {selectIsTextWaiting, typedText, typeNotes} from '../../features/api/visits/typedText';
import {useAppDispatch, useAppSelector, useIsOffline} from '../../features/redux/hooks';
import {useLayout} from '../../shared/theme/useLayout';
import {Card} from '../../shared/ui/Card';
import {Notice} from '../../shared/ui/Notice';
import {shortcutProps} from '../../shared/ui/shortcuts';
import {useTranslation} from '../../shared/ui/useTranslation';
import {DiagnosisField} from './DiagnosisField';
import {SavedTextField} from './SavedTextField';
import {useTypedField, type VisitFieldProps} from './useTypedField';

type NotesEditorProps = VisitFieldProps & {underDiagnosis: ReactNode};

export const NotesEditor = ({visit, subject, underDiagnosis}: NotesEditorProps) => {
  const {t} = useTranslation(['records', 'common']);
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  // A wide screen keeps the diagnosis in view, outside the tabs.
  const hasDiagnosis = !useLayout().hasTwoPanes;
  const notes = useTypedField({visit, subject}, 'notes');
  const isUnsent = useAppSelector(
    state => Boolean(typedText.select(state, visit.id)) || selectIsTextWaiting(state, visit.id),
  );

  return (
    <Card variant="form">
      {hasDiagnosis && <DiagnosisField visit={visit} subject={subject} />}
      {hasDiagnosis && underDiagnosis}
      <SavedTextField
        {...shortcutProps('notes')}
        multiline
        minHeight={140}
        label={t('notes.label')}
        hint={isOffline && isUnsent ? t('common:states.willSend') : t('notes.hint')}
        value={notes}
        maxLength={MAX_NOTES_LENGTH}
        onChangeText={text => dispatch(typeNotes(visit, text))}
      />
      {hasTwoVersions(notes) && <Notice text={t('notes.twoVersions')} />}
    </Card>
  );
};
