import Printer from 'lucide-react-native/icons/printer';
import {StyleSheet, View} from 'react-native';

import {layOutPage, SHEETS} from '../../../contract/rules/paper/layout/layOutPage';
import type {Stationery} from '../../../contract/rules/paper/pageContent';
import {nameFile} from '../../../contract/rules/paper/pageWords';
import {usePicture} from '../../features/api/paper/usePicture';
import {useToday} from '../../features/clock/useClock';
import {useToaster} from '../../features/toasts/useToaster';
import {useDevice} from '../../shared/device/useDevice';
import {colors, shadows} from '../../shared/theme/colors';
import {space} from '../../shared/theme/metrics';
import {useLayout} from '../../shared/theme/useLayout';
import {Button} from '../../shared/ui/Button';
import {Text} from '../../shared/ui/Text';
import {useTranslation} from '../../shared/ui/useTranslation';
import {samplePage} from './samplePage';

/** On a phone it leaves room for the margins' fields under it. */
const WIDTHS = {narrow: 190, wide: 390};
const MIN_LABELLED_MM = 25;

const share = (part: number, whole: number) => `${(100 * part) / whole}%` as const;

export const PaperPreview = ({stationery}: {stationery: Stationery}) => {
  const {t} = useTranslation(['paper', 'device']);
  const {PageSurface, output} = useDevice();
  const {hasTwoPanes} = useLayout();
  const toaster = useToaster();
  const {paper, letterhead, clinic, prescriber} = stationery;
  const content = samplePage(useToday());
  const saved = [usePicture(clinic.logoId), usePicture(prescriber.signatureId)];
  const drawing = {
    name: nameFile(clinic.name, content),
    layout: layOutPage(content, stationery, 'print'),
    pictures: Object.fromEntries(saved.flatMap(each => (each ? [[each.id, each.jpeg]] : []))),
  };
  const {width, height} = SHEETS[paper];
  const size = {width: WIDTHS[hasTwoPanes ? 'wide' : 'narrow'], aspectRatio: width / height};
  const top = share(letterhead?.topMm ?? 0, height);
  const bottom = share(letterhead?.bottomMm ?? 0, height);

  return (
    <View style={styles.preview}>
      <View role="img" aria-label={t('preview')} style={[styles.page, size]}>
        <PageSurface drawing={drawing} />
        {letterhead && (
          <>
            <View style={[styles.blank, styles.head, {height: top}]}>
              {letterhead.topMm >= MIN_LABELLED_MM && (
                <Text variant="small" maxFontSizeMultiplier={1}>
                  {t('yourLetterhead')}
                </Text>
              )}
            </View>
            <View style={[styles.blank, {top, bottom, width: share(letterhead.leftMm, width)}]} />
            <View style={[styles.blank, styles.foot, {height: bottom}]} />
          </>
        )}
      </View>
      <Button
        variant="tint"
        isCompact
        icon={Printer}
        label={t('testPage')}
        onPress={() => output.printPage(drawing).catch(() => toaster.error(t('device:notPrinted')))}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  preview: {alignSelf: 'center', gap: space.gutter},
  page: {backgroundColor: colors.surface, pointerEvents: 'none', ...shadows.raised},
  blank: {position: 'absolute', left: 0, backgroundColor: colors.accent10},
  head: {top: 0, right: 0, alignItems: 'center', justifyContent: 'center'},
  foot: {bottom: 0, right: 0},
});
