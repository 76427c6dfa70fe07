import {useTimeFormats} from '../../features/clock/useTimeFormats';
import {StatusTag} from '../../shared/ui/StatusTag';
import {useTranslation} from '../../shared/ui/useTranslation';

export const BookedTag = ({bookedFor}: {bookedFor: string}) => {
  const {t} = useTranslation('appointments');
  const {time} = useTimeFormats();
  return <StatusTag tone="accent" label={t('expected.booked', {time: time(bookedFor)})} />;
};
