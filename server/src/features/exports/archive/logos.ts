import type {ZipWriter} from '@zip.js/zip.js';
import {isNull, sql} from 'drizzle-orm';

import type {AccessScope} from '../../../shared/access/accessScope';
import {readInBatches} from '../../../shared/database/readInBatches';
import {pictures} from '../../paper/tables';

type Logo = {path: string; jpeg: Buffer};

// A signature's picture is for its doctor alone: with it, an admin could forge a prescription.
const isLogo = isNull(pictures.doctorId);

export const logoPath = sql`case when ${isLogo} then 'logos/' || ${pictures.id} || '.jpg' end`;

export const addLogos = async (scope: AccessScope, zip: ZipWriter<unknown>) => {
  const logos = scope.select(pictures, isLogo, {path: logoPath.as('path'), jpeg: pictures.jpeg});
  for await (const {rows} of readInBatches<Logo>(scope.unscopedDb, logos)) {
    for (const {path, jpeg} of rows) {
      await zip.add(path, ReadableStream.from([jpeg]), {level: 0});
    }
  }
};
