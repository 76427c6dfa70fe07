import {useTranslation} from 'react-i18next';

import {StatusTag} from '../../shared/ui/StatusTag';

export const WillSendTag = () => {
  const {t} = useTranslation();
  return <StatusTag tone="warning" label={t('states.willSend')} />;
};
