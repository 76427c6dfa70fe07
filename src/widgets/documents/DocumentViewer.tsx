import FileX from 'lucide-react-native/icons/file-x';
import {useEffect, useEffectEvent, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import type {DocumentStatus} from '../../shared/device/documents';
import {useDevice} from '../../shared/device/useDevice';
import {colors} from '../../shared/theme/colors';
import {EmptyState} from '../../shared/ui/EmptyState';
import {Spinner} from '../../shared/ui/Spinner';
import {useIsSlow} from '../../shared/ui/useIsSlow';
import {useTranslation} from '../../shared/ui/useTranslation';
import {DocumentPasswordCard} from './DocumentPasswordCard';
import {ZoomControls} from './ZoomControls';

const MIN_HEIGHT = 360;

type DocumentViewerProps = {
  /** A new array opens the document again, so keep the same one between renders. */
  bytes: Uint8Array;
  mimeType: string;
  label: string;
  onShown?: () => void;
};

/** Shows a PDF, JPEG or PNG in its own scroll view, which fills its parent. */
export const DocumentViewer = ({onShown, ...source}: DocumentViewerProps) => {
  const {t} = useTranslation('device');
  const {DocumentSurface} = useDevice();
  const [status, setStatus] = useState<DocumentStatus>('loading');
  const [attempt, setAttempt] = useState<{number: number; password?: string}>({number: 0});
  const [zoom, setZoom] = useState(1);
  const isSlow = useIsSlow(status === 'loading');
  const handleShown = useEffectEvent(() => onShown?.());

  useEffect(() => {
    if (status === 'shown') {
      handleShown();
    }
  }, [status]);

  const handleOpen = (password = attempt.password) => {
    setStatus('loading');
    setAttempt({number: attempt.number + 1, password});
  };

  return (
    <View style={styles.viewer}>
      <DocumentSurface
        key={attempt.number}
        {...source}
        password={attempt.password}
        zoom={zoom}
        onStatus={setStatus}
      />
      {status === 'shown' && <ZoomControls zoom={zoom} onChange={setZoom} />}
      {isSlow && <Spinner size="large" style={StyleSheet.absoluteFill} />}
      {(status === 'needsPassword' || status === 'wrongPassword') && (
        <DocumentPasswordCard
          isWrong={status === 'wrongPassword'}
          onSubmit={handleOpen}
          style={styles.cover}
        />
      )}
      {status === 'unreadable' && (
        <EmptyState
          icon={FileX}
          title={t('viewer.unreadableTitle')}
          text={t('viewer.unreadableText')}
          action={{label: t('viewer.retry'), onPress: () => handleOpen()}}
          style={styles.cover}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  viewer: {flex: 1, minHeight: MIN_HEIGHT, overflow: 'hidden', backgroundColor: colors.track},
  cover: {position: 'absolute', inset: 0, backgroundColor: colors.track},
});
