import {useEffect, useRef} from 'react';

import type {PageSurfaceProps} from '../../src/shared/device/documents';

export const BrowserPageSurface = ({drawing}: PageSurfaceProps) => {
  const holder = useRef<HTMLDivElement>(null);

  useEffect(() => {
    void import('../../src/shared/canvas/page/showFirstPage').then(
      ({showFirstPage}) => holder.current && showFirstPage(holder.current, drawing),
    );
  }, [drawing]);

  return <div ref={holder} />;
};
