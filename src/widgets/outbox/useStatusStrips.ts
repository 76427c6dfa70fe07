import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import X from 'lucide-react-native/icons/x';
import {useSyncExternalStore} from 'react';

import {countHiddenForms} from '../../features/drafts/keptForms';
import {rootNavigation} from '../../features/navigation/rootNavigation';
import type {RouteName} from '../../features/navigation/routes';
import {selectListedWrites} from '../../features/outbox/outboxSlice';
import {needsAttention} from '../../features/outbox/write';
import {healthChanged, selectIsOffline} from '../../features/redux/healthSlice';
import {useAppDispatch, useAppSelector} from '../../features/redux/hooks';
import type {RootState} from '../../features/redux/storeTypes';
import {useIsStorageEvictable} from '../../shared/device/useIsStorageEvictable';
import {useTranslation} from '../../shared/ui/useTranslation';
import type {StatusStripProps} from './StatusStrip';

const countNeedingAttention = (state: RootState) =>
  selectListedWrites(state).filter(needsAttention).length;

// On a good connection writes are sent at once, and a strip would only flicker.
const countDelayed = (state: RootState) =>
  state.outbox.isStalled || selectIsOffline(state) ? selectListedWrites(state).length : 0;

const subscribeToRoute = (onChange: () => void) => rootNavigation.addListener('state', onChange);

const useIsOn = (name: RouteName) =>
  useSyncExternalStore(
    subscribeToRoute,
    () => rootNavigation.isReady() && rootNavigation.getCurrentRoute()?.name === name,
  );

const TO_OUTBOX = {
  name: 'outbox',
  actionIcon: ChevronRight,
  onPress: () => rootNavigation.navigate('Outbox'),
};

export const useStatusStrips = () => {
  const {t} = useTranslation('outbox');
  const dispatch = useAppDispatch();
  const storageFault = useAppSelector(state => state.health.storageFault);
  const attentionCount = useAppSelector(countNeedingAttention);
  const delayedCount = useAppSelector(countDelayed);
  const formCount = useAppSelector(countHiddenForms);
  const isOnForms = useIsOn('UnfinishedForms');
  const isOnOutbox = useIsOn('Outbox');
  const detail = useIsStorageEvictable() ? t('storage.evictable') : undefined;
  const strips: (StatusStripProps & {name: string})[] = [];

  if (storageFault) {
    strips.push({
      name: 'storage',
      text: t(`storage.${storageFault}`),
      tone: 'danger',
      icon: HardDrive,
      actionIcon: X,
      onPress: () => dispatch(healthChanged({storageFault: null})),
    });
  }
  if (formCount > 0 && !isOnForms) {
    strips.push({
      name: 'forms',
      text: t('strip.forms', {count: formCount}),
      tone: 'accent',
      icon: FilePenLine,
      actionIcon: ChevronRight,
      onPress: () => rootNavigation.navigate('UnfinishedForms'),
    });
  }
  if (isOnOutbox) {
    return strips;
  }
  if (attentionCount > 0) {
    const text = t('strip.attention', {count: attentionCount});
    strips.push({...TO_OUTBOX, text, detail, tone: 'danger', icon: CircleAlert});
  } else if (delayedCount > 0) {
    const text = t('strip.waiting', {count: delayedCount});
    strips.push({...TO_OUTBOX, text, detail, tone: 'warning', icon: CloudUpload});
  }
  return strips;
};
