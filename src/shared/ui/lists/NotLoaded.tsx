import type {ReactNode} from 'react';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import Unlink from 'lucide-react-native/icons/unlink';

import {EmptyState} from '../EmptyState';
import {useProblemText} from '../useProblemText';
import {useTranslation} from '../useTranslation';
import type {LoadState} from './listSource';
import {SkeletonRows} from './SkeletonRows';

type NotLoadedProps = {source: LoadState; skeleton?: ReactNode; notSavedText?: string};

/** Shown instead of data that is loading, has failed or needs a connection. */
export const NotLoaded = ({source, skeleton = <SkeletonRows />, notSavedText}: NotLoadedProps) => {
  const {t} = useTranslation();
  const describe = useProblemText();
  const retry = {label: t('actions.retry'), onPress: source.refresh};

  if (source.isLoading) {
    return skeleton;
  }
  if (source.isOffline) {
    return (
      <EmptyState
        icon={CloudOff}
        title={t('states.noConnection')}
        text={notSavedText ?? t('states.notSaved')}
        action={retry}
      />
    );
  }
  // These two offer no retry, since it cannot succeed.
  if (source.problem?.code === 'invalid') {
    return <EmptyState icon={Unlink} title={t('states.badLink')} text={t('states.badLinkHelp')} />;
  }
  if (source.problem?.code === 'access_denied') {
    return (
      <EmptyState icon={Lock} title={describe(source.problem)} text={t('states.deniedHelp')} />
    );
  }
  if (source.problem) {
    return (
      <EmptyState
        icon={CircleAlert}
        title={t('states.failed')}
        text={describe(source.problem)}
        action={retry}
      />
    );
  }
  return skeleton;
};
