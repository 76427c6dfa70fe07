import {Component, type ReactNode} from 'react';
import CircleAlert from 'lucide-react-native/icons/circle-alert';

import {EmptyState} from '../shared/ui/EmptyState';
import {Screen} from '../shared/ui/screen/Screen';
import {useTranslation} from '../shared/ui/useTranslation';

export const ScreenFailure = ({onRetry}: {onRetry: () => void}) => {
  const {t} = useTranslation();

  return (
    <Screen title={t('appName')}>
      <EmptyState
        icon={CircleAlert}
        title={t('states.screenFailed')}
        text={t('states.screenFailedHelp')}
        action={{label: t('actions.retry'), onPress: onRetry}}
      />
    </Screen>
  );
};

/** Keeps one screen's fault from taking down the tabs and the send queue with it. */
export class ScreenBoundary extends Component<{children: ReactNode}, {hasFailed: boolean}> {
  state = {hasFailed: false};

  static getDerivedStateFromError = () => ({hasFailed: true});

  render() {
    return this.state.hasFailed ? (
      <ScreenFailure onRetry={() => this.setState({hasFailed: false})} />
    ) : (
      this.props.children
    );
  }
}
