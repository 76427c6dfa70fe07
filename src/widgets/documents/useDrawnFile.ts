import {useEffect, useState} from 'react';

import type {PaperDocument} from '../../features/api/paper/paperDocument';
import {useRecordSource} from '../../features/cache/useSource';
import {useIsOffline} from '../../features/redux/hooks';
import type {FileContent} from '../../shared/device/files';
import {usePaper} from './usePaper';

type Drawn = {document: PaperDocument; file?: FileContent; error?: unknown};

/** The document as a PDF. It is drawn again for a new document, and when the connection returns. */
export const useDrawnFile = (document: PaperDocument | undefined) => {
  const {toFile} = usePaper();
  const isOffline = useIsOffline();
  const [attempt, setAttempt] = useState({number: 0, isOffline});
  const [drawn, setDrawn] = useState<Drawn>();
  if (attempt.isOffline !== isOffline) {
    setAttempt({number: attempt.number + Number(!isOffline), isOffline});
  }

  useEffect(() => {
    let isWanted = true;
    if (document) {
      toFile(document).then(
        file => isWanted && setDrawn({document, file}),
        error => isWanted && setDrawn({document, error}),
      );
    }
    return () => {
      isWanted = false;
    };
  }, [document, toFile, attempt.number]);

  const current = drawn?.document === document ? drawn : undefined;
  return useRecordSource({
    currentData: current?.file,
    error: current?.error,
    isFetching: !current,
    isUninitialized: false,
    refetch: () => setAttempt({number: attempt.number + 1, isOffline}),
  });
};
