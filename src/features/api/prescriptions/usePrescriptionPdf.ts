import {useState} from 'react';

import {pickShown, useRecordSource} from '../../cache/useSource';
import {prescriptionsApi} from './prescriptionsApi';

/** A file is too dear to fetch on every event, so it is fetched again only when its record changes. */
export const usePrescriptionPdf = (id: string) => {
  const {currentData: prescription} = prescriptionsApi.usePrescriptionQuery(
    {id},
    {selectFromResult: pickShown},
  );
  const [drawn, setDrawn] = useState({prescription, version: 0});
  if (prescription && prescription !== drawn.prescription) {
    setDrawn({prescription, version: drawn.prescription ? drawn.version + 1 : 0});
  }
  // The server ignores the version. It makes a new read, so the outdated page leaves at once.
  const input = {id, version: drawn.version || undefined};
  return useRecordSource(prescriptionsApi.usePrescriptionPdfQuery(input));
};
