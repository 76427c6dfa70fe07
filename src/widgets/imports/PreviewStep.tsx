import {StyleSheet, View} from 'react-native';

import type {ImportKind} from '../../../contract/schemas/imports';
import type {ImportDraft} from '../../features/api/imports/useImportDraft';
import {isTransient} from '../../features/http/apiError';
import {useFormats} from '../../features/localisation/useFormats';
import type {PickedFile} from '../../shared/device/files';
import {space, widths} from '../../shared/theme/metrics';
import {useLayout} from '../../shared/theme/useLayout';
import {Announcer} from '../../shared/ui/Announcer';
import {Button} from '../../shared/ui/Button';
import {Notice} from '../../shared/ui/Notice';
import {ProblemNotice} from '../../shared/ui/ProblemNotice';
import {Gutter} from '../../shared/ui/screen/Gutter';
import {ScrollScreen} from '../../shared/ui/screen/ScrollScreen';
import {useProblemText} from '../../shared/ui/useProblemText';
import {useTranslation} from '../../shared/ui/useTranslation';
import {ChosenFileCard} from './ChosenFileCard';
import {ColumnsCard} from './ColumnsCard';
import {CorrectionsCard} from './CorrectionsCard';
import {DateQuestion} from './DateQuestion';
import {DuplicatesCard} from './DuplicatesCard';
import {FailedRowsCard} from './FailedRowsCard';
import {ImportCounts} from './ImportCounts';
import {RecordsCard} from './RecordsCard';

type PreviewStepProps = {
  kind: ImportKind;
  file: PickedFile;
  draft: ImportDraft;
  onStart: () => Promise<void>;
};

export const PreviewStep = ({kind, file, draft, onStart}: PreviewStepProps) => {
  const {t} = useTranslation(['imports', 'common']);
  const formats = useFormats();
  const describe = useProblemText();
  const {trial, problem, choices, choose, isBusy} = draft;
  const preview = trial?.preview;
  const isSplit = useLayout().hasTwoPanes && preview !== undefined;
  const ready = trial?.status === 'done' ? trial : undefined;
  const [question] = trial?.status === 'failed' ? trial.problems : [];

  const cautions = [
    question && question.code !== 'import_needs_date_order' && describe(question),
    preview?.hasShortYears && t('dates.shortYears'),
  ].flatMap(text => text || []);

  const mainAction = () => {
    if (problem && (isTransient(problem) || problem.code === 'import_running')) {
      return {label: t('common:actions.retry'), onPress: () => choose({})};
    }
    if (!ready || problem) {
      return {label: t('title'), isDisabled: true};
    }
    const {toCreate: count, amended} = ready;
    if (count === 0) {
      return {label: t(amended > 0 ? 'title' : 'start.nothing'), isDisabled: amended === 0};
    }
    return {label: t(`start.${kind}`, {count, total: formats.number(count)})};
  };
  const action = mainAction();

  return (
    <ScrollScreen
      title={t(`titles.${kind}`)}
      width={isSplit ? 'full' : 'reading'}
      footer={
        <View style={styles.footer}>
          <ProblemNotice problem={preview && problem} />
          <Button {...action} onPress={action.onPress ?? onStart} isBusy={isBusy} />
          <Announcer text={ready && !isBusy ? action.label : ''} />
        </View>
      }>
      <View style={[styles.stack, isSplit && styles.split]}>
        <View style={[styles.stack, isSplit && styles.pane]}>
          <ChosenFileCard file={file} draft={draft} />
          {!preview && (
            <Gutter>
              <ProblemNotice problem={problem} />
            </Gutter>
          )}
          {cautions.map(text => (
            <Gutter key={text}>
              <Notice tone="warning" text={text} />
            </Gutter>
          ))}
          {preview?.unclearDate && (
            <DateQuestion
              date={preview.unclearDate}
              value={choices.dateOrder}
              onChange={dateOrder => choose({dateOrder})}
            />
          )}
          {ready && <ImportCounts result={ready} />}
          {ready && ready.likelyDuplicateCount > 0 && (
            <DuplicatesCard result={ready} draft={draft} />
          )}
          {ready && preview && preview.corrections.length > 0 && (
            <CorrectionsCard corrections={preview.corrections} total={ready.amended} />
          )}
          {preview && preview.records.length > 0 && <RecordsCard records={preview.records} />}
          {ready && ready.failed > 0 && <FailedRowsCard result={ready} />}
        </View>
        {preview && (
          <View style={isSplit && styles.pane}>
            <ColumnsCard kind={kind} preview={preview} draft={draft} />
          </View>
        )}
      </View>
    </ScrollScreen>
  );
};

const styles = StyleSheet.create({
  stack: {gap: space.md},
  split: {flexDirection: 'row', alignItems: 'flex-start'},
  pane: {flex: 1},
  footer: {width: '100%', maxWidth: widths.form, alignSelf: 'center', gap: space.sm},
});
