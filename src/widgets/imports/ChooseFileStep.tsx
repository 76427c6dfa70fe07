import {useState} from 'react';
import FileUp from 'lucide-react-native/icons/file-up';
import {Platform, StyleSheet} from 'react-native';

import {type ImportKind, MAX_IMPORT_MB} from '../../../contract/schemas/imports';
import type {PickedFile} from '../../shared/device/files';
import {useDevice} from '../../shared/device/useDevice';
import {colors} from '../../shared/theme/colors';
import {radii, space} from '../../shared/theme/metrics';
import {useLayout} from '../../shared/theme/useLayout';
import {Button} from '../../shared/ui/Button';
import {GroupedCard} from '../../shared/ui/GroupedCard';
import {IconDisc} from '../../shared/ui/IconDisc';
import {SettingsRow} from '../../shared/ui/rows/SettingsRow';
import {Gutter} from '../../shared/ui/screen/Gutter';
import {ScrollScreen} from '../../shared/ui/screen/ScrollScreen';
import {Text} from '../../shared/ui/Text';
import {useTranslation} from '../../shared/ui/useTranslation';
import {usePickSpreadsheet} from './usePickSpreadsheet';

type ChooseFileStepProps = {kind: ImportKind; onPick: (file: PickedFile) => void};

export const ChooseFileStep = ({kind, onPick}: ChooseFileStepProps) => {
  const {t} = useTranslation('imports');
  const {DropZone} = useDevice();
  const {isWide} = useLayout();
  const [isHovering, setIsHovering] = useState(false);
  const pick = usePickSpreadsheet(onPick);

  return (
    <ScrollScreen title={t(`titles.${kind}`)}>
      <Gutter>
        <DropZone
          onDrop={onPick}
          onHoverChange={setIsHovering}
          style={[styles.zone, isHovering && styles.hovered]}>
          <IconDisc icon={FileUp} size={72} />
          <Text variant="title" isCentred>
            {t(`choose.${kind}`)}
          </Text>
          <Text tone="secondary" isCentred>
            {t('choose.limits', {size: MAX_IMPORT_MB})}
          </Text>
          <Button label={t('choose.button')} onPress={pick} style={styles.button} />
          {isWide && Platform.OS === 'web' && <Text tone="secondary">{t('choose.drop')}</Text>}
        </DropZone>
      </Gutter>
      <GroupedCard caption={t('guide.caption')} variant="rows">
        <SettingsRow label={t('guide.needed')} detail={t(`guide.${kind}.needed`)} />
        <SettingsRow label={t('guide.optional')} detail={t(`guide.${kind}.optional`)} />
        <SettingsRow label={t('guide.again')} detail={t('guide.againText')} />
      </GroupedCard>
    </ScrollScreen>
  );
};

const styles = StyleSheet.create({
  zone: {
    alignItems: 'center',
    gap: space.gutter,
    paddingVertical: space.xxl,
    paddingHorizontal: space.lg,
    borderRadius: radii.card,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.accent25,
    backgroundColor: colors.surface,
  },
  hovered: {borderColor: colors.accent, backgroundColor: colors.accent5},
  button: {minWidth: 220, marginTop: space.sm},
});
