import {useEffect, useState} from 'react';

import type {PageSurfaceProps} from '../device/documents';
import {type DocumentPage, DocumentWebView} from './DocumentWebView';

export const PhonePageSurface = ({drawing}: PageSurfaceProps) => {
  const [page, setPage] = useState<DocumentPage>();

  useEffect(() => {
    page?.send({type: 'showPage', drawing});
  }, [page, drawing]);

  return <DocumentWebView onReady={setPage} />;
};
