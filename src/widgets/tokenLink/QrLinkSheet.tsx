import type {ReactNode} from 'react';

import {Button} from '../../shared/ui/Button';
import {ButtonRow} from '../../shared/ui/ButtonRow';
import {Sheet} from '../../shared/ui/modals/Sheet';
import {Text} from '../../shared/ui/Text';
import {useTranslation} from '../../shared/ui/useTranslation';
import {QrCode} from './QrCode';

type QrLinkSheetProps = {
  title: string;
  subtitle?: string;
  link: string;
  help: string;
  action: ReactNode;
  onClose: () => void;
};

export const QrLinkSheet = ({link, help, action, ...sheet}: QrLinkSheetProps) => {
  const {t} = useTranslation(['wait', 'common']);

  return (
    <Sheet
      {...sheet}
      footer={
        <ButtonRow>
          <Button variant="grey" label={t('common:actions.done')} onPress={sheet.onClose} />
          {action}
        </ButtonRow>
      }>
      <QrCode text={link} label={t('qrCode')} />
      <Text isCentred>{help}</Text>
      <Text isCentred selectable variant="small" tone="secondary">
        {link}
      </Text>
    </Sheet>
  );
};
