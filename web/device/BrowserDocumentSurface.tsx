import {useEffect, useEffectEvent, useRef} from 'react';

import {showDocument, zoomDocument} from '../../src/shared/canvas/showDocument';
import type {DocumentSurfaceProps} from '../../src/shared/device/documents';
import './controls.css';

const loadPdfOpener = async () => (await import('./openBrowserPdf')).openBrowserPdf;

export const BrowserDocumentSurface = ({
  bytes,
  mimeType,
  label,
  password,
  zoom,
  onStatus,
}: DocumentSurfaceProps) => {
  const scroller = useRef<HTMLDivElement>(null);
  const reportStatus = useEffectEvent(onStatus);

  useEffect(() => {
    if (scroller.current) {
      const source = {bytes, mimeType, label, password};
      return showDocument(scroller.current, source, loadPdfOpener, status => reportStatus(status));
    }
  }, [bytes, mimeType, label, password]);

  useEffect(() => {
    if (scroller.current) {
      zoomDocument(scroller.current, zoom);
    }
  }, [zoom]);

  return (
    <div
      ref={scroller}
      className="document-surface"
      role="document"
      aria-label={label}
      tabIndex={0}
    />
  );
};
