import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Unlink from 'lucide-react-native/icons/unlink';
import {StyleSheet} from 'react-native';

import {EmptyState} from '../../shared/ui/EmptyState';
import type {LoadState} from '../../shared/ui/lists/listSource';
import {Spinner} from '../../shared/ui/Spinner';
import {useTranslation} from '../../shared/ui/useTranslation';

export const LinkUnavailable = ({source}: {source: LoadState & {hasEnded: boolean}}) => {
  const {t} = useTranslation(['common', 'problems']);

  if (source.isLoading) {
    return <Spinner aria-busy size="large" style={styles.spinner} />;
  }
  if (source.hasEnded) {
    return <EmptyState icon={Unlink} text={t('problems:link_ended')} />;
  }
  return (
    <EmptyState
      icon={source.isOffline ? CloudOff : CircleAlert}
      title={t(source.isOffline ? 'states.noConnection' : 'states.failed')}
      text={t(source.isOffline ? 'states.screenFailedHelp' : 'states.unexpected')}
      action={{label: t('actions.retry'), onPress: source.refresh}}
    />
  );
};

const styles = StyleSheet.create({
  spinner: {flexGrow: 1},
});
