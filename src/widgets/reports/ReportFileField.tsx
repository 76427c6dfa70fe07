import {useState} from 'react';
import FileUp from 'lucide-react-native/icons/file-up';
import {type FieldPathByValue, type FieldValues, useController} from 'react-hook-form';
import {StyleSheet} from 'react-native';

import {MAX_REPORT_MB} from '../../../contract/schemas/reports';
import {useAppDispatch} from '../../features/redux/hooks';
import type {PickedFile} from '../../shared/device/files';
import {useDevice} from '../../shared/device/useDevice';
import {colors} from '../../shared/theme/colors';
import {radii, space} from '../../shared/theme/metrics';
import {useLayout} from '../../shared/theme/useLayout';
import {IconDisc} from '../../shared/ui/IconDisc';
import {Notice} from '../../shared/ui/Notice';
import {Tappable} from '../../shared/ui/Tappable';
import {Text} from '../../shared/ui/Text';
import {useTranslation} from '../../shared/ui/useTranslation';
import type {AppForm} from '../forms/useAppForm';
import {FileSourceSheet} from './FileSourceSheet';
import {keepReportFile, type ReportFile} from './reportFile';
import {UploadRow} from './UploadRow';

type ReportFileFieldProps<Values extends FieldValues, Output> = {
  form: AppForm<Values, Output>;
  name: FieldPathByValue<Values, ReportFile | null>;
  reportId: string;
};

export const ReportFileField = <Values extends FieldValues, Output>({
  form: {control, setProblem},
  name,
  reportId,
}: ReportFileFieldProps<Values, Output>) => {
  const {t} = useTranslation('centres', {keyPrefix: 'file'});
  const {DropZone} = useDevice();
  const dispatch = useAppDispatch();
  const {isWide} = useLayout();
  const [isChoosing, setIsChoosing] = useState(false);
  const [isHovered, setIsHovered] = useState(false);
  const {field} = useController({control, name});
  const file: ReportFile | null = field.value;

  const choose = async (picked: PickedFile) => {
    const read = await dispatch(keepReportFile(picked)).catch(() => ({code: 'file_not_opened'}));
    field.onChange('code' in read ? null : read);
    setProblem('code' in read ? read : undefined);
    await picked.release();
  };

  return (
    <>
      <DropZone
        onDrop={choose}
        onHoverChange={setIsHovered}
        style={[styles.zone, file && styles.filled, isHovered && styles.hovered]}>
        {file ? (
          <UploadRow
            reportId={reportId}
            name={file.name}
            size={file.size}
            onRemove={() => field.onChange(null)}
          />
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
      {file?.isEncrypted && (
        <Notice
          tone="warning"
          title={t('encrypted')}
          text={t('encryptedHelp')}
          style={styles.notice}
        />
      )}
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
  notice: {marginBottom: space.gutter},
  filled: {borderColor: colors.clear},
  hovered: {borderColor: colors.focus, backgroundColor: colors.accent15},
  prompt: {alignItems: 'center', gap: space.xs, padding: space.md, borderRadius: radii.control},
});
