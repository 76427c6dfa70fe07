import {fromByteArray} from 'base64-js';
import {useEffect, useState} from 'react';

import type {DocumentSurfaceProps} from '../device/documents';
import {DocumentWebView} from './DocumentWebView';
import type {DocumentPage} from './DocumentWebView';

/** A multiple of three, so that the parts join into valid base64. */
const PART_BYTES = 3 * 256 * 1024;

export const PhoneDocumentSurface = ({
  bytes,
  mimeType,
  label,
  password,
  zoom,
  onStatus,
}: DocumentSurfaceProps) => {
  const [page, setPage] = useState<DocumentPage>();

  useEffect(() => {
    for (let start = 0; page && start < bytes.length; start += PART_BYTES) {
      page.send({type: 'append', base64: fromByteArray(bytes.subarray(start, start + PART_BYTES))});
    }
    page?.send({type: 'show', mimeType, label, password});
  }, [page, bytes, mimeType, label, password]);

  useEffect(() => {
    page?.send({type: 'zoom', zoom});
  }, [page, zoom]);

  return (
    <DocumentWebView
      onReady={setPage}
      onReport={report => report.type === 'status' && onStatus(report.status)}
    />
  );
};
