import {type ReactNode, useCallback, useEffect, useRef} from 'react';
import X from 'lucide-react-native/icons/x';
import {ScrollView, StyleSheet, View} from 'react-native';

import {useDevice} from '../../device/useDevice';
import {FIXED_PART_SCALE} from '../../theme/largeText';
import {sizes, space, widths} from '../../theme/metrics';
import {useLayout} from '../../theme/useLayout';
import {IconButton} from '../IconButton';
import {ScrollContent} from '../screen/ScrollContent';
import {useFieldInView} from '../screen/useFieldInView';
import {useIsScreenShown} from '../screen/useIsScreenShown';
import {Text} from '../Text';
import {useTranslation} from '../useTranslation';
import {CentredPanel} from './CentredPanel';
import type {Question} from './Dialog';
import {ModalLayer} from './ModalLayer';
import {useConfirm, useConfirmDiscard} from './useConfirm';

const LIST_HEIGHT = 560;

type SheetProps = {
  /** Leave out when the sheet is mounted only while it is open. */
  isOpen?: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Pinned under the content, which scrolls. */
  footer?: ReactNode;
  /** Asks before a dismissal throws away what was typed. */
  isDirty?: boolean;
  /** What `isDirty` asks, where the loss is not of typed text. */
  dismissQuestion?: Question;
  /** For content that scrolls by itself, such as a `DataList`: gives the body a fixed height. */
  hasList?: boolean;
  /** On a wide screen. */
  maxWidth?: number;
  children?: ReactNode;
};

const OpenSheet = ({
  onClose,
  title,
  subtitle,
  footer,
  isDirty = false,
  dismissQuestion,
  hasList = false,
  maxWidth = widths.form,
  children,
}: SheetProps) => {
  const {t} = useTranslation();
  const {isWide} = useLayout();
  const {BottomPanel} = useDevice();
  const confirm = useConfirm();
  const confirmDiscard = useConfirmDiscard();
  const scroller = useRef<ScrollView>(null);
  const scrollTo = useCallback((y: number) => scroller.current?.scrollTo({y, animated: false}), []);
  const content = useRef<View>(null);
  const fieldInView = useFieldInView(content, scrollTo);

  // A sheet that holds typed work only hides, and is back when its screen is.
  const isAbandoned = !useIsScreenShown() && !isDirty;
  useEffect(() => {
    if (isAbandoned) {
      onClose();
    }
  }, [isAbandoned, onClose]);

  const handleDismiss = async () => {
    const mayClose =
      !isDirty || (await (dismissQuestion ? confirm(dismissQuestion) : confirmDiscard()));
    if (mayClose) {
      onClose();
    }
    return mayClose;
  };

  const body = (
    <View style={[styles.body, isWide && styles.wideBody]}>
      <View style={styles.head}>
        <View style={styles.titles}>
          <Text
            role="heading"
            aria-level={2}
            variant="title"
            isCentred
            maxFontSizeMultiplier={FIXED_PART_SCALE}>
            {title}
          </Text>
          {!!subtitle && (
            <Text tone="secondary" isCentred maxFontSizeMultiplier={FIXED_PART_SCALE}>
              {subtitle}
            </Text>
          )}
        </View>
        <IconButton icon={X} label={t('actions.close')} onPress={handleDismiss} />
      </View>
      {hasList ? (
        <View style={styles.list}>{children}</View>
      ) : (
        <ScrollView
          ref={scroller}
          {...fieldInView}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}>
          <ScrollContent ref={content} scrollTo={scrollTo} style={styles.content}>
            {children}
          </ScrollContent>
        </ScrollView>
      )}
      {!!footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );

  return (
    <ModalLayer label={title} onDismiss={handleDismiss}>
      {isWide ? (
        <CentredPanel maxWidth={maxWidth}>{body}</CentredPanel>
      ) : (
        <BottomPanel onSwipeDown={handleDismiss}>{body}</BottomPanel>
      )}
    </ModalLayer>
  );
};

/** A modal: a bottom sheet on a phone, and centred on a wide screen. */
export const Sheet = ({isOpen = true, ...sheet}: SheetProps) => isOpen && <OpenSheet {...sheet} />;

const styles = StyleSheet.create({
  body: {flexShrink: 1, gap: space.gutter, paddingBottom: space.md},
  wideBody: {paddingTop: space.md, paddingHorizontal: space.gutter, paddingBottom: space.xl},
  head: {flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.sm},
  titles: {flex: 1, gap: 2, marginLeft: sizes.target},
  content: {gap: space.sm, paddingHorizontal: space.gutter},
  list: {height: LIST_HEIGHT, flexShrink: 1, gap: space.sm},
  footer: {gap: space.gutter, paddingHorizontal: space.gutter},
});
