import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileUp from 'lucide-react-native/icons/file-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {StyleSheet, View} from 'react-native';

import type {ImportKind} from '../../../contract/schemas/imports';
import {useImportProgress} from '../../features/api/imports/useImportProgress';
import {useRecordSource} from '../../features/cache/useSource';
import {toApiError} from '../../features/http/apiError';
import {useFormats} from '../../features/localisation/useFormats';
import {space} from '../../shared/theme/metrics';
import {Announcer} from '../../shared/ui/Announcer';
import {Button} from '../../shared/ui/Button';
import {ButtonRow} from '../../shared/ui/ButtonRow';
import {Card} from '../../shared/ui/Card';
import {DetailText} from '../../shared/ui/DetailText';
import {IconDisc} from '../../shared/ui/IconDisc';
import {ProblemNotice} from '../../shared/ui/ProblemNotice';
import {ProgressBar} from '../../shared/ui/ProgressBar';
import {NotLoadedScreen} from '../../shared/ui/screen/NotLoadedScreen';
import {ScrollScreen} from '../../shared/ui/screen/ScrollScreen';
import {Text} from '../../shared/ui/Text';
import {useTranslation} from '../../shared/ui/useTranslation';
import {DuplicatesCard} from './DuplicatesCard';
import {FailedRowsCard} from './FailedRowsCard';
import {ImportCounts} from './ImportCounts';

type ResultStepProps = {
  kind: ImportKind;
  importId: string;
  onAnother: () => void;
  onRetry: () => void;
  onDone: () => void;
};

const ICONS = {
  running: {icon: FileUp, tone: 'accent'},
  done: {icon: CircleCheck, tone: 'success'},
  failed: {icon: TriangleAlert, tone: 'danger'},
} as const;

export const ResultStep = ({kind, importId, onAnother, onRetry, onDone}: ResultStepProps) => {
  const {t} = useTranslation(['imports', 'common']);
  const formats = useFormats();
  const progress = useImportProgress(importId);
  const source = useRecordSource(progress);
  const {currentData: result, error} = progress;
  const {status = 'running', created = 0, toCreate = 0} = result ?? {};
  const heading = t(`result.${status}`);

  if (!result && error) {
    return <NotLoadedScreen title={t(`titles.${kind}`)} source={source} />;
  }

  const footer = status !== 'running' && (
    <ButtonRow>
      <Button variant="grey" label={t('result.another')} onPress={onAnother} />
      {status === 'failed' ? (
        <Button label={t('common:actions.retry')} onPress={onRetry} />
      ) : (
        <Button label={t('common:actions.done')} onPress={onDone} />
      )}
    </ButtonRow>
  );

  return (
    <ScrollScreen title={t(`titles.${kind}`)} footer={footer}>
      <Card variant="text">
        <View style={styles.disc}>
          <IconDisc {...ICONS[status]} size={72} />
        </View>
        <Text variant="title" role="heading" isCentred>
          {heading}
        </Text>
        {toCreate > 0 && (
          <Text tone="secondary" isCentred>
            {t('result.progress', {
              saved: formats.number(created),
              total: formats.number(toCreate),
            })}
          </Text>
        )}
        {status === 'running' && (
          <>
            <ProgressBar label={heading} fraction={created / Math.max(toCreate, 1)} />
            <DetailText isCentred>{t('result.mayLeave')}</DetailText>
          </>
        )}
        <ProblemNotice
          problem={status === 'failed' ? 'import_interrupted' : error && toApiError(error)}
        />
        <Announcer text={heading} />
      </Card>
      {result && status !== 'running' && <ImportCounts result={result} />}
      {result && result.failed > 0 && <FailedRowsCard result={result} />}
      {result && status === 'done' && result.likelyDuplicates.length > 0 && (
        <DuplicatesCard result={result} />
      )}
    </ScrollScreen>
  );
};

const styles = StyleSheet.create({
  disc: {alignSelf: 'center', marginVertical: space.sm},
});
