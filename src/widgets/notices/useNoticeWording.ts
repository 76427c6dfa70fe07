import type {Notice} from '../../../contract/schemas/notices';
import {useFormats} from '../../features/localisation/useFormats';
import {useTranslation} from '../../shared/ui/useTranslation';

/** The text is also used for system banners, so it names no patient or medicine. */
export const useNoticeWording = () => {
  const {t} = useTranslation('notices');
  const {weekdayDate, timeOfDay} = useFormats();

  return ({kind, values}: Notice) => ({
    title: t(`kinds.${kind}.title`, {context: values.ahead}),
    body: t(`kinds.${kind}.body`, {
      token: values.token,
      date: values.date && weekdayDate(values.date),
      time: values.time && timeOfDay(values.time),
      doctor: values.doctor,
    }),
  });
};
