import {useClinicProgressQuery} from '../../features/api/clinic/clinicApi';
import {useClinic} from '../../features/api/clinic/useClinic';
import {useAppNavigation} from '../../features/navigation/useAppNavigation';
import {useMember} from '../../features/session/useSession';
import {useTranslation} from '../../shared/ui/useTranslation';

/** An empty queue's link to the checklist, for a new clinic's admin, until its first step is done. */
export const useGetStartedAction = () => {
  const {t} = useTranslation('admin');
  const {navigate} = useAppNavigation();
  const clinic = useClinic();
  const isNew = !!useMember()?.isAdmin && !clinic?.address;
  const {data} = useClinicProgressQuery(undefined, {skip: !isNew});

  return isNew && data?.isChecklistHidden === false
    ? {label: t('checklist.title'), onPress: () => navigate('Admin')}
    : undefined;
};
