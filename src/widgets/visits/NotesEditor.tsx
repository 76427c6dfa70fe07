import {type ReactNode, useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {hasTwoVersions} from '../../../contract/rules/visits/mergeNotes';
import {MAX_DIAGNOSIS_LENGTH, MAX_NOTES_LENGTH, type Visit} from '../../../contract/schemas/visits';
import {useHabits} from '../../features/api/groups/useHabits';
import {
  queueTypedText,
  selectIsTextWaiting,
  typeDiagnosis,
  typedText,
  typeNotes,
} from '../../features/api/visits/typedText';
import type {VisitSubject} from '../../features/api/visits/visitWrites';
import {useAppDispatch, useAppSelector, useIsOffline} from '../../features/redux/hooks';
import {space} from '../../shared/theme/metrics';
import {Card} from '../../shared/ui/Card';
import {Chip} from '../../shared/ui/Chip';
import {ChipRow} from '../../shared/ui/ChipRow';
import {Notice} from '../../shared/ui/Notice';
import {SavedTextField} from './SavedTextField';
import {useAutosave} from './useAutosave';

const SUGGESTIONS_SHOWN = 4;

type NotesEditorProps = {visit: Visit; subject: VisitSubject; underDiagnosis: ReactNode};

/** Saves as the doctor types: on the device at once, and to the server after a pause. */
export const NotesEditor = ({visit, subject, underDiagnosis}: NotesEditorProps) => {
  const {t} = useTranslation(['records', 'common']);
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const typed = useAppSelector(state => typedText.select(state, visit.id));
  const isWaiting = useAppSelector(state => selectIsTextWaiting(state, visit.id));
  const {notes = visit.notes, diagnosis = visit.diagnosis} = typed ?? {};
  // One edit waits at a time, so that an hour offline does not queue a copy for every pause.
  useAutosave(
    useCallback(() => dispatch(queueTypedText(subject)), [dispatch, subject]),
    !isWaiting && typed,
  );

  const search = diagnosis.trim().toLowerCase();
  const suggestions = useHabits()
    .diagnoses.map(known => known.diagnosis)
    .filter(known => known.toLowerCase().includes(search) && known.toLowerCase() !== search)
    .slice(0, SUGGESTIONS_SHOWN);

  return (
    <Card variant="form">
      <SavedTextField
        label={t('notes.diagnosis')}
        value={diagnosis}
        maxLength={MAX_DIAGNOSIS_LENGTH}
        onChangeText={text => dispatch(typeDiagnosis(visit, text))}
      />
      {suggestions.length > 0 && (
        <ChipRow isSingleLine style={styles.suggestions}>
          {suggestions.map(text => (
            <Chip
              key={text}
              isCompact
              label={text}
              onPress={() => dispatch(typeDiagnosis(visit, text))}
            />
          ))}
        </ChipRow>
      )}
      {underDiagnosis}
      <SavedTextField
        multiline
        minHeight={140}
        label={t('notes.label')}
        hint={isOffline && (typed || isWaiting) ? t('common:states.willSend') : t('notes.hint')}
        value={notes}
        maxLength={MAX_NOTES_LENGTH}
        onChangeText={text => dispatch(typeNotes(visit, text))}
      />
      {hasTwoVersions(notes) && <Notice text={t('notes.twoVersions')} />}
    </Card>
  );
};

const styles = StyleSheet.create({suggestions: {marginBottom: space.gutter}});
