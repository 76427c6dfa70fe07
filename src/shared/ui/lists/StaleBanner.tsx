import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {StyleProp, ViewStyle} from 'react-native';

import {Notice} from '../Notice';
import {Gutter} from '../screen/Gutter';
import {useTranslation} from '../useTranslation';
import type {LoadState} from './listSource';

type StaleBannerProps = {source: LoadState; style?: StyleProp<ViewStyle>};

/** Shown when the data may be out of date. */
export const StaleBanner = ({source, style}: StaleBannerProps) => {
  const {t} = useTranslation();

  if (!source.isOffline && !source.problem) {
    return null;
  }
  return (
    <Gutter style={style}>
      {source.isOffline ? (
        <Notice tone="warning" icon={CloudOff} text={t('states.offline')} />
      ) : (
        <Notice
          tone="warning"
          text={t('states.stale')}
          action={{label: t('actions.retry'), onPress: source.refresh}}
        />
      )}
    </Gutter>
  );
};
