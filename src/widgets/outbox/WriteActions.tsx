import {CommonActions} from '@react-navigation/native';

import {useAppNavigation} from '../../features/navigation/useAppNavigation';
import {retryWrite} from '../../features/outbox/outboxActions';
import {useWording} from '../../features/outbox/useWording';
import type {QueuedWrite} from '../../features/outbox/write';
import {useAppDispatch} from '../../features/redux/hooks';
import {useToaster} from '../../features/toasts/useToaster';
import {Button} from '../../shared/ui/Button';
import {ButtonRow} from '../../shared/ui/ButtonRow';
import {useTranslation} from '../../shared/ui/useTranslation';

export const WriteActions = ({write}: {write: QueuedWrite}) => {
  const {t} = useTranslation(['outbox', 'common']);
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const toaster = useToaster();
  const title = useWording()(write.title);
  const {key, status, error, fix} = write;
  const canRetry = error?.code !== 'write_unreadable';

  const labelled = (action: string) => ({
    label: action,
    accessibilityLabel: t('actionOn', {action, title}),
  });

  if (!canRetry && !fix) {
    return null;
  }
  return (
    <ButtonRow>
      {fix && (
        <Button
          {...labelled(t(status === 'held' ? 'review' : 'fix'))}
          isCompact
          variant="grey"
          onPress={() => navigation.dispatch(CommonActions.navigate(fix.screen, fix.params))}
        />
      )}
      {canRetry && (
        <Button
          {...labelled(t(status === 'held' ? 'sendAnyway' : 'common:actions.retry'))}
          isCompact
          variant="tint"
          onPress={() => dispatch(retryWrite(key)).catch(toaster.problem)}
        />
      )}
    </ButtonRow>
  );
};
