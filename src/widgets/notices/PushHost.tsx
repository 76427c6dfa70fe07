import {useEffect, useEffectEvent} from 'react';

import {NOTICE_SUBJECTS, type NoticeKind} from '../../../contract/schemas/noticeKinds';
import {type PushMessage, usePushChannel} from '../../features/push/pushChannel';
import {useToaster} from '../../features/toasts/useToaster';
import type {Banner} from '../../shared/device/notifications';
import {useDevice} from '../../shared/device/useDevice';
import {useTranslation} from '../../shared/ui/useTranslation';
import {isCriticalNotice} from './isCriticalNotice';
import {useNoticeName} from './useNoticeName';
import {useNoticeWording} from './useNoticeWording';
import {useOpenNotice} from './useOpenNotice';

const isKind = (text = ''): text is NoticeKind => text in NOTICE_SUBJECTS;

/** Shows each pushed notice as a toast and a system banner, and opens it when either is tapped. */
export const PushHost = ({isOnPublicScreen}: {isOnPublicScreen: () => boolean}) => {
  const {t} = useTranslation('notices');
  const channel = usePushChannel();
  const {notifications} = useDevice();
  const toaster = useToaster();
  const word = useNoticeWording();
  const nameOf = useNoticeName();
  const open = useOpenNotice();

  const handleMessage = useEffectEvent(({notice, wantsBanner}: PushMessage) => {
    if (wantsBanner) {
      const {id, kind, subjectId} = notice;
      const words = word(notice);
      const tone = isCriticalNotice(notice) ? 'error' : 'info';
      const name = isOnPublicScreen() ? undefined : nameOf(notice);
      toaster.about(name)[tone](words.title, {
        label: t('open'),
        onPress: () => open(notice),
      });
      notifications.show({id, ...words, data: {id, kind, subjectId}}).catch(toaster.problem);
    }
  });
  const handleTap = useEffectEvent(({id, kind, subjectId}: Banner['data']) => {
    if (id && subjectId && isKind(kind)) {
      open({id, kind, subjectId});
    }
  });

  useEffect(() => channel.onMessage(message => handleMessage(message)), [channel]);
  useEffect(() => notifications.onTap(data => handleTap(data)), [notifications]);
  return null;
};
