import type {ReactNode} from 'react';

import {isOnTeam} from '../../../contract/rules/isOnTeam';
import type {PaperDocument} from '../../features/api/paper/paperDocument';
import {useMember} from '../../features/session/useSession';
import {NotLoaded} from '../../shared/ui/lists/NotLoaded';
import {Screen} from '../../shared/ui/screen/Screen';
import {useTranslation} from '../../shared/ui/useTranslation';
import {DocumentViewer} from './DocumentViewer';
import {PrintAndShare} from './PrintAndShare';
import {useDrawnFile} from './useDrawnFile';
import {usePaper} from './usePaper';

type PaperViewerProps = {
  /** A new object is drawn again, so keep the same one between renders. */
  document: PaperDocument | undefined;
  title: string;
  actions?: ReactNode;
};

/** A whole screen. It shows the copy that is shared; the team prints on the doctor's own paper. */
export const PaperViewer = ({document, title, actions}: PaperViewerProps) => {
  const {t} = useTranslation('wait');
  const {print} = usePaper();
  const source = useDrawnFile(document);
  const file = source.data;
  const onPrint = isOnTeam(useMember()?.role) && document ? () => print(document) : undefined;

  return (
    <Screen
      title={title}
      actions={actions}
      footer={file && <PrintAndShare file={file} onPrint={onPrint} />}>
      {file ? (
        <DocumentViewer bytes={file.bytes} mimeType={file.mimeType} label={title} />
      ) : (
        <NotLoaded source={source} notSavedText={t('pdf.offline')} />
      )}
    </Screen>
  );
};
