import {type ReactNode, useEffect, useRef} from 'react';
import {ScrollView, StyleSheet, type View} from 'react-native';

import {space, widths} from '../../theme/metrics';
import {Button} from '../Button';
import {ButtonRow} from '../ButtonRow';
import {Text} from '../Text';
import {useTranslation} from '../useTranslation';
import {CentredPanel} from './CentredPanel';
import {ModalLayer} from './ModalLayer';

export type Question = {
  title: string;
  text?: string;
  confirmLabel: string;
  /** `null` leaves only the confirming button. */
  cancelLabel?: string | null;
  isDanger?: boolean;
  /** Notices or fields under the question. */
  children?: ReactNode;
};

type DialogProps = Question & {
  onConfirm: () => unknown;
  onClose: () => void;
};

const DialogPanel = ({
  title,
  text,
  confirmLabel,
  cancelLabel,
  isDanger = false,
  children,
  onConfirm,
  onClose,
}: DialogProps) => {
  const {t} = useTranslation();
  const cancelButton = useRef<View>(null);

  useEffect(() => {
    cancelButton.current?.focus();
  }, [title]);

  return (
    <CentredPanel maxWidth={widths.dialog}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        <Text role="heading" aria-level={2} variant="rowTitle" isCentred>
          {title}
        </Text>
        {!!text && (
          <Text tone="secondary" isCentred>
            {text}
          </Text>
        )}
        {children}
      </ScrollView>
      <ButtonRow style={styles.buttons}>
        {cancelLabel !== null && (
          <Button
            ref={cancelButton}
            variant="grey"
            label={cancelLabel ?? t('actions.cancel')}
            onPress={onClose}
          />
        )}
        <Button
          variant={isDanger ? 'danger' : 'gradient'}
          label={confirmLabel}
          onPress={onConfirm}
        />
      </ButtonRow>
    </CentredPanel>
  );
};

/** The focus starts on the button that changes nothing, so a repeated Enter is harmless. */
export const Dialog = (props: DialogProps) => (
  <ModalLayer label={props.title} onDismiss={props.onClose}>
    <DialogPanel {...props} />
  </ModalLayer>
);

const styles = StyleSheet.create({
  content: {gap: space.gutter, paddingHorizontal: space.md, paddingTop: space.xl},
  buttons: {paddingHorizontal: space.md, paddingVertical: space.xl},
});
