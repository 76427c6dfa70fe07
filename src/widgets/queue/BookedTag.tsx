import {useTranslation} from 'react-i18next';

import {useTimeFormats} from '../../features/clock/useTimeFormats';
import {StatusTag} from '../../shared/ui/StatusTag';

export const BookedTag = ({bookedFor}: {bookedFor: string}) => {
  const {t} = useTranslation('appointments');
  const {time} = useTimeFormats();
  return <StatusTag tone="accent" label={t('expected.booked', {time: time(bookedFor)})} />;
};
