import {useState} from 'react';
import FileUp from 'lucide-react-native/icons/file-up';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {MAX_REPORT_MB} from '../../../contract/schemas/reports';
import {useDevice} from '../../shared/device/useDevice';
import {colors} from '../../shared/theme/colors';
import {radii, space} from '../../shared/theme/metrics';
import {useLayout} from '../../shared/theme/useLayout';
import {IconDisc} from '../../shared/ui/IconDisc';
import {Tappable} from '../../shared/ui/Tappable';
import {Text} from '../../shared/ui/Text';
import {FileSourceSheet} from './FileSourceSheet';
import {UploadRow} from './UploadRow';
import type {ReportUpload} from './useReportUpload';

export const ReportFileField = ({upload: {id, file, choose, remove}}: {upload: ReportUpload}) => {
  const {t} = useTranslation('centres', {keyPrefix: 'file'});
  const {DropZone} = useDevice();
  const {isWide} = useLayout();
  const [isChoosing, setIsChoosing] = useState(false);
  const [isHovered, setIsHovered] = useState(false);

  return (
    <>
      <DropZone
        onDrop={choose}
        onHoverChange={setIsHovered}
        style={[styles.zone, file && styles.filled, isHovered && styles.hovered]}>
        {file ? (
          <UploadRow reportId={id} name={file.name} size={file.bytes.length} onRemove={remove} />
        ) : (
          <Tappable style={styles.prompt} onPress={() => setIsChoosing(true)}>
            <IconDisc icon={FileUp} />
            <Text isCentred variant="rowTitle" tone="accent">
              {t(isWide ? 'attachOrDrop' : 'attach')}
            </Text>
            <Text isCentred variant="small" tone="secondary">
              {t('limits', {limit: MAX_REPORT_MB})}
            </Text>
          </Tappable>
        )}
      </DropZone>
      {isChoosing && <FileSourceSheet onPick={choose} onClose={() => setIsChoosing(false)} />}
    </>
  );
};

const styles = StyleSheet.create({
  zone: {
    marginBottom: space.gutter,
    borderRadius: radii.control,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.accent25,
    backgroundColor: colors.accent5,
  },
  filled: {borderColor: colors.clear},
  hovered: {borderColor: colors.focus, backgroundColor: colors.accent15},
  prompt: {alignItems: 'center', gap: space.xs, padding: space.md, borderRadius: radii.control},
});
