import {skipToken} from '@reduxjs/toolkit/query';

import {appointmentsApi} from '../../features/api/appointments/appointmentsApi';
import {useAppNavigation} from '../../features/navigation/useAppNavigation';
import {Notice} from '../../shared/ui/Notice';
import {useIsScreenShown} from '../../shared/ui/screen/useIsScreenShown';
import {useTranslation} from '../../shared/ui/useTranslation';

/** Stays for as long as any visit is set for a time when its doctor will not be there. */
export const DisplacedNotice = () => {
  const {t} = useTranslation('appointments');
  const navigation = useAppNavigation();
  const {data} = appointmentsApi.useDisplacedQuery(useIsScreenShown() ? {} : skipToken);
  return (
    !!data?.total && (
      <Notice
        tone="warning"
        text={t('displaced.count', {count: data.total})}
        action={{label: t('displaced.review'), onPress: () => navigation.navigate('Displaced')}}
      />
    )
  );
};
