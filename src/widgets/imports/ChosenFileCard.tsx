import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import {StyleSheet, View} from 'react-native';

import type {ImportDraft} from '../../features/api/imports/useImportDraft';
import {useFormats} from '../../features/localisation/useFormats';
import type {PickedFile} from '../../shared/device/files';
import {space} from '../../shared/theme/metrics';
import {Button} from '../../shared/ui/Button';
import {Card} from '../../shared/ui/Card';
import {ChoiceChips} from '../../shared/ui/ChoiceChips';
import {ProgressBar} from '../../shared/ui/ProgressBar';
import {ListRow} from '../../shared/ui/rows/ListRow';
import {Text} from '../../shared/ui/Text';
import {useTranslation} from '../../shared/ui/useTranslation';
import {usePickSpreadsheet} from './usePickSpreadsheet';

type ChosenFileCardProps = {file: PickedFile; draft: ImportDraft};

export const ChosenFileCard = ({file, draft}: ChosenFileCardProps) => {
  const {t} = useTranslation('imports');
  const formats = useFormats();
  const pick = usePickSpreadsheet(draft.setFile);
  const {sentShare, choices, trial} = draft;
  const {sheets: worksheets = [], sheet: worksheet} = trial?.preview ?? {};
  const activity = t(sentShare === 1 ? 'file.reading' : 'file.sending');

  return (
    <Card>
      <ListRow
        title={file.name}
        subtitle={draft.isBusy ? activity : formats.fileSize(file.size)}
        icon={FileSpreadsheet}
        actions={
          <Button
            variant="link"
            label={t('file.change')}
            accessibilityLabel={t('file.changeLabel')}
            onPress={pick}
          />
        }>
        {sentShare !== undefined && (
          <ProgressBar label={activity} fraction={sentShare} style={styles.progress} />
        )}
      </ListRow>
      {worksheets.length > 1 && (
        <View style={styles.worksheets}>
          <Text variant="label">{t('file.sheet')}</Text>
          <ChoiceChips
            label={t('file.sheet')}
            options={worksheets.map(({index, name}) => ({value: index, label: name}))}
            value={choices.sheet ?? worksheet}
            onChange={index =>
              draft.choose({
                sheet: index,
                columns: undefined,
                dateOrder: undefined,
                hasHeadings: undefined,
              })
            }
          />
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  progress: {marginTop: space.xs},
  worksheets: {gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.md},
});
