import type {PdfUse} from '../../../../contract/schemas/paper';
import type {FileContent, NamedDrawing} from '../../../shared/device/files';
import {pause} from '../../clock/pause';
import {isTransient, toApiError} from '../../http/apiError';
import {selectWrites} from '../../outbox/outboxSlice';
import type {QueuedWrite} from '../../outbox/write';
import {selectIsOffline} from '../../redux/healthSlice';
import type {AppThunk, RootState} from '../../redux/storeTypes';
import type {PaperDocument} from './paperDocument';

/** A patient is waiting for the page, so a slow line is soon given up. */
const PATIENCE_MS = 4000;
const CHECK_EVERY_MS = 25;

/** A write about the document or its patient, or to the letterhead. */
const changes = ({request, patientId}: PaperDocument, {needs, refreshes}: QueuedWrite) =>
  needs?.some(id => request.path.includes(id)) ||
  refreshes?.some(tag => (typeof tag === 'string' ? tag === 'Clinic' : tag.id === patientId));

const isServerCurrent = async (document: PaperDocument, getState: () => RootState) => {
  for (let waited = 0; waited < PATIENCE_MS; waited += CHECK_EVERY_MS) {
    const state = getState();
    if (selectIsOffline(state)) {
      return false;
    }
    if (
      !selectWrites(state).some(write => write.status === 'waiting' && changes(document, write))
    ) {
      return true;
    }
    await pause(CHECK_EVERY_MS);
  }
  return false;
};

/** The server's PDF once it has this device's changes to it. Failing that, a page for the device to draw. */
export const drawDocument =
  (document: PaperDocument, use: PdfUse): AppThunk<Promise<FileContent | NamedDrawing>> =>
  async (dispatch, getState, {http}) => {
    const {request, prepare} = document;
    await (prepare && dispatch(prepare));
    const fetchPdf = async (timeoutMs?: number) =>
      (await http({...request, params: {...request.params, use}, wantsFile: true, timeoutMs})).data;
    if (await isServerCurrent(document, getState)) {
      try {
        return await fetchPdf(PATIENCE_MS);
      } catch (error) {
        // With nothing saved to fall back on, a slow line gets the usual time.
        if (toApiError(error).code === 'timed_out' && !(await dispatch(document.readSaved))) {
          return fetchPdf();
        }
        if (!isTransient(toApiError(error))) {
          throw error;
        }
      }
    }
    return dispatch((await import('./drawOnDevice')).drawOnDevice(document, use));
  };
