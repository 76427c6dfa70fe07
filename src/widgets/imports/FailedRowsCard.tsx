import Download from 'lucide-react-native/icons/download';
import {StyleSheet, View} from 'react-native';

import {failedRowsName} from '../../../contract/rules/exportFiles';
import type {Import} from '../../../contract/schemas/imports';
import {importRequests} from '../../features/api/imports/importRequests';
import {useRequest} from '../../features/cache/useRequest';
import {toApiError} from '../../features/http/apiError';
import {useToaster} from '../../features/toasts/useToaster';
import {useDevice} from '../../shared/device/useDevice';
import {space} from '../../shared/theme/metrics';
import {Button} from '../../shared/ui/Button';
import {DetailText} from '../../shared/ui/DetailText';
import {GroupedCard} from '../../shared/ui/GroupedCard';
import {Text} from '../../shared/ui/Text';
import {useProblemText} from '../../shared/ui/useProblemText';
import {useTranslation} from '../../shared/ui/useTranslation';

const MAX_SHOWN = 8;

export const FailedRowsCard = ({result: {id, kind, problems}}: {result: Import}) => {
  const {t} = useTranslation('imports');
  const {output} = useDevice();
  const toaster = useToaster();
  const describe = useProblemText();
  const fetchFailedRows = useRequest(importRequests.failedRows);

  const download = async () => {
    try {
      const {bytes} = await fetchFailedRows({id});
      await output.save({name: failedRowsName(kind), mimeType: 'text/csv', bytes});
    } catch (error) {
      toaster.problem(toApiError(error));
    }
  };

  return (
    <GroupedCard caption={t('problems.caption')} variant="rows">
      {problems
        .filter(({row}) => row > 0)
        .slice(0, MAX_SHOWN)
        .map(({row, column, cell, ...problem}) => (
          <View key={row} style={styles.row}>
            <Text variant="label">
              {[t('problems.row', {row}), column, cell].filter(Boolean).join(' · ')}
            </Text>
            <DetailText>{describe(problem)}</DetailText>
          </View>
        ))}
      <View style={[styles.row, styles.end]}>
        <Text tone="secondary">{t('problems.help')}</Text>
        <Button variant="tint" icon={Download} label={t('problems.download')} onPress={download} />
      </View>
    </GroupedCard>
  );
};

const styles = StyleSheet.create({
  row: {gap: 2, paddingHorizontal: space.lg, paddingVertical: space.md},
  end: {gap: space.gutter},
});
