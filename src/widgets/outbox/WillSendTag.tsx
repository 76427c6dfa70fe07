import {StatusTag} from '../../shared/ui/StatusTag';
import {useTranslation} from '../../shared/ui/useTranslation';

export const WillSendTag = () => {
  const {t} = useTranslation();
  return <StatusTag tone="warning" label={t('states.willSend')} />;
};
