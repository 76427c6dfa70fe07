import type {PageContent, Signer} from '../../../../contract/rules/paper/pageContent';
import type {ApiRequest, FileReply} from '../../http/request';
import type {AppThunk} from '../../redux/storeTypes';

/** `signer` is the header as it was signed, where the device knows that. */
export type SavedPage = {content: PageContent; doctorId: string; signer?: Signer | null};

/** Something to print or share: from the server if it has every change, else from the device. */
export type PaperDocument = {
  /** From `toRequest`, for a route that takes `pdfQuery`. */
  request: ApiRequest<FileReply>;
  patientId: string;
  readSaved: AppThunk<Promise<SavedPage | undefined> | SavedPage | undefined>;
  /** Queues whatever the document should show and the send queue does not have yet. */
  prepare?: AppThunk<Promise<void>>;
};
