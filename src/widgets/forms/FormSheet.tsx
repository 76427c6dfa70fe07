import type {ReactNode} from 'react';

import {Sheet} from '../../shared/ui/modals/Sheet';
import {useTranslation} from '../../shared/ui/useTranslation';
import {FormFooter} from './FormFooter';
import type {FormStatus} from './useAppForm';

type FormSheetProps = {
  title: string;
  subtitle?: string;
  form: FormStatus;
  /** Whether dismissing the sheet asks first. By default it asks after any change. */
  isDirty?: boolean;
  submitLabel?: string;
  isDanger?: boolean;
  /** `null` leaves only the submit button. */
  cancelLabel?: string | null;
  maxWidth?: number;
  /** Lays out more content around the buttons. */
  renderFooter?: (buttons: ReactNode) => ReactNode;
  onClose: () => void;
  children: ReactNode;
};

export const FormSheet = ({
  form,
  isDirty = form.isDirty,
  submitLabel,
  isDanger,
  cancelLabel,
  renderFooter = buttons => buttons,
  onClose,
  ...sheet
}: FormSheetProps) => {
  const {t} = useTranslation();
  const handleClose = () => {
    form.forget();
    onClose();
  };
  const cancel =
    cancelLabel === null
      ? undefined
      : {label: cancelLabel ?? t('actions.cancel'), onPress: handleClose};
  return (
    <Sheet
      {...sheet}
      isDirty={isDirty}
      onClose={handleClose}
      footer={renderFooter(
        <FormFooter form={form} submitLabel={submitLabel} isDanger={isDanger} cancel={cancel} />,
      )}
    />
  );
};
