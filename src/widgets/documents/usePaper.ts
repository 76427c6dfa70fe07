import {useMemo} from 'react';

import {drawDocument} from '../../features/api/paper/drawDocument';
import type {PaperDocument} from '../../features/api/paper/paperDocument';
import {isApiError} from '../../features/http/apiError';
import {useAppDispatch} from '../../features/redux/hooks';
import {useToaster} from '../../features/toasts/useToaster';
import {useDevice} from '../../shared/device/useDevice';
import {useTranslation} from '../../shared/ui/useTranslation';

/** Prints and shares, online or not. Those two never reject: they show what went wrong. */
export const usePaper = () => {
  const {t} = useTranslation('device');
  const {output} = useDevice();
  const dispatch = useAppDispatch();
  const toaster = useToaster();

  return useMemo(() => {
    const showFailure = (error: unknown) =>
      isApiError(error) ? toaster.problem(error) : toaster.error(t('notPrinted'));

    const toFile = async (document: PaperDocument) => {
      const drawn = await dispatch(drawDocument(document, 'share'));
      return 'bytes' in drawn ? drawn : output.drawPdf(drawn);
    };

    return {
      toFile,
      /** `isWanted` is asked once the page is ready, which can take seconds. */
      print: (document: PaperDocument, isWanted = (): boolean => true) =>
        dispatch(drawDocument(document, 'print'))
          .then(async drawn => {
            if (isWanted()) {
              await ('bytes' in drawn ? output.printPdf(drawn) : output.printPage(drawn));
            }
          })
          .catch(showFailure),
      share: (document: PaperDocument) =>
        toFile(document).then(output.share).catch(toaster.problem),
    };
  }, [dispatch, output, t, toaster]);
};
