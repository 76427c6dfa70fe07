import Download from 'lucide-react-native/icons/download';
import FileImage from 'lucide-react-native/icons/file-image';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Hospital from 'lucide-react-native/icons/hospital';
import {StyleSheet} from 'react-native';

import {space} from '../../shared/theme/metrics';
import {Button} from '../../shared/ui/Button';
import {Card} from '../../shared/ui/Card';
import {DetailText} from '../../shared/ui/DetailText';
import {Notice} from '../../shared/ui/Notice';
import {ListRow} from '../../shared/ui/rows/ListRow';
import {ScrollScreen} from '../../shared/ui/screen/ScrollScreen';
import {Text} from '../../shared/ui/Text';
import {useTranslation} from '../../shared/ui/useTranslation';
import {ExportPatientCard} from '../../widgets/exports/ExportPatientCard';
import {useDownload} from '../../widgets/exports/useDownload';

const CONTENTS = [
  {part: 'records', icon: FileSpreadsheet},
  {part: 'reports', icon: FileImage},
  {part: 'clinic', icon: Hospital},
] as const;

export const ExportScreen = () => {
  const {t} = useTranslation('exports');
  const {progress, downloadClinic} = useDownload();

  return (
    <ScrollScreen title={t('title')} width="form">
      <Card variant="text">
        <Text variant="title">{t('heading')}</Text>
        <Text tone="secondary">{t('intro')}</Text>
        {CONTENTS.map(({part, icon}) => (
          <ListRow
            key={part}
            icon={icon}
            title={t(`contents.${part}.title`)}
            subtitle={t(`contents.${part}.text`)}
            style={styles.part}
          />
        ))}
        <Notice tone="warning" text={t('caution')} />
        <Button
          label={t('download')}
          icon={Download}
          onPress={downloadClinic}
          style={styles.button}
        />
        <DetailText style={styles.progress}>{progress}</DetailText>
      </Card>
      <ExportPatientCard />
    </ScrollScreen>
  );
};

const styles = StyleSheet.create({
  part: {paddingHorizontal: 0, paddingVertical: space.xs},
  button: {marginTop: space.sm},
  progress: {textAlign: 'center'},
});
